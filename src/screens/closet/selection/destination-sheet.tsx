import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinLabelParts } from '../../../components/accessibility-label';
import { AppText } from '../../../components/app-text';
import { Button, type ButtonProps } from '../../../components/controls/button';
import { Touchable } from '../../../components/controls/touchable';
import { IconTile } from '../../../components/icon-tile';
import { ItemThumbnailRow } from '../../../components/item-thumbnail-row';
import { Card, CARD_INSET } from '../../../components/layout/card';
import { ScrollingEmptyState, type EmptyStateProps } from '../../../components/layout/empty-state';
import { ScreenList } from '../../../components/layout/screen-list';
import { FullScreenSheet } from '../../../components/overlays/full-screen-sheet';
import { GRID_GAP } from '../../../components/theme/tokens';
import { selectRecords } from '../../../domain/wardrobe/records';
import { itemsAtom } from '../../../state/wardrobe-atoms';

const MAX_THUMBNAIL_COUNT = 5;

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
  emptyState: Omit<EmptyStateProps, 'action'>;
  /** Opens the form for a new destination. */
  createAction: ButtonProps;
  onSelect: (destination: Destination) => unknown;
  onClose: () => void;
}

export function DestinationSheet({
  title,
  destinations,
  emptyState,
  createAction,
  onSelect,
  onClose,
}: DestinationSheetProps): ReactNode {
  const hasDestinations = destinations.length > 0;
  const footer = hasDestinations && <Button {...createAction} icon={Plus} variant="secondary" />;
  return (
    <FullScreenSheet title={title} onClose={onClose} footer={footer}>
      {hasDestinations ? (
        <ScreenList
          data={destinations}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <DestinationCard destination={item} onPress={() => onSelect(item)} />
          )}
        />
      ) : (
        <ScrollingEmptyState {...emptyState} action={createAction} />
      )}
    </FullScreenSheet>
  );
}

interface DestinationCardProps {
  destination: Destination;
  onPress: () => unknown;
}

function DestinationCard({ destination, onPress }: DestinationCardProps): ReactNode {
  const { name, description, itemIds } = destination;
  const items = selectRecords(useAtomValue(itemsAtom), itemIds.slice(0, MAX_THUMBNAIL_COUNT));
  return (
    <Touchable aria-label={joinLabelParts(name, description)} onPress={onPress} style={styles.card}>
      <Card>
        <View style={styles.header}>
          <View style={styles.text}>
            <AppText variant="heading" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="small" color="textSecondary">
              {description}
            </AppText>
          </View>
          <IconTile icon={Plus} />
        </View>
        {items.length > 0 && <ItemThumbnailRow items={items} horizontalInset={CARD_INSET} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: GRID_GAP / 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
