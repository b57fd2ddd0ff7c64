import { useAtomValue } from 'jotai';
import Camera from 'lucide-react-native/icons/camera';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinLabelParts } from '../../components/accessibility-label';
import { AppText } from '../../components/app-text';
import { Touchable } from '../../components/controls/touchable';
import { GarmentArtwork } from '../../components/garment-artwork';
import { GarmentIllustration } from '../../components/garment-illustration';
import { ListCard } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { Sheet } from '../../components/overlays/sheet';
import { createThemedStyles } from '../../components/theme/theme';
import { GRID_GAP, RADII } from '../../components/theme/tokens';
import { formatCount } from '../../domain/text/format-count';
import { activeItemsAtom } from '../../state/wardrobe-atoms';
import { useOpenAddRoute } from './use-open-add-route';

const ARTWORK_SIZE = 80;

export function AddItemsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const openAddRoute = useOpenAddRoute();
  const activeItems = useAtomValue(activeItemsAtom);
  const missingPhotoCount = activeItems.filter((item) => item.photoFileName === null).length;

  function openRoute(path: string): void {
    onClose();
    openAddRoute(path);
  }

  return (
    <Sheet title="Add to your closet" onClose={onClose}>
      <View style={styles.cards}>
        <MethodCard
          label="Quick add"
          description="Tap what you own"
          onPress={() => openRoute('/items/quick-add')}
        >
          <GarmentArtwork
            left={{ illustrationId: 'tshirt', colors: ['olive'] }}
            center={{ illustrationId: 'tshirt', colors: ['white'] }}
            right={{ illustrationId: 'tshirt', colors: ['navy'] }}
            size={ARTWORK_SIZE}
          />
        </MethodCard>
        <MethodCard
          label="One item"
          description="With every detail"
          onPress={() => openRoute('/items/templates')}
        >
          <GarmentIllustration illustrationId="trench" colors={['beige']} size={ARTWORK_SIZE} />
        </MethodCard>
      </View>
      <ListCard>
        <ListRow
          icon={Images}
          label="Photos from library"
          description="One item for each photo"
          onPress={() => openRoute('/items/photo-batch?source=library')}
        />
        <ListRow
          icon={Camera}
          label="Take photos"
          description="One garment after another"
          onPress={() => openRoute('/items/photo-batch?source=camera')}
        />
        {missingPhotoCount > 0 && (
          <ListRow
            icon={ImagePlus}
            label="Add photos"
            description={`For ${formatCount(missingPhotoCount, 'item')} without one`}
            onPress={() => openRoute('/items/add-photos')}
          />
        )}
        <ListRow
          icon={FileSpreadsheet}
          label="Import a spreadsheet"
          description="Bring your own list"
          onPress={() => openRoute('/spreadsheets')}
        />
      </ListCard>
    </Sheet>
  );
}

interface MethodCardProps {
  label: string;
  description: string;
  onPress: () => void;
  /** The artwork. */
  children: ReactNode;
}

function MethodCard({ label, description, onPress, children }: MethodCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={joinLabelParts(label, description)}
      onPress={onPress}
      style={styles.card}
    >
      {children}
      <AppText variant="bodyStrong" align="center" style={styles.cardLabel}>
        {label}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {description}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cards: { flexDirection: 'row', gap: GRID_GAP },
  card: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.imageBackground,
  },
  cardLabel: { marginTop: 8 },
}));
