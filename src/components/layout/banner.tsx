import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../app-text';
import { IconButton } from '../controls/icon-button';
import { TextButton, type TextButtonProps } from '../controls/text-button';
import { Icon } from '../icon';
import { createThemedStyles } from '../theme/theme';
import { GRID_GAP, RADII } from '../theme/tokens';
import { useAnnouncement } from '../use-announcement';
import { useIsNarrowWindow } from '../use-is-narrow-window';

/** With less width for the message at a font scale of 1, the action wraps below it. */
const MIN_MESSAGE_WIDTH = 104;

export interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: 'accent' | 'error';
  action?: TextButtonProps;
  onDismiss?: () => unknown;
  /** For a parent without a gap, such as the header of a grid. */
  hasBottomMargin?: boolean;
}

export function Banner({
  icon,
  message,
  tone = 'accent',
  action,
  onDismiss,
  hasBottomMargin = false,
}: BannerProps): ReactNode {
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  const { fontScale } = useWindowDimensions();
  // Two buttons leave little width for the message.
  const hasTwoButtons = action !== undefined && onDismiss !== undefined;
  const hasIcon = !(hasTwoButtons && isNarrowWindow);
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <View
      style={[
        styles.banner,
        tone === 'error' && styles.errorBanner,
        onDismiss && styles.dismissibleBanner,
        hasBottomMargin && styles.bottomMargin,
      ]}
    >
      {hasIcon && <Icon icon={icon} color={tone} />}
      <View style={[styles.content, hasIcon && styles.contentAfterIcon]}>
        <AppText
          role={tone === 'error' ? 'alert' : undefined}
          variant={hasTwoButtons || isNarrowWindow ? 'caption' : 'small'}
          style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
        >
          {message}
        </AppText>
        {action && <TextButton color={tone} {...action} />}
      </View>
      {onDismiss && <IconButton icon={X} label="Dismiss" variant="plain" onPress={onDismiss} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
    borderRadius: RADII.field,
    backgroundColor: colors.accentBackground,
  },
  errorBanner: { backgroundColor: colors.errorBackground },
  dismissibleBanner: { paddingRight: 4 },
  bottomMargin: { marginBottom: GRID_GAP },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  contentAfterIcon: { marginLeft: 12 },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 12 },
}));
