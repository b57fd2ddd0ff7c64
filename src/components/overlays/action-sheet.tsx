import type { ReactNode } from 'react';

import { AppText } from '../app-text';
import { ListCard } from '../layout/card';
import { ListRow, type ListRowProps } from '../layout/list-row';
import { Sheet } from './sheet';

interface ActionSheetProps {
  title: string;
  message?: string;
  actions: readonly ListRowProps[];
  onClose: () => void;
}

/** A menu. Pressing an action calls `onClose` first, then the action. */
export function ActionSheet({ title, message, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
      <ListCard>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            hasChevron={false}
            {...action}
            onPress={() => {
              onClose();
              return action.onPress();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
