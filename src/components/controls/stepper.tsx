import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text';
import { useChangeAnnouncement } from '../use-announcement';
import { useHasLargeText } from '../use-has-large-text';
import { IconButton } from './icon-button';

interface StepperProps {
  /** Completes the button labels "Decrease …" and "Increase …". */
  label: string;
  value: number;
  minValue: number;
  maxValue: number;
  step?: number;
  unit?: string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  minValue,
  maxValue,
  step = 1,
  unit = '',
  onChange,
}: StepperProps): ReactNode {
  const valueText = `${value}${unit}`;
  const hasLargeText = useHasLargeText();
  useChangeAnnouncement(valueText);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        isDisabled={value <= minValue}
        isRepeatable
        onPress={() => onChange(Math.max(minValue, value - step))}
      />
      <AppText
        variant="bodyStrong"
        align="center"
        maxFontSizeMultiplier={1.5}
        style={[styles.value, hasLargeText && styles.largeValue]}
      >
        {valueText}
      </AppText>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        isDisabled={value >= maxValue}
        isRepeatable
        onPress={() => onChange(Math.min(maxValue, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 52, paddingHorizontal: 4 },
  largeValue: { minWidth: 68 },
});
