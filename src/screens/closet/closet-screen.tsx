import type { ReactNode } from 'react';

import { TabHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/screen';

export function ClosetScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Closet" />
    </Screen>
  );
}
