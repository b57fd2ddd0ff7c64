import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/controls/button';
import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen } from '../../../components/layout/screen';
import { ScreenList } from '../../../components/layout/screen-list';
import {
  addDefaultRow,
  deleteDefaultRow,
  insertDefaultRow,
  type DefaultRowFields,
} from '../../../domain/packing/default-row-transitions';
import {
  PACKING_SECTION_LABELS,
  PACKING_SECTIONS,
  type DefaultPackingRow,
} from '../../../domain/packing/packing-list';
import { useAppActions } from '../../../state/use-app-actions';
import { defaultPackingRowsAtom } from '../../../state/wardrobe-atoms';
import { DefaultRow } from './default-row';
import { DefaultRowsHeader } from './default-rows-header';

type ListEntry =
  | { type: 'header'; key: string; title: string }
  | { type: 'row'; key: string; row: DefaultPackingRow };

function createEntries(rows: readonly DefaultPackingRow[]): ListEntry[] {
  return PACKING_SECTIONS.flatMap((section): ListEntry[] => {
    const sectionRows = rows.filter((row) => row.section === section);
    if (sectionRows.length === 0) return [];
    return [
      { type: 'header', key: section, title: PACKING_SECTION_LABELS[section] },
      ...sectionRows.map((row): ListEntry => ({ type: 'row', key: row.id, row })),
    ];
  });
}

export function DefaultRowsScreen(): ReactNode {
  const router = useRouter();
  const rows = useAtomValue(defaultPackingRowsAtom);
  const { commitTransition, commitWithUndo } = useAppActions();

  function addRow(fields: DefaultRowFields): Promise<unknown> {
    return commitTransition((wardrobe, context) => addDefaultRow(wardrobe, fields, context));
  }

  function deleteRow({ id, label }: DefaultPackingRow): Promise<unknown> {
    return commitWithUndo((wardrobe) => deleteDefaultRow(wardrobe, id), {
      message: `Deleted ${label}`,
      undo: insertDefaultRow,
    });
  }

  function renderEntry({ item: entry }: { item: ListEntry }): ReactNode {
    if (entry.type === 'row')
      return <DefaultRow row={entry.row} onDelete={() => deleteRow(entry.row)} />;
    return (
      <AppText role="heading" variant="heading" style={styles.sectionTitle}>
        {entry.title}
      </AppText>
    );
  }

  return (
    <Screen
      footer={
        <Button
          label="Add a row"
          icon={Plus}
          onPress={() => router.navigate('/packing/defaults/row')}
        />
      }
    >
      <NavigationHeader title="Always pack" />
      <ScreenList
        data={createEntries(rows)}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        estimatedItemSize={64}
        renderItem={renderEntry}
        ListHeaderComponent={<DefaultRowsHeader rows={rows} onAdd={addRow} onDelete={deleteRow} />}
        ListEmptyComponent={
          <View style={styles.emptyMessage}>
            <AppText variant="heading" align="center">
              Nothing here yet
            </AppText>
            <AppText variant="small" color="textSecondary" align="center">
              Tap what you never travel without, or add a row of your own.
            </AppText>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingTop: 20 },
  emptyMessage: { paddingHorizontal: 24, paddingTop: 44, gap: 4 },
});
