import { useAtomValue } from 'jotai';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Shirt from 'lucide-react-native/icons/shirt';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '../../components/icon-tile';
import { ListCard } from '../../components/layout/card';
import { ListRow, StaticRow } from '../../components/layout/list-row';
import { SectionHeader } from '../../components/layout/section-header';
import { formatItemCounts } from '../../domain/backup/wardrobe-summary';
import { formatCount } from '../../domain/text/format-count';
import { itemsAtom, wearStatisticsAtom } from '../../state/wardrobe-atoms';
import type { ExportKind } from './export-csv';
import { ExportSheet } from './export-sheet';

export function ExportSection(): ReactNode {
  const items = useAtomValue(itemsAtom);
  const dayCount = useAtomValue(wearStatisticsAtom).loggedDates.length;
  return (
    <View>
      <SectionHeader title="Take it with you" />
      <ListCard>
        <ExportRow
          kind="items"
          icon={Shirt}
          label="Export items"
          description={items.length > 0 ? formatItemCounts(items) : 'No items yet'}
          hasContent={items.length > 0}
        />
        <ExportRow
          kind="wearLog"
          icon={CalendarDays}
          label="Export wear log"
          description={
            dayCount > 0 ? `${formatCount(dayCount, 'day')} logged` : 'No days logged yet'
          }
          hasContent={dayCount > 0}
        />
      </ListCard>
    </View>
  );
}

interface ExportRowProps {
  kind: ExportKind;
  icon: LucideIcon;
  label: string;
  description: string;
  hasContent: boolean;
}

function ExportRow({ kind, icon, hasContent, ...texts }: ExportRowProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const leading = <IconTile icon={icon} />;
  if (!hasContent) return <StaticRow leading={leading} {...texts} />;
  return (
    <>
      <ListRow leading={leading} {...texts} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ExportSheet kind={kind} title={texts.label} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
