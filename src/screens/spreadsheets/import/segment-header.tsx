import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeadingGroup } from '../../../components/layout/heading-group';

interface SegmentHeaderProps {
  title: string;
  subtitle: string;
  /** Banners and cards between the text and the list. */
  children?: ReactNode;
}

export function SegmentHeader({ title, subtitle, children }: SegmentHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <HeadingGroup title={title} subtitle={subtitle} titleVariant="title" />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 12, paddingBottom: 16, gap: 12 },
});
