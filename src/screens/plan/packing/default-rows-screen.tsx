import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/controls/button';
import { IconButton } from '../../../components/controls/icon-button';
import { ScrollingEmptyState } from '../../../components/layout/empty-state';
import { NavigationHeader } from '../../../components/layout/headers';
import { ListRow } from '../../../components/layout/list-row';
import { Screen } from '../../../components/layout/screen';
import { ScreenList } from '../../../components/layout/screen-list';
import { createThemedStyles } from '../../../components/theme/theme';
import {
  deleteDefaultRow,
  insertDefaultRow,
} from '../../../domain/packing/default-row-transitions';
import { formatRowLabel } from '../../../domain/packing/format-packing-list';
import {
  PACKING_SECTION_LABELS,
  type DefaultPackingRow,
} from '../../../domain/packing/packing-list';
import { useAppActions } from '../../../state/use-app-actions';
import { defaultPackingRowsAtom } from '../../../state/wardrobe-atoms';
import { PackingArtwork } from './packing-artwork';

export function DefaultRowsScreen(): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const rows = useAtomValue(defaultPackingRowsAtom);
  const { commitWithUndo } = useAppActions();

  function deleteRow({ id, label }: DefaultPackingRow): Promise<unknown> {
    return commitWithUndo((wardrobe) => deleteDefaultRow(wardrobe, id), {
      message: `Deleted ${label}`,
      undo: insertDefaultRow,
    });
  }

  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="display">
        Always pack
      </AppText>
      <AppText variant="small" color="textSecondary">
        These join every new packing list.
      </AppText>
    </View>
  );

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
      <NavigationHeader />
      {rows.length === 0 ? (
        <ScrollingEmptyState
          artwork={<PackingArtwork />}
          title="Always pack"
          message="Add what you never travel without, and it joins every new packing list."
        />
      ) : (
        <ScreenList
          data={rows}
          ListHeaderComponent={header}
          keyExtractor={({ id }) => id}
          estimatedItemSize={64}
          renderItem={({ item: row }) => <DefaultRow row={row} onDelete={() => deleteRow(row)} />}
        />
      )}
    </Screen>
  );
}

function DefaultRow({
  row,
  onDelete,
}: {
  row: DefaultPackingRow;
  onDelete: () => unknown;
}): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  return (
    <View style={styles.row}>
      <View style={styles.rowContent}>
        <ListRow
          label={formatRowLabel(row)}
          description={PACKING_SECTION_LABELS[row.section]}
          hasChevron={false}
          onPress={() => router.navigate(`/packing/defaults/row?rowId=${row.id}`)}
        />
      </View>
      <IconButton icon={Trash} label={`Delete ${row.label}`} variant="plain" onPress={onDelete} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingBottom: 12 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  rowContent: { flex: 1 },
}));
