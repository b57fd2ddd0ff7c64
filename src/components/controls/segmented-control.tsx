import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../app-text';
import { createThemedStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADII, SHADOWS } from '../theme/tokens';
import { Touchable } from './touchable';

interface SegmentedControlProps<Option extends string> {
  label: string;
  options: readonly Option[];
  optionLabels: Record<Option, string>;
  value: Option;
  onChange: (value: Option) => void;
  /** `tab` switches a view; `radio` sets a value. */
  optionRole?: 'tab' | 'radio';
  /** Matches the height of an adjacent text field. */
  hasFieldHeight?: boolean;
}

export function SegmentedControl<Option extends string>({
  label,
  options,
  optionLabels,
  value,
  onChange,
  optionRole = 'tab',
  hasFieldHeight = false,
}: SegmentedControlProps<Option>): ReactNode {
  const styles = useStyles();
  return (
    <View
      role={optionRole === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, hasFieldHeight && styles.fieldTrack]}
    >
      {options.map((option) => {
        const isSelected = option === value;
        const stateProps =
          optionRole === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
        return (
          <Touchable
            key={option}
            role={optionRole}
            aria-label={optionLabels[option]}
            {...stateProps}
            onPress={() => onChange(option)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="smallMedium"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {optionLabels[option]}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.pill,
    backgroundColor: colors.controlBackground,
  },
  fieldTrack: { minHeight: 52 },
  touchTarget: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 4 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selectedSegment: {
    backgroundColor: colors.raisedSurface,
    boxShadow: SHADOWS.segment,
  },
}));
