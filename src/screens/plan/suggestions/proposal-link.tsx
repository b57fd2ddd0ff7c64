import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { IconTile } from '../../../components/icon-tile';
import { ListCard } from '../../../components/layout/card';
import { ListRow, type ListRowProps } from '../../../components/layout/list-row';

/** The entry to "Fill from my closet" or "Pack from my closet". */
export function ProposalLink(
  rowProps: Pick<ListRowProps, 'label' | 'description' | 'onPress'>,
): ReactNode {
  return (
    <ListCard>
      <ListRow leading={<IconTile icon={Sparkles} />} {...rowProps} />
    </ListCard>
  );
}
