import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../../components/controls/segmented-control';
import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen } from '../../../components/layout/screen';
import { SCREEN_MARGIN } from '../../../components/theme/tokens';
import { proposeOptions } from '../../../domain/csv/conversion/convert-table';
import { hasMostlyExistingNames } from '../../../domain/csv/existing-names';
import { hasUnresolvedFormat } from '../../../domain/csv/mapping/value-formats';
import type { Table } from '../../../domain/csv/table/table';
import { toggleValue } from '../../../domain/wardrobe/toggle-value';
import { itemsAtom } from '../../../state/wardrobe-atoms';
import { useUnsavedChangesGuard } from '../../shared/use-unsaved-changes-guard';
import { pastImportsAtom } from '../past-imports-atom';
import { ColumnsSegment } from './columns-segment';
import { FormatQuestions } from './format-questions';
import { ImportFooter } from './import-footer';
import { ItemsSegment } from './items-segment';
import { ReadingProgress } from './reading-progress';
import { ExistingNamesBanner, RepeatedImportBanner } from './repeated-import';
import { useImportPreview } from './use-import-preview';
import { WarningsSegment } from './warnings-segment';

const SEGMENTS = ['items', 'columns', 'warnings'] as const;
const SEGMENT_LABELS = { items: 'Items', columns: 'Columns', warnings: 'Warnings' };
const DISCARD_TEXTS = {
  title: 'Discard this import?',
  message: "Nothing has been added to your closet yet, and your choices here won't be kept.",
};

/** Shows what importing `table` would add, and lets the user change it before the commit. */
export function ImportEditor({ fileName, table }: { fileName: string; table: Table }): ReactNode {
  const [proposedOptions] = useState(() => proposeOptions(table));
  const [options, setOptions] = useState(proposedOptions);
  const [excludedItemIds, setExcludedItemIds] = useState<readonly string[]>([]);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('items');
  const { preview, pendingFraction } = useImportPreview(table, options);
  const { discardSheet, disableGuard } = useUnsavedChangesGuard(
    options.mapping !== proposedOptions.mapping || excludedItemIds.length > 0,
    DISCARD_TEXTS,
  );
  // Read once, so that this import's own records do not count while the screen closes.
  const [closetItems] = useState(useAtomValue(itemsAtom));
  const [pastImports] = useState(useAtomValue(pastImportsAtom));
  const previousBatch = pastImports.find(
    ({ batch }) => batch.contentHash === table.contentHash,
  )?.batch;

  if (preview === null) {
    return <ReadingProgress fileName={fileName} fraction={pendingFraction ?? 0} />;
  }

  const hasExistingNames = hasMostlyExistingNames(
    preview.items.map(({ fields }) => fields),
    closetItems,
  );
  const footer = (
    <ImportFooter
      source={{ fileName, contentHash: table.contentHash }}
      items={preview.items.filter(({ id }) => !excludedItemIds.includes(id))}
      previousBatch={previousBatch}
      pendingFraction={pendingFraction}
      isFormatUnresolved={hasUnresolvedFormat(preview.formats)}
      onImported={disableGuard}
    />
  );

  return (
    <Screen footer={footer}>
      <NavigationHeader title={fileName} backButton="close" />
      <View style={styles.segments}>
        <SegmentedControl
          label="Preview"
          options={SEGMENTS}
          optionLabels={SEGMENT_LABELS}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'items' && (
        <ItemsSegment
          preview={preview}
          excludedItemIds={excludedItemIds}
          onToggleItem={(id) => setExcludedItemIds(toggleValue(excludedItemIds, id))}
          onShowColumns={() => setSegment('columns')}
          onShowWarnings={() => setSegment('warnings')}
        >
          {previousBatch && <RepeatedImportBanner batch={previousBatch} />}
          {hasExistingNames && !previousBatch && <ExistingNamesBanner />}
          <FormatQuestions
            formats={preview.formats}
            answers={options}
            onAnswer={(answer) => setOptions({ ...options, ...answer })}
          />
        </ItemsSegment>
      )}
      {segment === 'columns' && (
        <ColumnsSegment
          columns={table.columns}
          mapping={options.mapping}
          onChange={(mapping) => setOptions({ ...options, mapping })}
        />
      )}
      {segment === 'warnings' && <WarningsSegment preview={preview} />}
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
});
