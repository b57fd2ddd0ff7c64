import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/controls/button';
import { IconTile } from '../../components/icon-tile';
import { ItemTile } from '../../components/item-tile';
import { HeadingGroup } from '../../components/layout/heading-group';
import { NavigationHeader } from '../../components/layout/navigation-header';
import { Screen } from '../../components/layout/screen';
import { TileGrid } from '../../components/layout/tile-grid';
import { useAnnouncement } from '../../components/use-announcement';
import { useGoBack } from '../../components/use-go-back';
import type { Item } from '../../domain/items/item';
import { formatCount } from '../../domain/text/format-count';

const MAX_COLUMN_COUNT = 3;

interface PhotoSummaryProps {
  /** The items that received a photo. */
  items: readonly Item[];
  secondaryAction?: ButtonProps;
  headerButton?: ReactNode;
  banner?: ReactNode;
}

/** The last step of a photo batch and of "Add photos". */
export function PhotoSummary({
  items,
  secondaryAction,
  headerButton,
  banner,
}: PhotoSummaryProps): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const title = `${formatCount(items.length, 'photo')} added`;
  useAnnouncement(title);

  const footer = (
    <View style={styles.buttons}>
      {secondaryAction && <Button {...secondaryAction} variant="secondary" style={styles.button} />}
      <Button label="Done" onPress={goBack} style={styles.button} />
    </View>
  );
  const header = (
    <>
      <View style={styles.heading}>
        <IconTile icon={Check} />
        <View style={styles.headingText}>
          <HeadingGroup
            title={title}
            titleVariant="title"
            subtitle="Tap an item to add its details."
          />
        </View>
      </View>
      {banner}
    </>
  );
  return (
    <Screen footer={footer}>
      <NavigationHeader backButton="close">{headerButton}</NavigationHeader>
      <TileGrid
        records={items}
        columnCount={Math.min(Math.ceil(Math.sqrt(items.length)), MAX_COLUMN_COUNT)}
        header={header}
        renderTile={(item, size) => (
          <ItemTile item={item} size={size} onPress={() => router.navigate(`/items/${item.id}`)} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingTop: 4,
    paddingBottom: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  headingText: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: 136 },
});
