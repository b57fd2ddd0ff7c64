import { formatItemsCsv } from '../../domain/csv/export/item-export';
import { formatWearLogCsv } from '../../domain/csv/export/wear-log-export';
import { getServices, todayAtom, type AppStore } from '../../state/app-store';
import { showToast } from '../../state/toasts';
import { wardrobeAtom } from '../../state/wardrobe-atoms';

const CSV_EXPORTS = {
  items: { fileNamePrefix: 'wardrobe-items', formatContent: formatItemsCsv },
  wearLog: { fileNamePrefix: 'wardrobe-wear-log', formatContent: formatWearLogCsv },
};

export type ExportKind = keyof typeof CSV_EXPORTS;

/** Writes the CSV file to `destination`. It reports a failure in a toast and never rejects. */
export async function exportCsv(
  store: AppStore,
  kind: ExportKind,
  destination: 'directory' | 'shareSheet',
): Promise<void> {
  const { fileNamePrefix, formatContent } = CSV_EXPORTS[kind];
  const fileName = `${fileNamePrefix}-${store.get(todayAtom)}.csv`;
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
