import { useAtomValue, useStore } from 'jotai';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { AppText } from '../../components/app-text';
import { Button } from '../../components/controls/button';
import { ListCard } from '../../components/layout/card';
import { InfoRow } from '../../components/layout/info-row';
import { Sheet } from '../../components/overlays/sheet';
import { todayAtom } from '../../state/app-store';
import {
  exportCsv,
  formatExportFileName,
  type ExportDestination,
  type ExportKind,
} from './export-csv';

interface ExportSheetProps {
  kind: ExportKind;
  title: string;
  onClose: () => void;
}

export function ExportSheet({ kind, title, onClose }: ExportSheetProps): ReactNode {
  const store = useStore();
  const today = useAtomValue(todayAtom);

  function startExport(destination: ExportDestination): Promise<void> {
    onClose();
    return exportCsv(store, kind, destination);
  }

  const footer = (
    <>
      <Button icon={FolderDown} label="Save to a folder" onPress={() => startExport('directory')} />
      <Button
        icon={Share}
        label="Share"
        variant="secondary"
        onPress={() => startExport('shareSheet')}
      />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <AppText color="textSecondary">
        A spreadsheet holds only text. To keep photos, outfits and plans, make a backup.
      </AppText>
      <ListCard>
        <InfoRow
          icon={FileSpreadsheet}
          title={formatExportFileName(kind, today)}
          description="For any spreadsheet app"
        />
      </ListCard>
    </Sheet>
  );
}
