import { useAtomValue } from 'jotai';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DatePickerSheet } from '../../../components/calendar/date-picker-sheet';
import { Button } from '../../../components/controls/button';
import { todayAtom } from '../../../state/app-store';
import { wearStatisticsAtom } from '../../../state/wardrobe-atoms';
import { useWearActions } from '../../shared/use-wear-actions';

export function OutfitWearButtons({ outfitId }: { outfitId: string }): ReactNode {
  const today = useAtomValue(todayAtom);
  const lastWornOn = useAtomValue(wearStatisticsAtom).datesByOutfitId.get(outfitId)?.at(-1);
  const { logWear, planWear } = useWearActions();
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);

  return (
    <View style={styles.row}>
      <Button
        icon={CalendarPlus}
        label="Plan"
        variant="secondary"
        onPress={() => setIsDatePickerOpen(true)}
        style={styles.planButton}
      />
      <Button
        icon={Check}
        label="Wore this today"
        // The transition rejects a second wear with its own toast.
        isRepeatable
        variant={lastWornOn === today ? 'secondary' : 'primary'}
        onPress={() => logWear({ outfitId })}
        style={styles.wearButton}
      />
      {isDatePickerOpen && (
        <DatePickerSheet
          title="Plan this outfit"
          today={today}
          value={null}
          minDate={today}
          onSelect={(date) => planWear({ outfitId }, date)}
          onClose={() => setIsDatePickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  planButton: { flexGrow: 1, paddingHorizontal: 12 },
  wearButton: { flexGrow: 2, paddingHorizontal: 12 },
});
