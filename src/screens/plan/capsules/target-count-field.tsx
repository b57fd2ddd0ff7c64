import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Chip, ChipGroup } from '../../../components/controls/chip';
import { Stepper } from '../../../components/controls/stepper';
import {
  MAX_CAPSULE_TARGET_COUNT,
  MIN_CAPSULE_TARGET_COUNT,
} from '../../../domain/capsules/capsule';

const COMMON_TARGET_COUNTS = [10, 20, 30, 40];

interface TargetCountFieldProps {
  targetCount: number;
  onChange: (targetCount: number) => void;
}

export function TargetCountField({ targetCount, onChange }: TargetCountFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="smallStrong" style={styles.label}>
          Number of pieces
        </AppText>
        <Stepper
          label="number of pieces"
          value={targetCount}
          minValue={MIN_CAPSULE_TARGET_COUNT}
          maxValue={MAX_CAPSULE_TARGET_COUNT}
          onChange={onChange}
        />
      </View>
      <View role="radiogroup" aria-label="Common sizes">
        <ChipGroup>
          {COMMON_TARGET_COUNTS.map((count) => (
            <Chip
              key={count}
              role="radio"
              label={String(count)}
              accessibilityLabel={`${count} pieces`}
              isSelected={count === targetCount}
              onPress={() => onChange(count)}
            />
          ))}
        </ChipGroup>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
});
