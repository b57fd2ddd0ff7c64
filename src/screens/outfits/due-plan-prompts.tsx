import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { IconButton } from '../../components/controls/icon-button';
import { useListAnimations } from '../../components/use-list-animations';
import type { LocalDate } from '../../domain/dates/local-date';
import { formatDayInline } from '../../domain/wear/format-day';
import { selectDuePlans } from '../../domain/wear/planned-outfit';
import { todayAtom } from '../../state/app-store';
import { plannedOutfitsAtom } from '../../state/wardrobe-atoms';
import { useWearActions } from '../shared/use-wear-actions';
import { DuePlanCard } from '../shared/wear/due-plan-card';
import { RecordSummaryCard } from '../shared/wear/record-summary-card';

export interface DayOpenProps {
  /** Opens the day sheet. */
  onDayOpen: (date: LocalDate) => void;
}

/** One plan for today and the latest overdue plan. The next plan replaces an answered one. */
export function DuePlanPrompts({ onDayOpen }: DayOpenProps): ReactNode {
  const today = useAtomValue(todayAtom);
  const duePlans = selectDuePlans(useAtomValue(plannedOutfitsAtom), today);
  const { confirmPlan, removeRecord } = useWearActions();
  const animations = useListAnimations();
  if (duePlans.length === 0) return null;

  const todayPlan = duePlans.find((plan) => plan.date === today);
  const overduePlan = duePlans.find((plan) => plan.date < today);
  return (
    <View style={styles.list}>
      {todayPlan && (
        <Animated.View key={todayPlan.id} {...animations}>
          <DuePlanCard
            plan={todayPlan}
            caption="Planned for today"
            onPress={() => onDayOpen(today)}
            onConfirm={() => confirmPlan(todayPlan)}
          />
        </Animated.View>
      )}
      {overduePlan && (
        <Animated.View key={overduePlan.id} {...animations}>
          <RecordSummaryCard
            record={overduePlan}
            caption={`Worn ${formatDayInline(overduePlan.date, today)}?`}
            onPress={() => onDayOpen(overduePlan.date)}
          >
            <IconButton
              icon={X}
              label="No, remove the plan"
              variant="plain"
              onPress={() => removeRecord(overduePlan)}
            />
            <IconButton
              icon={Check}
              label="Yes, wore it"
              variant="accent"
              onPress={() => confirmPlan(overduePlan)}
            />
          </RecordSummaryCard>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 8, paddingBottom: 4 } });
