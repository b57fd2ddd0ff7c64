import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { EmptyClosetArtwork } from '../../../components/empty-closet-artwork';
import { FlatLay } from '../../../components/flat-lay';
import { ScrollingEmptyState, type EmptyStateProps } from '../../../components/layout/empty-state';
import { ListRow } from '../../../components/layout/list-row';
import { ScreenList } from '../../../components/layout/screen-list';
import { FullScreenSheet } from '../../../components/overlays/full-screen-sheet';
import { selectRecords } from '../../../domain/wardrobe/records';
import { itemsAtom } from '../../../state/wardrobe-atoms';

const PREVIEW_SIZE = 88;

/** A capsule or packing list that can receive the selected items. */
export interface Destination {
  id: string;
  name: string;
  description: string;
  itemIds: readonly string[];
}

interface DestinationSheetProps {
  title: string;
  destinations: readonly Destination[];
  emptyState: Omit<EmptyStateProps, 'artwork'>;
  onSelect: (destination: Destination) => unknown;
  onClose: () => void;
}

export function DestinationSheet({
  title,
  destinations,
  emptyState,
  onSelect,
  onClose,
}: DestinationSheetProps): ReactNode {
  const items = useAtomValue(itemsAtom);

  const renderRow = ({ item: destination }: { item: Destination }): ReactNode => (
    <ListRow
      label={destination.name}
      description={destination.description}
      leading={
        <FlatLay items={selectRecords(items, destination.itemIds)} width={PREVIEW_SIZE} isSummary />
      }
      onPress={() => onSelect(destination)}
    />
  );
  return (
    <FullScreenSheet title={title} onClose={onClose}>
      {destinations.length > 0 ? (
        <ScreenList data={destinations} keyExtractor={({ id }) => id} renderItem={renderRow} />
      ) : (
        <ScrollingEmptyState artwork={<EmptyClosetArtwork />} {...emptyState} />
      )}
    </FullScreenSheet>
  );
}
