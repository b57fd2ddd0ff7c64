import { useAtomValue } from 'jotai';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DatePickerSheet } from '../../../components/calendar/date-picker-sheet';
import { Button } from '../../../components/controls/button';
import { todayAtom } from '../../../state/app-store';
import { useWearActions } from '../../shared/use-wear-actions';
import { WearTodayButton } from '../../shared/wear/wear-today-button';

export function OutfitWearButtons({ outfitId }: { outfitId: string }): ReactNode {
  const today = useAtomValue(todayAtom);
  const { planWear } = useWearActions();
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
      <WearTodayButton
        icon={Check}
        label="Wore this today"
        selection={{ outfitId }}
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
