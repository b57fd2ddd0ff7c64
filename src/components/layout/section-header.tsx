import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text';
import { TextButton, type TextButtonProps } from '../controls/text-button';
import { MIN_TOUCH_SIZE } from '../theme/tokens';

export function SectionHeader({
  title,
  action,
}: {
  title: string;
  action?: TextButtonProps;
}): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1, paddingVertical: 8 },
});
