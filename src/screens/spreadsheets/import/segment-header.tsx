import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';

interface SegmentHeaderProps {
  title: string;
  subtitle: string;
  /** Banners and cards between the text and the list. */
  children?: ReactNode;
}

export function SegmentHeader({ title, subtitle, children }: SegmentHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 12, paddingBottom: 16, gap: 12 },
  text: { gap: 2 },
});
