import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { useIsNarrowWindow } from '../../components/use-is-narrow-window';

/** The centered title and text below a picture. Both are smaller in a narrow window. */
export function TutorialText({ title, text }: { title: string; text: string }): ReactNode {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <View style={styles.group}>
      <AppText
        role="heading"
        variant={isNarrowWindow ? 'title' : 'display'}
        align="center"
        maxFontSizeMultiplier={isNarrowWindow ? 1.25 : 1.1}
      >
        {title}
      </AppText>
      <AppText variant={isNarrowWindow ? 'small' : 'body'} color="textSecondary" align="center">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 } });
