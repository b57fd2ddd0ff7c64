import { useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Backpack from 'lucide-react-native/icons/backpack';
import Footprints from 'lucide-react-native/icons/footprints';
import Plug from 'lucide-react-native/icons/plug';
import Shirt from 'lucide-react-native/icons/shirt';
import SoapDispenser from 'lucide-react-native/icons/soap-dispenser-droplet';
import TicketsPlane from 'lucide-react-native/icons/tickets-plane';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../../components/controls/icon-button';
import { IconTile } from '../../../components/icon-tile';
import { ListRow } from '../../../components/layout/list-row';
import { createThemedStyles } from '../../../components/theme/theme';
import { RADII } from '../../../components/theme/tokens';
import { COMMON_DEFAULT_ROWS } from '../../../domain/packing/common-default-rows';
import { formatRowLabel } from '../../../domain/packing/format-packing-list';
import type { DefaultPackingRow, PackingSection } from '../../../domain/packing/packing-list';
import { getLabelKey } from '../../../domain/packing/packing-rows';
import { CommonRowArtwork } from './common-row-artwork';

const SECTION_ICONS: Record<PackingSection, LucideIcon> = {
  clothes: Shirt,
  shoes: Footprints,
  toiletries: SoapDispenser,
  documents: TicketsPlane,
  electronics: Plug,
  gear: Backpack,
};

interface DefaultRowProps {
  row: DefaultPackingRow;
  onDelete: () => unknown;
}

export function DefaultRow({ row, onDelete }: DefaultRowProps): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const commonRow = COMMON_DEFAULT_ROWS.find((fields) => getLabelKey(fields) === getLabelKey(row));
  const thumbnail = commonRow ? (
    <View style={styles.thumbnail}>
      <CommonRowArtwork label={commonRow.label} size={36} />
    </View>
  ) : (
    <IconTile icon={SECTION_ICONS[row.section]} />
  );
  return (
    <View style={styles.row}>
      <View style={styles.rowContent}>
        <ListRow
          leading={thumbnail}
          label={formatRowLabel(row)}
          hasChevron={false}
          onPress={() => router.navigate(`/packing/defaults/row?rowId=${row.id}`)}
        />
      </View>
      <IconButton icon={Trash} label={`Delete ${row.label}`} variant="plain" onPress={onDelete} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  rowContent: { flex: 1 },
  thumbnail: { padding: 4, borderRadius: RADII.thumbnail, backgroundColor: colors.imageBackground },
}));
