import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { SegmentedControl } from '../../components/controls/segmented-control';
import { Icon } from '../../components/icon';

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
      <View style={styles.choiceHeader}>
        <Icon icon={icon} size={22} />
        <View style={styles.choiceText}>
          <AppText variant="bodyMedium">{controlProps.label}</AppText>
          {description !== undefined && (
            <AppText variant="small" color="textSecondary">
              {description}
            </AppText>
          )}
        </View>
      </View>
      <SegmentedControl {...controlProps} optionRole="radio" />
    </View>
  );
}

const styles = StyleSheet.create({
  choiceRow: { paddingVertical: 16, gap: 12 },
  choiceHeader: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  choiceText: { flex: 1 },
});
