import WashingMachine from 'lucide-react-native/icons/washing-machine';
import type { ReactNode } from 'react';

import { Button } from '../../../components/controls/button';
import type { Item } from '../../../domain/items/item';
import { isLaundryCandidate } from '../../../domain/items/laundry';
import { formatCount } from '../../../domain/text/format-count';
import { useBulkEdit } from '../use-bulk-edit';

/** Moves the laundry candidates among `items` to the laundry. Renders nothing without any. */
export function LaundryButton({ items }: { items: readonly Item[] }): ReactNode {
  const candidates = items.filter(isLaundryCandidate);
  const commitEdit = useBulkEdit(candidates);
  if (candidates.length === 0) return null;
  return (
    <Button
      icon={WashingMachine}
      label={`Put ${formatCount(candidates.length, 'item')} in the laundry`}
      variant="secondary"
      isCompact
      onPress={() => commitEdit({ fieldName: 'availabilityStatus', value: 'laundry' })}
    />
  );
}
