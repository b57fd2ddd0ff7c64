import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '../../../components/theme/tokens';
import {
  formatPackingProgress,
  formatPackingSummary,
} from '../../../domain/packing/format-packing-list';
import type { PackingList, PackingRow } from '../../../domain/packing/packing-list';
import { calculatePackingProgress } from '../../../domain/packing/packing-rows';
import { resetChecks, restoreChecks } from '../../../domain/packing/row-transitions';
import { todayAtom } from '../../../state/app-store';
import { useAppActions } from '../../../state/use-app-actions';
import { ProgressHeader } from '../progress-header';

interface ChecklistHeaderProps {
  packingList: PackingList;
  /** The rows of `packingList` with pending updates applied. */
  rows: readonly PackingRow[];
  children: ReactNode;
}

export function ChecklistHeader({ packingList, rows, children }: ChecklistHeaderProps): ReactNode {
  const today = useAtomValue(todayAtom);
  const { commitWithUndo } = useAppActions();
  const fraction = calculatePackingProgress(rows);

  function handleResetPress(): Promise<unknown> {
    return commitWithUndo((wardrobe) => resetChecks(wardrobe, packingList.id), {
      message: 'Checks reset',
      undo: (wardrobe, checkedRowIds) => restoreChecks(wardrobe, packingList.id, checkedRowIds),
    });
  }

  return (
    <View style={styles.header}>
      <ProgressHeader
        title={packingList.name}
        subtitle={formatPackingSummary(packingList, today)}
        progressText={formatPackingProgress(rows)}
        fraction={fraction}
        action={fraction > 0 ? { label: 'Reset checks', onPress: handleResetPress } : undefined}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
});
