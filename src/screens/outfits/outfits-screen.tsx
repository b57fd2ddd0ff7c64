import type { ReactNode } from 'react';

import { TabHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/screen';

export function OutfitsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Outfits" />
    </Screen>
  );
}
