import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text';
import { IconButton } from '../controls/icon-button';
import { TextButton, type TextButtonProps } from '../controls/text-button';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../theme/tokens';
import { useGoBack } from '../use-go-back';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** A text button after `subtitle`. */
  subtitleAction?: TextButtonProps;
  /** Icon buttons. */
  children?: ReactNode;
}

/** The large heading of a tab. */
export function TabHeader({
  title,
  subtitle,
  subtitleAction,
  children,
}: TabHeaderProps): ReactNode {
  return (
    <View style={styles.tabHeader}>
      <View style={styles.title}>
        <AppText
          role="heading"
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <View style={styles.subtitle}>
            <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.4}>
              {subtitle}
            </AppText>
            {subtitleAction && (
              <View style={styles.subtitleAction}>
                <TextButton {...subtitleAction} maxFontSizeMultiplier={1.4} />
              </View>
            )}
          </View>
        )}
      </View>
      <View style={[styles.actions, styles.tabActions]}>{children}</View>
    </View>
  );
}

interface NavigationHeaderProps {
  title?: string;
  /** `close` for editors and pickers. */
  backButton?: 'back' | 'close';
  /** Replaces the default action, which leaves the screen. */
  onBack?: () => void;
  /** Icon buttons. */
  children?: ReactNode;
}

/** The top bar of a pushed screen. */
export function NavigationHeader({
  title,
  backButton = 'back',
  onBack,
  children,
}: NavigationHeaderProps): ReactNode {
  const goBack = useGoBack();
  return (
    <View style={styles.navigationHeader}>
      <IconButton
        icon={backButton === 'back' ? ChevronLeft : X}
        label={backButton === 'back' ? 'Back' : 'Close'}
        onPress={onBack ?? goBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="bodyStrong"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function SectionHeader({
  title,
  action,
}: {
  title: string;
  action?: TextButtonProps;
}): ReactNode {
  return (
    <View style={styles.sectionHeader}>
      <AppText role="heading" variant="heading" style={styles.sectionTitle}>
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 12,
  },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  // The touch target is taller than the text line, and must not add to the header's height.
  subtitleAction: { marginVertical: -12 },
  tabActions: { paddingTop: 8 },
  navigationHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 8,
  },
  sectionHeader: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  sectionTitle: { flex: 1, paddingVertical: 8 },
  title: { flex: 1 },
  actions: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', justifyContent: 'flex-end', gap: 8 },
});
