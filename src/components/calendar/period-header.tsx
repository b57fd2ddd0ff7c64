import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text';
import { IconButton } from '../controls/icon-button';
import { Touchable } from '../controls/touchable';
import { Icon } from '../icon';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { useChangeAnnouncement } from '../use-announcement';

interface PeriodHeaderProps {
  title: string;
  /** `label` follows `title` in the accessibility label. */
  titleAction: { label: string; onPress: () => void };
  /** Completes the labels of the arrows: "Previous month". */
  periodName: string;
  hasPrevious?: boolean;
  hasNext?: boolean;
  onShift: (offset: -1 | 1) => void;
  /** Shown before the arrows. */
  children?: ReactNode;
}

/** The title of a month, a year or a page of years, with arrows to the adjacent ones. */
export function PeriodHeader({
  title,
  titleAction,
  periodName,
  hasPrevious = true,
  hasNext = true,
  onShift,
  children,
}: PeriodHeaderProps): ReactNode {
  useChangeAnnouncement(title);
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`${title}, ${titleAction.label}`}
        onPress={titleAction.onPress}
        style={styles.titleButton}
      >
        <AppText variant="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </AppText>
        <Icon icon={ChevronDown} size={16} color="textSecondary" />
      </Touchable>
      {children}
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${periodName}`}
        variant="plain"
        isDisabled={!hasPrevious}
        isRepeatable
        onPress={() => onShift(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={`Next ${periodName}`}
        variant="plain"
        isDisabled={!hasNext}
        isRepeatable
        onPress={() => onShift(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -12, flexDirection: 'row', alignItems: 'center' },
  titleButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  title: { flexShrink: 1 },
});
