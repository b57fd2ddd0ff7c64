import { useRouter } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { IconButton } from '../../components/controls/icon-button';
import { TabHeader } from '../../components/layout/tab-header';
import { AddItemsSheet } from './add-items-sheet';
import { ClosetViewSheet } from './closet-view-sheet';

interface ClosetHeaderProps {
  subtitle?: string;
  /** Absent in an empty Closet, which has none of the buttons that need items. */
  onStartSelection?: () => void;
}

export function ClosetHeader({ subtitle, onStartSelection }: ClosetHeaderProps): ReactNode {
  const router = useRouter();
  const [openSheetName, setOpenSheetName] = useState<'add' | 'view' | null>(null);
  const selectAction = onStartSelection && {
    label: 'Select',
    accessibilityLabel: 'Select items',
    onPress: onStartSelection,
  };
  return (
    <>
      <TabHeader title="Closet" subtitle={subtitle} subtitleAction={selectAction}>
        {onStartSelection && (
          <>
            <IconButton
              icon={CalendarCheck}
              label="Log what you wore"
              onPress={() => router.navigate('/wear/log')}
            />
            <IconButton
              icon={ArrowUpDown}
              label="Sort and view"
              onPress={() => setOpenSheetName('view')}
            />
          </>
        )}
        <IconButton
          icon={Plus}
          label="Add items"
          variant="primary"
          onPress={() => setOpenSheetName('add')}
        />
      </TabHeader>
      {openSheetName === 'add' && <AddItemsSheet onClose={() => setOpenSheetName(null)} />}
      {openSheetName === 'view' && <ClosetViewSheet onClose={() => setOpenSheetName(null)} />}
    </>
  );
}
