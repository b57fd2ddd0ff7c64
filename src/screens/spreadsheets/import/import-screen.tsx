import { useRouter } from 'expo-router';
import { useAtomValue, useStore } from 'jotai';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '../../../components/controls/button';
import { IconArtwork } from '../../../components/icon-artwork';
import { ScrollingEmptyState } from '../../../components/layout/empty-state';
import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen } from '../../../components/layout/screen';
import { useAnnouncement } from '../../../components/use-announcement';
import { isBackupFileName } from '../../../domain/backup/file-name';
import type { TableResult } from '../../../domain/csv/table/read-table';
import { REFUSALS } from '../../../domain/csv/table/refusals';
import type { PickedFile } from '../../../services/file-transfer';
import { pickedFileAtom, pickSpreadsheet, readPickedFile } from '../picked-file';
import { SpreadsheetArtwork } from '../spreadsheet-artwork';
import { ImportEditor } from './import-editor';
import { ReadingProgress } from './reading-progress';

export function ImportScreen(): ReactNode {
  const pickedFile = useAtomValue(pickedFileAtom);
  if (pickedFile) return <FileImport key={pickedFile.pickId} file={pickedFile.file} />;
  return (
    <FilePrompt
      screenTitle="Import"
      artwork={<SpreadsheetArtwork />}
      title="Turn a list into a closet"
      message="Choose a CSV or TSV file with one row for each item."
      footer={<PickButton label="Choose a file" />}
    />
  );
}

function FileImport({ file }: { file: PickedFile }): ReactNode {
  const [result, setResult] = useState<TableResult | null>(null);
  useEffect(() => {
    void readPickedFile(file).then(setResult);
  }, [file]);

  if (result === null) return <ReadingProgress fileName={file.name} fraction={0} />;
  if (result.status === 'read') return <ImportEditor fileName={file.name} table={result.table} />;
  if (isBackupFileName(file.name)) return <BackupFilePrompt fileName={file.name} />;
  return (
    <FilePrompt
      screenTitle={file.name}
      artwork={<IconArtwork icon={FileX} tone="error" />}
      {...REFUSALS[result.cause]}
      footer={<PickButton label="Choose another file" />}
    />
  );
}

function BackupFilePrompt({ fileName }: { fileName: string }): ReactNode {
  const router = useRouter();
  return (
    <FilePrompt
      screenTitle={fileName}
      artwork={<IconArtwork icon={FileArchive} />}
      title="This looks like a backup"
      message="A backup holds a whole wardrobe, so it's restored, not imported."
      footer={
        <Button
          icon={ArchiveRestore}
          label="Restore a backup"
          onPress={() => router.navigate('/restore')}
        />
      }
    />
  );
}

function PickButton({ label }: { label: string }): ReactNode {
  const store = useStore();
  return <Button icon={FolderOpen} label={label} onPress={() => pickSpreadsheet(store)} />;
}

interface FilePromptProps {
  screenTitle: string;
  artwork: ReactNode;
  title: string;
  message: string;
  footer: ReactNode;
}

function FilePrompt({ screenTitle, footer, ...content }: FilePromptProps): ReactNode {
  useAnnouncement(content.title);
  return (
    <Screen footer={footer}>
      <NavigationHeader title={screenTitle} backButton="close" />
      <ScrollingEmptyState {...content} />
    </Screen>
  );
}
