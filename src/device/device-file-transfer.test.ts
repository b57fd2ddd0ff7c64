import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import {
  fillDiskDuringWrites,
  listFileNames,
  resetFileSystem,
  writeFile,
} from '../../tests/support/expo-mocks/file-system';
import { deviceFileTransfer } from './device-file-transfer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const userDirectory = new Directory(Paths.document, 'Downloads');

beforeEach(() => {
  resetFileSystem();
  userDirectory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(userDirectory);
});
afterEach(() => jest.restoreAllMocks());

function pickUserFile() {
  const result = writeFile(userDirectory, 'closet.csv', Uint8Array.of(1, 2, 3, 4, 5));
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result });
  return deviceFileTransfer.pickFile();
}

async function createExportFile(...chunks) {
  const exportFile = await deviceFileTransfer.createExportFile('backup.zip', 'application/zip');
  for (const chunk of chunks) await exportFile.appendBytes(chunk);
  return exportFile;
}

describe('pickFile', () => {
  it("returns the file's name and size", async () => {
    expect(await pickUserFile()).toMatchObject({
      status: 'picked',
      file: { name: 'closet.csv', byteCount: 5 },
    });
  });

  it('accepts every MIME type', async () => {
    await pickUserFile();
    expect(File.pickFileAsync).toHaveBeenCalledWith({ mimeTypes: '*/*' });
  });

  it('reads a range that extends past the end of the file', async () => {
    const { file } = await pickUserFile();
    expect([...(await file.readBytes(3, 10))]).toEqual([4, 5]);
  });

  it("moves iOS's temporary copy, and keeps Android's original", async () => {
    await pickUserFile();
    expect(listFileNames(userDirectory)).toEqual(
      Platform.select({ ios: [], android: ['closet.csv'] }),
    );
  });

  it('leaves no partial copy when the disk fills up', async () => {
    const methodName = Platform.select({ ios: 'move', android: 'copy' });
    jest.spyOn(File.prototype, methodName).mockImplementation(async (directory) => {
      writeFile(directory, 'closet.csv', Uint8Array.of(1));
      throw new Error('No space left on device');
    });
    await expect(pickUserFile()).rejects.toThrow('No space');
    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  it('returns cancelled when the picker is dismissed', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });
    expect(await deviceFileTransfer.pickFile()).toEqual({ status: 'cancelled' });
  });
});

describe('saveToDirectory', () => {
  it('copies a file that is larger than one chunk', async () => {
    const exportFile = await createExportFile(new Uint8Array(5_000_000).fill(7), Uint8Array.of(8));
    expect(await exportFile.saveToDirectory()).toBe('saved');
    const bytes = await new File(userDirectory, 'backup.zip').bytes();
    expect([bytes.length, bytes.at(0), bytes.at(-1)]).toEqual([5_000_001, 7, 8]);
  });

  it("numbers a name that is in use on iOS, and leaves that to Android's provider", async () => {
    writeFile(userDirectory, 'backup.zip', 'earlier');
    const createFile = jest
      .spyOn(userDirectory, 'createFile')
      .mockReturnValue(writeFile(userDirectory, 'new-document', ''));
    await (await createExportFile(Uint8Array.of(1))).saveToDirectory();
    const expectedName = Platform.select({ ios: 'backup_2.zip', android: 'backup.zip' });
    expect(createFile).toHaveBeenCalledWith(expectedName, 'application/zip');
  });

  it('reports the copied fraction after each chunk', async () => {
    const onProgress = jest.fn();
    await (await createExportFile(new Uint8Array(8 * 1024 * 1024))).saveToDirectory({ onProgress });
    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it('returns cancelled and leaves no partial file after an abort', async () => {
    const controller = new AbortController();
    const exportFile = await createExportFile(new Uint8Array(5_000_000));
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    expect(await exportFile.saveToDirectory(options)).toBe('cancelled');
    expect(listFileNames(userDirectory)).toEqual([]);
  });

  it('leaves no partial file when a write fails', async () => {
    const exportFile = await createExportFile(Uint8Array.of(1, 2));
    fillDiskDuringWrites();
    await expect(exportFile.saveToDirectory()).rejects.toThrow('No space');
    expect(listFileNames(userDirectory)).toEqual([]);
  });

  it('returns cancelled when the picker is dismissed', async () => {
    const code = Platform.select({
      ios: 'ERR_FILE_PICKING_CANCELLED',
      android: 'ERR_PICKER_CANCELLED',
    });
    Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(), { code }));
    expect(await (await createExportFile()).saveToDirectory()).toBe('cancelled');
  });

  it('rejects when the picker fails for another reason', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(new Error('No activity found'));
    await expect((await createExportFile()).saveToDirectory()).rejects.toThrow('No activity found');
  });
});

it('rejects appendBytes when the disk fills up during the write', async () => {
  const exportFile = await createExportFile();
  fillDiskDuringWrites();
  await expect(exportFile.appendBytes(Uint8Array.of(1, 2))).rejects.toThrow('No space');
});

it('rejects appendBytes after the cached file was evicted and created again', async () => {
  const exportFile = await createExportFile(Uint8Array.of(1, 2));
  const [exportDirectory] = new Directory(Paths.cache, 'transfers').list();
  new File(exportDirectory, 'backup.zip').create({ overwrite: true });
  await expect(exportFile.appendBytes(Uint8Array.of(3))).rejects.toThrow(
    'Expected 3 bytes in backup.zip, found 1',
  );
});

it('shares an export file with its name and MIME type', async () => {
  await (await createExportFile()).shareFile();
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/backup\.zip$/), {
    mimeType: 'application/zip',
  });
});

it('shares text as a message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await deviceFileTransfer.shareText('Socks × 5');
  expect(Share.share).toHaveBeenCalledWith({ message: 'Socks × 5' });
});

it('deletes picked and exported files from the cache, and nothing else', async () => {
  writeFile(Paths.cache, 'ExponentAsset-1.ttf', 'font');
  await pickUserFile();
  await createExportFile();
  await deviceFileTransfer.deleteCachedFiles();
  expect(listFileNames(Paths.cache)).toEqual(['ExponentAsset-1.ttf']);
});

it('deletes the copy of a picked file without touching an export file', async () => {
  const { file } = await pickUserFile();
  await createExportFile();
  await file.deleteCopy();
  expect(listFileNames(Paths.cache)).toEqual(['backup.zip']);
});
