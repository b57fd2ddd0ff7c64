import type { Page } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';

import { createBackupBytes } from '../../../dev/fixtures/backup-file';
import { createSampleWardrobe } from '../../../dev/fixtures/sample-wardrobe';
import type { Wardrobe } from '../../../src/domain/wardrobe/wardrobe';
import { createGarmentPhoto } from '../../browser/garment-photo';
import { PREVIEW_TODAY } from '../../browser/open-preview';
import {
  pickBackupFile,
  pickLibraryPhotos,
  pressButtons,
  pressTab,
  scrollToEnd,
  suspendFileReads,
} from '../../browser/page-actions';
import type { Scenario } from '../scenario';

const PHOTO_FILE_NAMES: Record<string, string> = {
  'item-breton-sweater': 'sweater.jpg',
  'item-wool-blazer': 'missing.jpg',
};

function createEarlierWardrobe(): Wardrobe {
  const wardrobe = createSampleWardrobe(PREVIEW_TODAY);
  return {
    ...wardrobe,
    items: wardrobe.items
      .filter((item, index) => item.favorite || item.id in PHOTO_FILE_NAMES || index % 9 !== 4)
      .map((item) => ({ ...item, photoFileName: PHOTO_FILE_NAMES[item.id] ?? null })),
    outfits: wardrobe.outfits.slice(3),
    wearEntries: wardrobe.wearEntries.slice(0, -17),
  };
}

async function createEarlierBackup(): Promise<Buffer> {
  const { buffer } = await createGarmentPhoto('navy');
  return createBackupBytes(createEarlierWardrobe(), { 'sweater.jpg': buffer });
}

async function pickEarlierBackup(page: Page): Promise<void> {
  await pickBackupFile(page, await createEarlierBackup());
}

function waitForHeading(page: Page, name: string): Promise<void> {
  return page.getByRole('heading', { name }).waitFor();
}

async function openReplaceSheet(page: Page): Promise<void> {
  await pickEarlierBackup(page);
  await pressButtons(page, 'Restore this backup');
}

async function replaceWardrobe(page: Page): Promise<void> {
  await openReplaceSheet(page);
  await pressButtons(page, 'Replace wardrobe');
}

/** `stubSource` is the JavaScript source of the `saveToDirectory` stub. */
async function saveWithStub(page: Page, stubSource: string): Promise<void> {
  await page.evaluate(`void (previewServices.fileTransfer.createExportFile = async () => ({
    appendBytes: async () => {},
    saveToDirectory: ${stubSource},
  }))`);
  await pressButtons(page, 'Back up now', 'Save to a folder');
}

async function openBackupScreen(page: Page): Promise<void> {
  await pressTab(page, 'More');
  await pressButtons(page, 'Backup');
}

function createScenario(name: string, steps?: Scenario['steps']): Scenario {
  return { name, path: name.startsWith('backup') ? '/backup' : '/restore', steps };
}

/** Runs `steps` on the Backup screen, after a restore. */
function createRestoredScenario(name: string, steps: (page: Page) => Promise<void>): Scenario {
  return {
    name,
    path: '/restore',
    async steps(page) {
      await replaceWardrobe(page);
      await pressButtons(page, 'Open my closet');
      await openBackupScreen(page);
      await waitForHeading(page, 'Your previous wardrobe');
      await steps(page);
    },
  };
}

export const scenarios: Scenario[] = [
  createScenario('backup-full'),
  { ...createScenario('backup-empty'), fixture: 'empty' },
  { ...createScenario('backup-never'), fixture: 'typical' },
  { ...createScenario('backup-large'), fixture: 'large' },
  {
    name: 'backup-unreviewed-photos',
    path: '/items/photo-batch',
    fixture: 'empty',
    steps: async (page: Page): Promise<void> => {
      await pickLibraryPhotos(page, 'navy', 'red', 'green');
      await pressButtons(page, 'T-shirt', 'Close');
      await openBackupScreen(page);
    },
  },
  { name: 'closet-backup-prompt', fixture: 'typical' },
  createScenario('backup-unsaved', async (page) => {
    await pressButtons(page, 'Back up now');
    await waitForHeading(page, 'Now choose');
  }),
  createScenario('backup-shared', (page) => pressButtons(page, 'Back up now', 'Share')),
  createScenario('backup-copying', (page) =>
    saveWithStub(page, '({ onProgress }) => new Promise(() => onProgress(0.62))'),
  ),
  createScenario('backup-save-failed', (page) =>
    saveWithStub(page, "() => Promise.reject(new Error('Read-only directory'))"),
  ),
  createScenario('backup-saved', (page) => pressButtons(page, 'Back up now', 'Save to a folder')),
  {
    ...createScenario('backup-failed', (page) => pressButtons(page, 'Back up now')),
    fault: 'failed-write',
  },
  createRestoredScenario('backup-progress', async (page) => {
    await suspendFileReads(page);
    await pressButtons(page, 'Back up now');
  }),
  createRestoredScenario('backup-missing-photo', async (page) => {
    await pressButtons(page, 'Back up now', 'Save to a folder');
  }),
  createRestoredScenario('backup-discard', async (page) => {
    await pressButtons(page, 'Back up now');
    await waitForHeading(page, 'Now choose');
    await pressButtons(page, 'Back');
  }),
  createRestoredScenario('backup-previous-wardrobe', scrollToEnd),
  createRestoredScenario('erase-previous-wardrobe', async (page) => {
    await pressButtons(page, 'Back', 'Settings', 'Erase all data');
    await page.getByRole('alert').scrollIntoViewIfNeeded();
  }),
  createRestoredScenario('backup-revert', async (page) => {
    await pressButtons(page, 'Bring it back');
  }),
  createScenario('restore-start'),
  createScenario('restore-opening', async (page) => {
    await page.evaluate(
      'void (previewServices.fileTransfer.pickFile = () => new Promise(() => {}))',
    );
    await pressButtons(page, 'Choose a backup file');
  }),
  createScenario('restore-checking', async (page) => {
    await suspendFileReads(page);
    await pickEarlierBackup(page);
  }),
  ...(['sample', null] as const).map((fixture) => ({
    ...createScenario(fixture ? 'restore-preview' : 'restore-new-phone', async (page) => {
      await pickEarlierBackup(page);
      await waitForHeading(page, 'Backup from');
    }),
    fixture,
  })),
  createScenario('restore-preview-end', async (page) => {
    await pickEarlierBackup(page);
    await waitForHeading(page, 'Backup from');
    await scrollToEnd(page);
  }),
  createScenario('restore-invalid-record', async (page) => {
    const invalidRow = { collection: 'items', id: 'invalid-item', json: '{}' };
    const wardrobe = createSampleWardrobe(PREVIEW_TODAY);
    await pickBackupFile(page, await createBackupBytes(wardrobe, {}, [invalidRow]));
    await waitForHeading(page, 'Backup from');
    await scrollToEnd(page);
  }),
  { ...createScenario('restore-large', pickEarlierBackup), fixture: 'large' },
  createScenario('restore-confirmation', openReplaceSheet),
  createRestoredScenario('restore-repeated', async (page) => {
    await page.getByRole('button', { name: /^Restore a backup/ }).click();
    await openReplaceSheet(page);
  }),
  { ...createScenario('restore-newer-schema', openReplaceSheet), fault: 'newer-schema' },
  { ...createScenario('restore-unreadable-database', openReplaceSheet), fault: 'load-failure' },
  createScenario('restore-progress', async (page) => {
    await openReplaceSheet(page);
    await suspendFileReads(page);
    await pressButtons(page, 'Replace wardrobe');
  }),
  createScenario('restore-done', async (page) => {
    await replaceWardrobe(page);
    await waitForHeading(page, 'Your wardrobe is back');
  }),
  { ...createScenario('restore-failed', replaceWardrobe), fault: 'failed-write' },
  createScenario('restore-truncated', async (page) =>
    pickBackupFile(page, (await createEarlierBackup()).subarray(0, 5000)),
  ),
  createScenario('restore-checksum-mismatch', async (page) => {
    const bytes = await createEarlierBackup();
    await pickBackupFile(page, bytes.fill(0, 1000, 1010));
  }),
  createScenario('restore-foreign-archive', (page) =>
    pickBackupFile(page, zipSync({ 'notes.txt': strToU8('Notes') })),
  ),
];
