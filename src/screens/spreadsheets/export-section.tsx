import { useAtomValue, useStore } from 'jotai';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import Shirt from 'lucide-react-native/icons/shirt';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '../../components/icon-tile';
import { ListCard } from '../../components/layout/card';
import { SectionHeader } from '../../components/layout/headers';
import { ListRow } from '../../components/layout/list-row';
import { ActionSheet } from '../../components/overlays/action-sheet';
import { formatCount } from '../../domain/text/format-count';
import { itemsAtom, wearStatisticsAtom } from '../../state/wardrobe-atoms';
import { exportCsv, type ExportKind } from './export-csv';

const EXPORT_TITLES: Record<ExportKind, string> = {
  items: 'Export items',
  wearLog: 'Export wear log',
};

export function ExportSection(): ReactNode {
  const store = useStore();
  const itemCount = useAtomValue(itemsAtom).length;
  const dayCount = useAtomValue(wearStatisticsAtom).loggedDates.length;
  const [openKind, setOpenKind] = useState<ExportKind | null>(null);

  return (
    <View>
      <SectionHeader title="Take it with you" />
      <ListCard>
        <ListRow
          leading={<IconTile icon={Shirt} />}
          label={EXPORT_TITLES.items}
          description={
            itemCount === 0 ? 'No items yet' : `${formatCount(itemCount, 'item')}, without photos`
          }
          isDisabled={itemCount === 0}
          onPress={() => setOpenKind('items')}
        />
        <ListRow
          leading={<IconTile icon={CalendarDays} />}
          label={EXPORT_TITLES.wearLog}
          description={
            dayCount === 0
              ? 'No days logged yet'
              : `What you wore on ${formatCount(dayCount, 'day')}`
          }
          isDisabled={dayCount === 0}
          onPress={() => setOpenKind('wearLog')}
        />
      </ListCard>
      {openKind && (
        <ActionSheet
          title={EXPORT_TITLES[openKind]}
          actions={[
            {
              icon: FolderDown,
              label: 'Save to a folder',
              onPress: () => exportCsv(store, openKind, 'directory'),
            },
            {
              icon: Share,
              label: 'Share',
              onPress: () => exportCsv(store, openKind, 'shareSheet'),
            },
          ]}
          onClose={() => setOpenKind(null)}
        />
      )}
    </View>
  );
}
