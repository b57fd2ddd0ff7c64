import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';

import { SCREEN_MARGIN } from '../theme/tokens';

/** The scrolling cards of a tab that has no input. It scrolls to its start when the tab is pressed. */
export function TabScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  useScrollToTop(scrollViewRef);
  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SCREEN_MARGIN, paddingTop: 4, gap: 16 },
});
