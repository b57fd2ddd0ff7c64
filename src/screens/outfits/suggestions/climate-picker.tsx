import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Touchable } from '../../../components/controls/touchable';
import { Icon } from '../../../components/icon';
import { createThemedStyles } from '../../../components/theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '../../../components/theme/tokens';
import { CLIMATE_LABELS, CLIMATES, type Climate } from '../../../domain/packing/packing-list';

const CLIMATE_ICONS = { hot: Sun, mild: CloudSun, cold: Snowflake };

interface ClimatePickerProps {
  value: Climate;
  onChange: (climate: Climate) => void;
}

/** Three icons, of which the selected one also shows its name. */
export function ClimatePicker({ value, onChange }: ClimatePickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Weather" style={styles.group}>
      {CLIMATES.map((climate) => {
        const isSelected = climate === value;
        return (
          <Touchable
            key={climate}
            role="radio"
            aria-label={CLIMATE_LABELS[climate]}
            aria-checked={isSelected}
            onPress={() => onChange(climate)}
            style={styles.touchTarget}
          >
            <View style={[styles.option, isSelected && styles.selectedOption]}>
              <Icon
                icon={CLIMATE_ICONS[climate]}
                size={18}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
              />
              {isSelected && (
                <AppText variant="captionMedium" maxFontSizeMultiplier={1.3}>
                  {CLIMATE_LABELS[climate]}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row' },
  touchTarget: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  option: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADII.pill,
  },
  selectedOption: { paddingLeft: 10, paddingRight: 12, backgroundColor: colors.surface },
}));
