import { atom } from 'jotai';

import { readTable, type TableResult } from '../../domain/csv/table/read-table';
import { MAX_FILE_BYTE_COUNT } from '../../domain/csv/table/refusals';
import type { PickedFile } from '../../services/file-transfer';
import { yieldToEventLoop } from '../../services/yield-to-event-loop';
import { getServices, type AppStore } from '../../state/app-store';
import { showToast } from '../../state/toasts';

/** The file that the import screen shows. `pickId` differs for each pick, also of the same file. */
export const pickedFileAtom = atom<{ pickId: string; file: PickedFile } | null>(null);

/** Opens the file picker. Resolves true after storing the picked file in `pickedFileAtom`. */
export async function pickSpreadsheet(store: AppStore): Promise<boolean> {
  const { fileTransfer, idGenerator } = getServices(store);
  try {
    const result = await fileTransfer.pickFile();
    if (result.status === 'cancelled') return false;
    store.set(pickedFileAtom, { pickId: idGenerator.generateId(), file: result.file });
    return true;
  } catch {
    showToast(store, { message: "Couldn't open that file, try again", tone: 'error' });
    return false;
  }
}

async function readFileTable(file: PickedFile): Promise<TableResult> {
  if (file.byteCount > MAX_FILE_BYTE_COUNT) return { status: 'refused', cause: 'fileTooLarge' };
  const bytes = await file.readBytes(0, file.byteCount).catch(() => null);
  if (bytes === null) return { status: 'refused', cause: 'unreadable' };
  await yieldToEventLoop();
  return readTable(bytes);
}

/** Also deletes the cached copy of `file`, which can be of any size. */
export async function readPickedFile(file: PickedFile): Promise<TableResult> {
  const result = await readFileTable(file);
  await file.deleteCopy().catch(() => undefined);
  return result;
}
