import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text';
import { IconTile } from '../icon-tile';

interface InfoRowProps {
  icon: LucideIcon;
  title: string;
  description: string;
}

/** A row of a `ListCard` that has no action. */
export function InfoRow({ icon, title, description }: InfoRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <AppText variant="smallStrong">{title}</AppText>
        <AppText variant="small" color="textSecondary">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
