import { useRouter } from 'expo-router';
import { useAtomValue, useStore } from 'jotai';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Button } from '../../components/controls/button';
import { NavigationHeader } from '../../components/layout/navigation-header';
import { Screen } from '../../components/layout/screen';
import { SectionHeader } from '../../components/layout/section-header';
import { CardList } from './card-list';
import { ExportSection } from './export-section';
import { PastImportCard } from './past-import-card';
import { pastImportsAtom } from './past-imports-atom';
import { pickSpreadsheet } from './picked-file';
import { SpreadsheetArtwork } from './spreadsheet-artwork';
import { UndoImportSheet } from './undo-import-sheet';

export function SpreadsheetsScreen(): ReactNode {
  const router = useRouter();
  const store = useStore();
  const pastImports = useAtomValue(pastImportsAtom);
  const [selectedBatchId, setSelectedBatchId] = useState<string | null>(null);
  const selectedImport = pastImports.find(({ batch }) => batch.id === selectedBatchId);

  async function handleImportPress(): Promise<void> {
    if (await pickSpreadsheet(store)) router.navigate('/spreadsheets/import');
  }

  const header = (
    <View style={styles.header}>
      <SpreadsheetArtwork />
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          Turn a list into a closet
        </AppText>
        <AppText color="textSecondary">
          Save it from Excel, Google Sheets, Numbers or Notion as a CSV file. Any columns will do.
        </AppText>
      </View>
      <ExportSection />
      {pastImports.length > 0 && <SectionHeader title="Past imports" />}
    </View>
  );

  return (
    <Screen
      footer={
        <Button icon={FileSpreadsheet} label="Import a spreadsheet" onPress={handleImportPress} />
      }
    >
      <NavigationHeader title="Spreadsheets" />
      <CardList
        entries={pastImports}
        getKey={({ batch }) => batch.id}
        renderCard={(pastImport) => (
          <PastImportCard
            pastImport={pastImport}
            onUndoPress={() => setSelectedBatchId(pastImport.batch.id)}
          />
        )}
        header={header}
      />
      {selectedImport && (
        <UndoImportSheet pastImport={selectedImport} onClose={() => setSelectedBatchId(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 4, gap: 16 },
  introduction: { paddingTop: 4, gap: 6 },
});
