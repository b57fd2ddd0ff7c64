import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/controls/button';
import { IconButton } from '../../../components/controls/icon-button';
import { ButtonRow } from '../../../components/layout/button-row';
import { useHasLargeText } from '../../../components/use-has-large-text';
import { useIsNarrowWindow } from '../../../components/use-is-narrow-window';
import { PlanDateSheet } from '../../shared/wear/plan-date-sheet';
import { WearTodayButton } from '../../shared/wear/wear-today-button';

export function OutfitWearButtons({ outfitId }: { outfitId: string }): ReactNode {
  const hasLargeText = useHasLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const [isPlanSheetOpen, setIsPlanSheetOpen] = useState(false);
  const planAction = { icon: CalendarPlus, label: 'Plan', onPress: () => setIsPlanSheetOpen(true) };

  return (
    <ButtonRow>
      {hasLargeText || isNarrowWindow ? (
        <IconButton {...planAction} isLarge />
      ) : (
        <Button {...planAction} variant="secondary" />
      )}
      <WearTodayButton
        icon={Check}
        label="Wore this today"
        selection={{ outfitId }}
        style={styles.wearButton}
      />
      {isPlanSheetOpen && (
        <PlanDateSheet selection={{ outfitId }} onClose={() => setIsPlanSheetOpen(false)} />
      )}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ wearButton: { flex: 1, paddingHorizontal: 12 } });
