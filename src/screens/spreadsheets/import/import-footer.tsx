import { useState, type ReactNode } from 'react';

import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/controls/button';
import { ProgressBar } from '../../../components/progress-bar';
import type { PreviewItem } from '../../../domain/csv/conversion/convert-table';
import type { ImportBatch, ImportSource } from '../../../domain/csv/import-batch';
import { formatCount } from '../../../domain/text/format-count';
import { RepeatedImportSheet } from './repeated-import';
import { useImportCommit } from './use-import-commit';

interface ImportFooterProps {
  source: ImportSource;
  items: readonly PreviewItem[];
  /** An earlier import of the same rows. */
  previousBatch: ImportBatch | undefined;
  /** Not null while `items` is outdated. */
  pendingFraction: number | null;
  isFormatUnresolved: boolean;
  /** Called after the commit, before the Closet opens. */
  onImported: () => void;
}

export function ImportFooter({
  source,
  items,
  previousBatch,
  pendingFraction,
  isFormatUnresolved,
  onImported,
}: ImportFooterProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const { savedFraction, commitImport, cancelCommit } = useImportCommit(onImported);

  function startImport(): Promise<void> {
    setIsConfirming(false);
    return commitImport(
      source,
      items.map((item) => item.fields),
    );
  }

  if (savedFraction !== null) {
    return (
      <>
        <FooterCaption text={`Adding ${formatCount(items.length, 'item')} to your closet`} />
        <ProgressBar label="Items saved" fraction={savedFraction} />
        {/* The key keeps this button from inheriting the press lock of the pending Import button. */}
        <Button key="cancel" label="Cancel import" variant="secondary" onPress={cancelCommit} />
      </>
    );
  }

  return (
    <>
      {pendingFraction !== null && pendingFraction > 0 && (
        <ProgressBar label="Rows read" fraction={pendingFraction} />
      )}
      {isFormatUnresolved && <FooterCaption text="Answer the question above the items first" />}
      <Button
        label={`Import ${formatCount(items.length, 'item')}`}
        isDisabled={pendingFraction !== null || isFormatUnresolved || items.length === 0}
        onPress={previousBatch ? () => setIsConfirming(true) : startImport}
      />
      {isConfirming && previousBatch && (
        <RepeatedImportSheet
          batch={previousBatch}
          onConfirm={startImport}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function FooterCaption({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
      {text}
    </AppText>
  );
}
