import { useRouter } from 'expo-router';
import { useSetAtom } from 'jotai';
import { useState, type ReactNode } from 'react';

import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/controls/button';
import { ProgressBar } from '../../../components/progress-bar';
import type { PreviewItem } from '../../../domain/csv/conversion/convert-table';
import type { ImportBatch } from '../../../domain/csv/import-batch';
import { deleteImport, importItems } from '../../../domain/csv/import-transitions';
import { EMPTY_ITEM_FILTER } from '../../../domain/items/item-filter';
import { formatCount } from '../../../domain/text/format-count';
import { yieldToEventLoop } from '../../../services/yield-to-event-loop';
import { closetFilterAtom } from '../../../state/closet-filter';
import { useAppActions } from '../../../state/use-app-actions';
import { RepeatedImportSheet } from './repeated-import';

interface ImportFooterProps {
  source: Pick<ImportBatch, 'fileName' | 'contentHash'>;
  items: readonly PreviewItem[];
  /** An earlier import of the same rows. */
  previousBatch: ImportBatch | undefined;
  /** Not null while `items` is outdated. */
  pendingFraction: number | null;
  hasOpenQuestion: boolean;
  /** Called after the commit, before the Closet opens. */
  onImported: () => void;
}

export function ImportFooter({
  source,
  items,
  previousBatch,
  pendingFraction,
  hasOpenQuestion,
  onImported,
}: ImportFooterProps): ReactNode {
  const router = useRouter();
  const { commitWithUndo } = useAppActions();
  const setClosetFilter = useSetAtom(closetFilterAtom);
  const [status, setStatus] = useState<'idle' | 'confirming' | 'committing'>('idle');
  const itemCountText = formatCount(items.length, 'item');

  async function commitImport(): Promise<void> {
    setStatus('committing');
    // Lets the button render its new label before the commit validates every item.
    await yieldToEventLoop();
    const fieldSets = items.map((item) => item.fields);
    const result = await commitWithUndo(
      (wardrobe, context) => importItems(wardrobe, source, fieldSets, context),
      {
        message: `Imported ${itemCountText}`,
        undo: (wardrobe, batch) => deleteImport(wardrobe, batch.id),
      },
    );
    if (result.status !== 'committed') {
      setStatus('idle');
      return;
    }
    setClosetFilter(EMPTY_ITEM_FILTER);
    onImported();
    router.dismissTo('/');
  }

  return (
    <>
      {pendingFraction !== null && pendingFraction > 0 && (
        <ProgressBar label="Rows read" fraction={pendingFraction} />
      )}
      {hasOpenQuestion && (
        <AppText variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
          Answer the question under Items first.
        </AppText>
      )}
      <Button
        label={status === 'committing' ? `Importing ${itemCountText}…` : `Import ${itemCountText}`}
        isDisabled={
          status === 'committing' ||
          pendingFraction !== null ||
          hasOpenQuestion ||
          items.length === 0
        }
        onPress={previousBatch ? () => setStatus('confirming') : commitImport}
      />
      {status === 'confirming' && previousBatch && (
        <RepeatedImportSheet
          batch={previousBatch}
          onConfirm={commitImport}
          onClose={() => setStatus('idle')}
        />
      )}
    </>
  );
}
