import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/controls/button';
import { EmptyClosetArtwork } from '../../../components/empty-closet-artwork';
import { Sheet } from '../../../components/overlays/sheet';
import { useListAnimations } from '../../../components/use-list-animations';
import type { LocalDate } from '../../../domain/dates/local-date';
import { formatDayTitle } from '../../../domain/wear/format-day';
import { selectPlansOnDate } from '../../../domain/wear/planned-outfit';
import { todayAtom } from '../../../state/app-store';
import { plannedOutfitsAtom, wearStatisticsAtom } from '../../../state/wardrobe-atoms';
import { DayRecordCard } from './day-record-card';

interface DaySheetProps {
  date: LocalDate;
  onClose: () => void;
}

export function DaySheet({ date, onClose }: DaySheetProps): ReactNode {
  const router = useRouter();
  const today = useAtomValue(todayAtom);
  const wearEntries = useAtomValue(wearStatisticsAtom).entriesByDate.get(date) ?? [];
  const plans = selectPlansOnDate(useAtomValue(plannedOutfitsAtom), date);
  const animations = useListAnimations();
  const records = [...plans, ...wearEntries];
  const hasDuePlan = plans.length > 0 && date <= today;

  return (
    <Sheet
      title={formatDayTitle(date, today)}
      onClose={onClose}
      footer={
        <Button
          icon={Plus}
          label="Add to this day"
          variant={hasDuePlan ? 'secondary' : 'primary'}
          onPress={() => router.navigate({ pathname: '/wear/log', params: { date } })}
        />
      }
    >
      {records.map((record) => (
        <Animated.View key={record.id} {...animations}>
          <DayRecordCard record={record} />
        </Animated.View>
      ))}
      {records.length === 0 && (
        <View style={styles.emptyState}>
          <EmptyClosetArtwork size={140} />
          <AppText color="textSecondary" align="center">
            {date > today ? 'Nothing planned for this day.' : 'Nothing logged for this day.'}
          </AppText>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  emptyState: { minHeight: 220, alignItems: 'center', justifyContent: 'center', gap: 12 },
});
