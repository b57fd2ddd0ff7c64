import CalendarIcon from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDate } from '../../domain/dates/format-date';
import type { LocalDate } from '../../domain/dates/local-date';
import { AppText } from '../app-text';
import { Touchable } from '../controls/touchable';
import { Icon } from '../icon';
import { createThemedStyles } from '../theme/theme';
import { RADII } from '../theme/tokens';

interface DateButtonProps {
  label: string;
  value: LocalDate | null;
  /** True while a date picker sets this value. */
  isActive: boolean;
  isInvalid?: boolean;
  /** Shows `label` inside the frame, above the date. */
  hasInlineLabel?: boolean;
  onPress: () => void;
}

/** A date in the frame of a text field. */
export function DateButton({
  label,
  value,
  isActive,
  isInvalid = false,
  hasInlineLabel = false,
  onPress,
}: DateButtonProps): ReactNode {
  const styles = useStyles();
  const text = value === null ? 'Add date' : formatDate(value);
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      aria-expanded={isActive}
      onPress={onPress}
      style={[
        styles.button,
        value !== null && styles.filled,
        isActive && styles.active,
        isInvalid && styles.invalid,
      ]}
    >
      <View style={styles.text}>
        {hasInlineLabel && <AppText variant="captionMedium">{label}</AppText>}
        <AppText color={value === null ? 'textSecondary' : 'textPrimary'}>{text}</AppText>
      </View>
      {value === null && <Icon icon={CalendarIcon} size={18} color="textSecondary" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 52,
    paddingLeft: 16,
    paddingRight: 12,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.field,
    borderWidth: 1.5,
    borderColor: colors.controlBackground,
    backgroundColor: colors.controlBackground,
  },
  // The widest date then fits on one line in half of a window of width 320.
  filled: { paddingRight: 4 },
  active: { borderColor: colors.textPrimary },
  invalid: { borderColor: colors.error },
  text: { flex: 1 },
}));
