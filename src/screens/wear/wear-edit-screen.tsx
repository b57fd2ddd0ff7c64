import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';

import { Screen } from '../../components/layout/screen';
import { findCalendarRecord, type CalendarRecord } from '../../domain/wear/calendar-record';
import { isPlannedOutfit } from '../../domain/wear/planned-outfit';
import { todayAtom } from '../../state/app-store';
import { wardrobeAtom } from '../../state/wardrobe-atoms';
import { NotFoundScreen } from '../shared/not-found-screen';
import { useWearActions } from '../shared/use-wear-actions';
import { DayHeader } from './day-header';
import { RecentItemPicker } from './recent-item-picker';
import { SelectionFooter } from './selection-footer';
import { useWearDraft } from './use-wear-draft';

/** Changes the items or the date of the wear entry or planned outfit with the route's `id`. */
export function WearEditScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = findCalendarRecord(useAtomValue(wardrobeAtom), id);
  return record ? <WearEditor record={record} /> : <NotFoundScreen subject="Entry" />;
}

function WearEditor({ record }: { record: CalendarRecord }): ReactNode {
  const today = useAtomValue(todayAtom);
  const { updateRecord } = useWearActions();
  const [date, setDate] = useState(record.date);
  const { itemIds, toggleItem, closeAfterCommit, discardSheet } = useWearDraft(
    record.itemIds,
    date !== record.date,
  );

  const footer = (
    <SelectionFooter
      selectedItemIds={itemIds}
      onItemToggle={toggleItem}
      saveLabel="Save"
      onSave={() => closeAfterCommit(updateRecord(record, { date, itemIds }))}
    />
  );

  return (
    <Screen footer={footer}>
      {isPlannedOutfit(record) ? (
        <DayHeader caption="Edit plan" date={date} minDate={today} onDateChange={setDate} />
      ) : (
        <DayHeader caption="Edit entry" date={date} maxDate={today} onDateChange={setDate} />
      )}
      <RecentItemPicker selectedItemIds={itemIds} onItemToggle={toggleItem} />
      {discardSheet}
    </Screen>
  );
}
