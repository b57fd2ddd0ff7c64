import { formatItemsCsv } from '../../domain/csv/export/item-export';
import { formatWearLogCsv } from '../../domain/csv/export/wear-log-export';
import type { LocalDate } from '../../domain/dates/local-date';
import { getServices, todayAtom, type AppStore } from '../../state/app-store';
import { showToast } from '../../state/toasts';
import { wardrobeAtom } from '../../state/wardrobe-atoms';

const CSV_EXPORTS = {
  items: { fileNamePrefix: 'wardrobe-items', formatContent: formatItemsCsv },
  wearLog: { fileNamePrefix: 'wardrobe-wear-log', formatContent: formatWearLogCsv },
};

export type ExportKind = keyof typeof CSV_EXPORTS;
export type ExportDestination = 'directory' | 'shareSheet';

export function formatExportFileName(kind: ExportKind, today: LocalDate): string {
  return `${CSV_EXPORTS[kind].fileNamePrefix}-${today}.csv`;
}

/** Writes the CSV file to `destination`. It reports a failure in a toast and never rejects. */
export async function exportCsv(
  store: AppStore,
  kind: ExportKind,
  destination: ExportDestination,
): Promise<void> {
  const { formatContent } = CSV_EXPORTS[kind];
  const fileName = formatExportFileName(kind, store.get(todayAtom));
  try {
    const file = await getServices(store).fileTransfer.createExportFile(fileName, 'text/csv');
    await file.appendBytes(new TextEncoder().encode(formatContent(store.get(wardrobeAtom))));
    if (destination === 'shareSheet') {
      // The file stays in the cache: the receiving app can read it after `shareFile` resolves.
      await file.shareFile();
    } else if ((await file.saveToDirectory().finally(file.deleteFile)) === 'saved') {
      showToast(store, { message: `Saved ${fileName}` });
    }
  } catch {
    showToast(store, { message: "Couldn't export the file, try again", tone: 'error' });
  }
}
