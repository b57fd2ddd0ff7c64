import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextButtonProps } from '../../components/controls/text-button';
import { SectionHeader } from '../../components/layout/section-header';

interface InsightSectionProps {
  title: string;
  action?: TextButtonProps;
  children: ReactNode;
}

/** A heading without a card: for a carousel, or for the `Banner` of a figure that has no data. */
export function InsightSection({ title, action, children }: InsightSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} action={action} />
      {children}
    </View>
  );
}

// The negative margin offsets the touch padding of `SectionHeader`.
const styles = StyleSheet.create({ section: { marginTop: -6, marginBottom: 4, gap: 2 } });
