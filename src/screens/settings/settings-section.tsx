import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { ListCard } from '../../components/layout/card';

interface SettingsSectionProps {
  title: string;
  /** The rows of the card. */
  children: ReactNode;
  /** Shown below the card. */
  footer?: ReactNode;
}

export function SettingsSection({ title, children, footer }: SettingsSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <ListCard>{children}</ListCard>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: 4, gap: 12 },
});
