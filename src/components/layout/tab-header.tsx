import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text';
import { TextButton, type TextButtonProps } from '../controls/text-button';
import { useIsNarrowWindow } from '../use-is-narrow-window';
import { TopBar } from './top-bar';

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
  const actionGap = useIsNarrowWindow() ? 4 : 8;
  return (
    <TopBar style={styles.header}>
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
      <View style={[styles.actions, { gap: actionGap }]}>{children}</View>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start' },
  title: { flex: 1 },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  // The touch target is taller than the text line, and must not add to the header's height.
  subtitleAction: { marginVertical: -12 },
  actions: { paddingTop: 8, flexDirection: 'row' },
});
