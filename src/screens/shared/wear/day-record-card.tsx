import { usePathname, useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/controls/button';
import { IconButton } from '../../../components/controls/icon-button';
import { FlatLay } from '../../../components/flat-lay';
import { Card } from '../../../components/layout/card';
import { useColumnWidth } from '../../../components/layout/use-column-width';
import { countDaysBetween } from '../../../domain/dates/local-date';
import type { CalendarRecord } from '../../../domain/wear/calendar-record';
import { isPlannedOutfit } from '../../../domain/wear/planned-outfit';
import { todayAtom } from '../../../state/app-store';
import { useWearActions } from '../use-wear-actions';
import { useRecordSummary } from './use-record-summary';
import { LaundryButton } from './laundry-button';

const FLAT_LAY_WIDTH_FRACTION = 0.38;
const SINGLE_ITEM_WIDTH = 72;
/** The age, in days, of the oldest wear entry that has a `LaundryButton`. */
const MAX_LAUNDRY_AGE_DAYS = 7;

/** One wear entry or plan in the day sheet, with its actions. */
export function DayRecordCard({ record }: { record: CalendarRecord }): ReactNode {
  const router = useRouter();
  const today = useAtomValue(todayAtom);
  const { confirmPlan, removeRecord } = useWearActions();
  const { items, outfit, title } = useRecordSummary(record);
  const flatLayWidth = Math.round(useColumnWidth(1) * FLAT_LAY_WIDTH_FRACTION);
  const pathname = usePathname();
  const isOutfitOpen = outfit !== undefined && pathname === `/outfits/${outfit.id}`;

  function openOutfit(): void {
    if (outfit) return router.navigate(`/outfits/${outfit.id}`);
    const params = { itemIds: record.itemIds.join(), recordId: record.id };
    router.navigate({ pathname: '/outfits/new', params });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <FlatLay items={items} width={items.length > 1 ? flatLayWidth : SINGLE_ITEM_WIDTH} />
        <View style={styles.text}>
          <AppText variant="captionMedium" color="accent" maxFontSizeMultiplier={1.4}>
            {isPlannedOutfit(record) ? 'Planned' : 'Worn'}
          </AppText>
          <AppText variant="heading" numberOfLines={3} maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          {items.length > 1 && (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={4}
              maxFontSizeMultiplier={1.4}
            >
              {items.map((item) => item.name).join(', ')}
            </AppText>
          )}
        </View>
      </View>
      {isPlannedOutfit(record) && record.date <= today && (
        <Button icon={Check} label="Wore it" isCompact onPress={() => confirmPlan(record)} />
      )}
      {!isPlannedOutfit(record) && countDaysBetween(record.date, today) <= MAX_LAUNDRY_AGE_DAYS && (
        <LaundryButton items={items} />
      )}
      <View style={styles.actions}>
        {!isOutfitOpen && (
          <Button
            label={outfit ? 'View outfit' : 'Save as outfit'}
            variant="secondary"
            isCompact
            onPress={openOutfit}
            style={styles.outfitButton}
          />
        )}
        <IconButton
          icon={Pencil}
          label={`Edit ${title}`}
          onPress={() => router.navigate(`/wear/${record.id}/edit`)}
        />
        <IconButton icon={Trash} label={`Remove ${title}`} onPress={() => removeRecord(record)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 8 },
  outfitButton: { flex: 1 },
});
