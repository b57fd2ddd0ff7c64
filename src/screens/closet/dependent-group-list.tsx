import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Luggage from 'lucide-react-native/icons/luggage';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Icon } from '../../components/icon';
import { Card } from '../../components/layout/card';
import { useHasLargeText } from '../../components/use-has-large-text';
import type { DependentGroup } from '../../domain/items/dependent-groups';

const GROUP_ICONS = {
  outfits: Layers,
  capsules: LayoutGrid,
  packingLists: Luggage,
  calendar: CalendarDays,
};
/** Limits the text that a screen reader reads from a truncated row. */
const MAX_NAME_COUNT = 10;

/** One row for each of `dependentGroups`: its count, then as many names as fit. */
export function DependentGroupList({
  dependentGroups,
}: {
  dependentGroups: readonly DependentGroup[];
}): ReactNode {
  const lineCount = useHasLargeText() ? 2 : 1;
  return (
    <Card style={styles.card}>
      {dependentGroups.map(({ kind, countText, names }) => (
        <View key={kind} style={styles.row}>
          <Icon icon={GROUP_ICONS[kind]} size={18} />
          <AppText
            variant="small"
            color="textSecondary"
            numberOfLines={lineCount}
            style={styles.text}
          >
            <AppText variant="smallMedium">{countText}</AppText>
            {names.length > 0 && ` · ${names.slice(0, MAX_NAME_COUNT).join(', ')}`}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
