import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { Activity, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/controls/icon-button';
import { SegmentedControl } from '../../components/controls/segmented-control';
import { Screen } from '../../components/layout/screen';
import { TabHeader } from '../../components/layout/tab-header';
import { SCREEN_MARGIN } from '../../components/theme/tokens';
import { formatDate } from '../../domain/dates/format-date';
import type { LocalDate } from '../../domain/dates/local-date';
import { formatCount } from '../../domain/text/format-count';
import { selectDuePlans } from '../../domain/wear/planned-outfit';
import { todayAtom } from '../../state/app-store';
import { useViewPreference } from '../../state/view-preferences';
import { outfitsAtom, plannedOutfitsAtom } from '../../state/wardrobe-atoms';
import { useToastClearance } from '../shared/use-toast-clearance';
import { DaySheet } from '../shared/wear/day-sheet';
import { useCalendarMonth } from './calendar/use-calendar-month';
import { WearCalendar } from './calendar/wear-calendar';
import { SavedOutfits } from './saved-outfits';
import { SUGGESTION_ACTIONS_HEIGHT, SuggestionView } from './suggestions/suggestion-view';

const SEGMENTS = ['saved', 'suggestions', 'calendar'] as const;
const SEGMENT_LABELS = { saved: 'Saved', suggestions: 'Ideas', calendar: 'Calendar' };

export function OutfitsScreen(): ReactNode {
  const router = useRouter();
  const [segment, setSegment] = useViewPreference('outfitsSegment');
  const outfitCount = useAtomValue(outfitsAtom).length;
  const { monthStart, selectMonth, summary } = useCalendarMonth();
  const today = useAtomValue(todayAtom);
  const [duePlan] = selectDuePlans(useAtomValue(plannedOutfitsAtom), today);
  const [openDate, setOpenDate] = useState<LocalDate | null>(null);
  // SuggestionView stays mounted, so a segment change keeps its suggestion and pinned items.
  const [hasOpenedSuggestions, setHasOpenedSuggestions] = useState(false);
  if (segment === 'suggestions' && !hasOpenedSuggestions) setHasOpenedSuggestions(true);
  useToastClearance(segment === 'suggestions' ? SUGGESTION_ACTIONS_HEIGHT : 0);

  // A view that does not render DuePlanPrompts links to the plan from the subtitle.
  const hasPlanPrompts = segment === 'calendar' || (segment === 'saved' && outfitCount > 0);
  const duePlanAction = duePlan && {
    label: duePlan.date === today ? "Today's plan" : 'Confirm a plan',
    onPress: () => setOpenDate(duePlan.date),
  };
  const subtitles = {
    saved: outfitCount === 0 ? 'Nothing saved yet' : formatCount(outfitCount, 'saved', 'saved'),
    suggestions: formatDate(today, duePlan ? 'MMM d' : 'EEEE, MMMM d'),
    calendar: summary,
  };
  const addAction =
    segment === 'calendar'
      ? { label: 'Add to the calendar', onPress: () => router.navigate('/wear/log') }
      : { label: 'New outfit', onPress: () => router.navigate('/outfits/new') };

  return (
    <Screen>
      <TabHeader
        title="Outfits"
        subtitle={subtitles[segment]}
        subtitleAction={hasPlanPrompts ? undefined : duePlanAction}
      >
        {segment !== 'calendar' && (
          <IconButton
            icon={Shuffle}
            label="Mixer"
            onPress={() => router.navigate('/outfits/mixer')}
          />
        )}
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
      {segment === 'saved' && <SavedOutfits onDayOpen={setOpenDate} />}
      {hasOpenedSuggestions && (
        <Activity mode={segment === 'suggestions' ? 'visible' : 'hidden'}>
          <SuggestionView key={today} />
        </Activity>
      )}
      {segment === 'calendar' && (
        <WearCalendar monthStart={monthStart} onMonthChange={selectMonth} onDayOpen={setOpenDate} />
      )}
      {openDate !== null && <DaySheet date={openDate} onClose={() => setOpenDate(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10 },
});
