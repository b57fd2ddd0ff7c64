import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/layout/banner';
import { ConfirmationSheet } from '../../../components/overlays/confirmation-sheet';
import type { ImportBatch } from '../../../domain/csv/import-batch';
import { formatDate } from '../../../domain/dates/format-date';
import { toLocalDate } from '../../../domain/dates/local-date';

function formatRepeatMessage(batch: ImportBatch): string {
  return `You already imported these rows on ${formatDate(toLocalDate(batch.createdAt))}.`;
}

export function RepeatedImportBanner({ batch }: { batch: ImportBatch }): ReactNode {
  return <Banner icon={Copy} tone="error" message={formatRepeatMessage(batch)} />;
}

export function ExistingNamesBanner(): ReactNode {
  return (
    <Banner
      icon={Copy}
      tone="error"
      message="Most of these names are already in your closet. An import adds new items; it doesn't update yours."
    />
  );
}

interface RepeatedImportSheetProps {
  batch: ImportBatch;
  onConfirm: () => unknown;
  onClose: () => void;
}

export function RepeatedImportSheet({
  batch,
  onConfirm,
  onClose,
}: RepeatedImportSheetProps): ReactNode {
  return (
    <ConfirmationSheet
      title="Import this file again?"
      message={`${formatRepeatMessage(batch)} Importing them again adds a second copy of each item.`}
      actions={[{ label: 'Import again', onPress: onConfirm }]}
      onClose={onClose}
    />
  );
}
