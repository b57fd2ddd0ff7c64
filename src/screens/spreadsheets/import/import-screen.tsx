import { useAtomValue, useStore } from 'jotai';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '../../../components/controls/button';
import { IconArtwork } from '../../../components/icon-artwork';
import { ScrollingEmptyState } from '../../../components/layout/empty-state';
import { NavigationHeader } from '../../../components/layout/headers';
import { Screen } from '../../../components/layout/screen';
import { useAnnouncement } from '../../../components/use-announcement';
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
      actionLabel="Choose a file"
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
  return (
    <FilePrompt
      screenTitle={file.name}
      artwork={<IconArtwork icon={FileX} tone="error" />}
      {...REFUSALS[result.cause]}
      actionLabel="Choose another file"
    />
  );
}

interface FilePromptProps {
  screenTitle: string;
  artwork: ReactNode;
  title: string;
  message: string;
  actionLabel: string;
}

function FilePrompt({ screenTitle, actionLabel, ...content }: FilePromptProps): ReactNode {
  const store = useStore();
  useAnnouncement(content.title);
  return (
    <Screen
      footer={
        <Button icon={FolderOpen} label={actionLabel} onPress={() => pickSpreadsheet(store)} />
      }
    >
      <NavigationHeader title={screenTitle} backButton="close" />
      <ScrollingEmptyState {...content} />
    </Screen>
  );
}
