import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/controls/segmented-control';
import { StaticRow } from '../../components/layout/list-row';

interface ChoiceRowProps<Option extends string> {
  icon: LucideIcon;
  label: string;
  description?: string;
  options: readonly Option[];
  optionLabels: Record<Option, string>;
  value: Option;
  onChange: (value: Option) => void;
}

/** A labeled row above a segmented control. */
export function ChoiceRow<Option extends string>({
  icon,
  description,
  ...controlProps
}: ChoiceRowProps<Option>): ReactNode {
  return (
    <View style={styles.choiceRow}>
      <StaticRow icon={icon} label={controlProps.label} description={description} />
      <SegmentedControl {...controlProps} optionRole="radio" />
    </View>
  );
}

const styles = StyleSheet.create({ choiceRow: { paddingBottom: 16 } });
