import type { ReactNode } from 'react';

import { TabHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/screen';

export function PlanScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Plan" />
    </Screen>
  );
}
