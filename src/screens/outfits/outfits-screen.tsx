import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/controls/icon-button';
import { SegmentedControl } from '../../components/controls/segmented-control';
import { TabHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/screen';
import { SCREEN_MARGIN } from '../../components/theme/tokens';
import { formatCount } from '../../domain/text/format-count';
import { useViewPreference } from '../../state/view-preferences';
import { outfitsAtom } from '../../state/wardrobe-atoms';
import { useCalendarMonth } from './calendar/use-calendar-month';
import { WearCalendar } from './calendar/wear-calendar';
import { SavedOutfits } from './saved-outfits';

const SEGMENTS = ['saved', 'calendar'] as const;
const SEGMENT_LABELS = { saved: 'Saved', suggestions: 'Ideas', calendar: 'Calendar' };

export function OutfitsScreen(): ReactNode {
  const router = useRouter();
  const [segment, setSegment] = useViewPreference('outfitsSegment');
  const outfitCount = useAtomValue(outfitsAtom).length;
  const { monthStart, selectMonth, summary } = useCalendarMonth();
  const subtitles: Partial<Record<typeof segment, string>> = {
    saved: outfitCount === 0 ? 'Nothing saved yet' : formatCount(outfitCount, 'saved', 'saved'),
    calendar: summary,
  };
  const addAction =
    segment === 'calendar'
      ? { label: 'Add to the calendar', onPress: () => router.navigate('/wear/log') }
      : { label: 'New outfit', onPress: () => router.navigate('/outfits/new') };

  return (
    <Screen>
      <TabHeader title="Outfits" subtitle={subtitles[segment]}>
        <IconButton icon={Plus} variant="primary" {...addAction} />
      </TabHeader>
      <View style={styles.segments}>
        <SegmentedControl
          label="Outfits view"
          options={SEGMENTS}
          optionLabels={SEGMENT_LABELS}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'saved' && <SavedOutfits />}
      {segment === 'calendar' && (
        <WearCalendar monthStart={monthStart} onMonthChange={selectMonth} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10 },
});
