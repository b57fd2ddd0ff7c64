import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Touchable } from '../../components/controls/touchable';
import { FormField } from '../../components/forms/form-field';
import { createThemedStyles } from '../../components/theme/theme';
import { RADII } from '../../components/theme/tokens';

const COLUMN_COUNT = 6;
const CELL_PADDING = 3;

interface NumberGridProps {
  label: string;
  options: readonly number[];
  formatOption: (option: number) => string;
  value: number;
  onChange: (value: number) => void;
}

export function NumberGrid({
  label,
  options,
  formatOption,
  value,
  onChange,
}: NumberGridProps): ReactNode {
  const styles = useStyles();
  return (
    <FormField label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-label={`${label} ${formatOption(option)}`}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={styles.cell}
          >
            <View style={[styles.option, option === value && styles.selectedOption]}>
              <AppText
                variant="bodyMedium"
                color={option === value ? 'textInverse' : 'textPrimary'}
                maxFontSizeMultiplier={1.4}
              >
                {formatOption(option)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  // The basis is rounded down, so that pixel rounding never wraps a row's last cell.
  cell: { flexGrow: 1, flexBasis: `${Math.floor(100 / COLUMN_COUNT)}%`, padding: CELL_PADDING },
  option: {
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.controlBackground,
  },
  selectedOption: { backgroundColor: colors.accent },
}));
