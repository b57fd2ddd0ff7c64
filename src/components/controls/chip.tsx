import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode, Ref } from 'react';
import { ScrollView, View, type ScrollViewInstance } from 'react-native';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import { createThemedStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../theme/tokens';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: LucideIcon;
  /** A decorative element before the label. */
  leading?: ReactNode;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  leading,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const contentColor = isSelected ? 'textInverse' : 'textPrimary';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      isRepeatable={role === 'checkbox'}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon icon={icon} size={16} color={contentColor} />}
        {leading}
        <AppText variant="smallMedium" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls from edge to edge. Its parent must have no side padding. */
export function ChipRow({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<ScrollViewInstance>;
}): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto as many lines as they need. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: 3 },
  chip: {
    minHeight: 38,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 15,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedChip: { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { paddingHorizontal: SCREEN_MARGIN, gap: 8 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 2 },
}));
