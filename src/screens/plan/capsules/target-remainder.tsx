import type { ReactNode } from 'react';

import { AppText } from '../../../components/app-text';
import { FieldError } from '../../../components/forms/form-field';
import { useAnnouncement } from '../../../components/use-announcement';
import {
  calculateRemainingPercent,
  type CategoryTargets,
} from '../../../domain/capsules/capsule-fields';

function formatRemainingPercent(remainingPercent: number): string {
  if (remainingPercent === 0) return 'Targets add up to 100%';
  return remainingPercent > 0
    ? `${remainingPercent}% left to assign`
    : `${-remainingPercent}% too much`;
}

interface TargetRemainderProps {
  categoryTargets: CategoryTargets;
  errorMessage?: string;
}

export function TargetRemainder({
  categoryTargets,
  errorMessage,
}: TargetRemainderProps): ReactNode {
  const remainingPercent = calculateRemainingPercent(categoryTargets);
  const remainderText = formatRemainingPercent(remainingPercent);
  useAnnouncement(remainingPercent !== 0 && errorMessage === undefined ? remainderText : null);
  if (errorMessage !== undefined)
    return <FieldError message={`${errorMessage}: ${remainderText}`} />;
  return (
    <AppText
      variant={remainingPercent === 0 ? 'small' : 'smallStrong'}
      color={remainingPercent === 0 ? 'textSecondary' : 'error'}
      align="center"
    >
      {remainderText}
    </AppText>
  );
}
