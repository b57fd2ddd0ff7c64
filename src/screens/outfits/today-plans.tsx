import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectPlansOnDate } from '../../domain/wear/planned-outfit';
import { todayAtom } from '../../state/app-store';
import { plannedOutfitsAtom } from '../../state/wardrobe-atoms';
import { useWearActions } from '../shared/use-wear-actions';
import { DuePlanCard } from '../shared/wear/wear-summary-card';

export function TodayPlans(): ReactNode {
  const today = useAtomValue(todayAtom);
  const plans = selectPlansOnDate(useAtomValue(plannedOutfitsAtom), today);
  const { confirmPlan } = useWearActions();
  if (plans.length === 0) return null;

  return (
    <View style={styles.list}>
      {plans.map((plan) => (
        <DuePlanCard
          key={plan.id}
          record={plan}
          caption="Planned for today"
          onConfirm={() => confirmPlan(plan)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 8 } });
