import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/controls/button';
import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen } from '../../../components/layout/screen';
import { formatPackingProgress } from '../../../domain/packing/format-packing-list';
import type { PackingList, PackingRow } from '../../../domain/packing/packing-list';
import { isFullyChecked } from '../../../domain/packing/packing-rows';
import { getScheduleStatus } from '../../../domain/packing/packing-schedule';
import { ACTION_POINTS } from '../../../domain/rewards/points';
import { formatDayCaptions } from '../../../domain/suggestions/outfit-schedule';
import { todayAtom } from '../../../state/app-store';
import { packingListsAtom, plannedOutfitsAtom } from '../../../state/wardrobe-atoms';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { useRouteRecord } from '../../shared/use-route-record';
import { CompletionFeedback } from '../completion-feedback';
import { PackingSuggestions } from '../suggestions/packing-suggestions';
import { usePackedOutfits } from '../suggestions/use-packed-outfits';
import { AddRowsButton } from './add-rows-button';
import { Checklist } from './checklist';
import { ChecklistHeader } from './checklist-header';
import { PackingListMenu } from './packing-list-menu';
import { RowMenu } from './row-menu';
import { useOptimisticRows } from './use-optimistic-rows';
import { useRowActions } from './use-row-actions';

export function ChecklistScreen(): ReactNode {
  const packingList = useRouteRecord(packingListsAtom);
  if (!packingList) return <NotFoundScreen subject="Trip" />;
  return <PackingListDetail key={packingList.id} packingList={packingList} />;
}

function PackingListDetail({ packingList }: { packingList: PackingList }): ReactNode {
  const { id, tripType, climate, startDate, endDate } = packingList;
  const today = useAtomValue(todayAtom);
  const packedOutfits = usePackedOutfits(packingList);
  const plannedOutfits = useAtomValue(plannedOutfitsAtom);
  const [rows, updateRows] = useOptimisticRows(packingList);
  const actions = useRowActions(id, updateRows);
  const [menuRow, setMenuRow] = useState<PackingRow | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const [isHeaderVisible, setIsHeaderVisible] = useState(true);

  const footer = isEditing ? (
    <Button label="Done editing" onPress={() => setIsEditing(false)} />
  ) : (
    <AddRowsButton packingList={packingList} />
  );

  return (
    <Screen footer={footer}>
      <NavigationHeader title={isHeaderVisible ? undefined : formatPackingProgress(rows)}>
        <PackingListMenu packingList={packingList} />
      </NavigationHeader>
      <Checklist
        rows={rows}
        plannedDaysByItemId={formatDayCaptions(
          { id, tripType, climate, startDate, endDate },
          plannedOutfits,
          packedOutfits.dailyOutfits,
          today,
        )}
        isPast={getScheduleStatus(packingList, today) === 'past'}
        header={
          <ChecklistHeader packingList={packingList} rows={rows}>
            {rows.length > 0 && (
              <PackingSuggestions packingList={packingList} packedOutfits={packedOutfits} />
            )}
          </ChecklistHeader>
        }
        isEditing={isEditing}
        actions={actions}
        onEditingChange={setIsEditing}
        onMenuPress={setMenuRow}
        onHeaderVisibilityChange={setIsHeaderVisible}
      />
      <CompletionFeedback
        isComplete={isFullyChecked(packingList.rows)}
        completedAt={packingList.completedAt}
        pointCount={ACTION_POINTS.completePackingList}
        message="All packed. Have a good trip!"
      />
      {menuRow && (
        <RowMenu row={menuRow} rows={rows} actions={actions} onClose={() => setMenuRow(null)} />
      )}
    </Screen>
  );
}
