import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';

import { SCREEN_MARGIN } from '../../../components/theme/tokens';

/** At common window widths, this leaves part of an option visible at the right edge. */
export const STRIP_OPTION_SIZE = { width: 72, height: 60 };
const GAP = 10;

interface OptionStripProps {
  /** The index of the option that is scrolled into view after layout. */
  initialIndex?: number;
  /** Options of `STRIP_OPTION_SIZE`. */
  children: ReactNode;
}

/** One line of artwork options that scrolls across the screen margins. */
export function OptionStrip({ initialIndex = 0, children }: OptionStripProps): ReactNode {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const initialOffset = Math.max(0, initialIndex - 1) * (STRIP_OPTION_SIZE.width + GAP);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollTo({ x: initialOffset, animated: false })
      }
      style={styles.strip}
      contentContainerStyle={styles.options}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  // The selection outline extends above its option.
  options: { paddingTop: 4, paddingHorizontal: SCREEN_MARGIN, gap: GAP },
});
