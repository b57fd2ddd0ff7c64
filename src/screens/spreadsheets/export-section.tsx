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
import { InfoRow } from '../../components/layout/info-row';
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
        {itemCount === 0 ? (
          <InfoRow icon={Shirt} title={EXPORT_TITLES.items} description="No items yet" />
        ) : (
          <ListRow
            leading={<IconTile icon={Shirt} />}
            label={EXPORT_TITLES.items}
            description={`${formatCount(itemCount, 'item')}, text only`}
            onPress={() => setOpenKind('items')}
          />
        )}
        {dayCount === 0 ? (
          <InfoRow
            icon={CalendarDays}
            title={EXPORT_TITLES.wearLog}
            description="No days logged yet"
          />
        ) : (
          <ListRow
            leading={<IconTile icon={CalendarDays} />}
            label={EXPORT_TITLES.wearLog}
            description={`${formatCount(dayCount, 'day')} logged`}
            onPress={() => setOpenKind('wearLog')}
          />
        )}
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
