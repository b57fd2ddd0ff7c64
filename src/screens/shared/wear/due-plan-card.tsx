import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Button } from '../../../components/controls/button';
import { IconButton } from '../../../components/controls/icon-button';
import { useHasLargeText } from '../../../components/use-has-large-text';
import type { PlannedOutfit } from '../../../domain/wear/planned-outfit';
import { RecordSummaryCard } from './record-summary-card';

interface DuePlanCardProps {
  plan: PlannedOutfit;
  caption: string;
  onPress: () => void;
  onConfirm: () => unknown;
}

/** A plan whose `date` is today or earlier, with the button that confirms it. */
export function DuePlanCard({ plan, onConfirm, ...cardProps }: DuePlanCardProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <RecordSummaryCard record={plan} {...cardProps}>
      {hasLargeText ? (
        <IconButton icon={Check} label="Wore it" variant="primary" onPress={onConfirm} />
      ) : (
        <Button label="Wore it" isCompact onPress={onConfirm} />
      )}
    </RecordSummaryCard>
  );
}
