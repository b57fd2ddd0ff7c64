import type { Page } from '@playwright/test';

import type { ColorKey } from '../../../src/domain/colors/palette';
import { createGarmentPhoto } from '../../browser/garment-photo';
import {
  getButton,
  pickFiles,
  pickLibraryPhotos,
  pressButtons,
  suspendPhotoImports,
} from '../../browser/page-actions';
import { addFirstItem } from '../add-first-item';
import type { Scenario } from '../scenario';

const QUICK_ADD = { path: '/items/quick-add', fixture: 'empty' } as const;
// On a supported device, cut-outs would replace the photos during a capture.
const BATCH = {
  path: '/items/photo-batch',
  fixture: 'empty',
  fault: 'unsupported-device',
} as const;
const ADD_PHOTOS_PATH = '/items/add-photos';
const UNREADABLE_PHOTO = {
  name: 'corrupt.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not an image'),
};

async function addEntries(page: Page): Promise<void> {
  const colorsByTemplateName = {
    Shirt: ['Light blue'],
    Jeans: ['Black', 'Blue'],
    'T-shirt': ['Black', 'Black', 'Black', 'White', 'Olive'],
  };
  for (const [name, colors] of Object.entries(colorsByTemplateName)) {
    await page.getByRole('radio', { name, exact: true }).click();
    await pressButtons(page, ...colors);
  }
}

async function searchTemplates(page: Page, query: string): Promise<void> {
  await pressButtons(page, 'Search garments');
  await page.getByRole('searchbox').fill(query);
}

/** Returns steps that pick one photo in each of `colorKeys`, then press `buttonNames`. */
function createPhotoSteps(colorKeys: ColorKey[], ...buttonNames: string[]): Scenario['steps'] {
  return async (page) => {
    await pickLibraryPhotos(page, ...colorKeys);
    await page.getByRole('button', { name: /^(Other color|Undo)$/ }).waitFor();
    await pressButtons(page, ...buttonNames);
  };
}

async function startPendingImport(page: Page): Promise<void> {
  await suspendPhotoImports(page);
  await pickLibraryPhotos(page, 'navy');
}

/** Starts in Quick add, and opens Add photos for a closet of one item. */
async function openAddPhotos(page: Page): Promise<void> {
  await addFirstItem(page);
  await pressButtons(page, 'Add items', 'Add photos');
}

const PHOTO_COLOR_KEYS: ColorKey[] = ['olive', 'navy', 'red', 'white', 'teal'];

export const scenarios: Scenario[] = [
  { name: 'quick-add-empty', ...QUICK_ADD },
  { name: 'quick-add-full', ...QUICK_ADD, steps: addEntries },
  { name: 'quick-add-owned-colors', path: QUICK_ADD.path },
  { name: 'quick-add-search', ...QUICK_ADD, steps: (page) => searchTemplates(page, 'boots') },
  { name: 'quick-add-no-results', ...QUICK_ADD, steps: (page) => searchTemplates(page, 'zzz') },
  {
    name: 'quick-add-discard',
    ...QUICK_ADD,
    steps: (page) => pressButtons(page, 'Navy', 'Red', 'Close'),
  },
  {
    name: 'quick-add-failed-save',
    ...QUICK_ADD,
    fault: 'failed-write',
    steps: (page) => pressButtons(page, 'Navy', 'Add 1 item'),
  },
  { name: 'photo-batch-empty', ...BATCH },
  {
    name: 'photo-batch-denied',
    ...BATCH,
    fault: 'denied',
    steps: (page) => pressButtons(page, 'Take photos'),
  },
  {
    name: 'photo-batch-importing',
    ...BATCH,
    steps: startPendingImport,
  },
  { name: 'photo-batch-first', ...BATCH, steps: createPhotoSteps(PHOTO_COLOR_KEYS) },
  { name: 'photo-batch-unlock', ...BATCH, steps: createPhotoSteps(PHOTO_COLOR_KEYS, 'T-shirt') },
  {
    name: 'photo-batch-candidates',
    path: BATCH.path,
    steps: createPhotoSteps(PHOTO_COLOR_KEYS, 'T-shirt'),
  },
  {
    name: 'photo-batch-long-text',
    path: BATCH.path,
    fixture: 'long-text',
    steps: async (page: Page): Promise<void> => {
      await pickLibraryPhotos(page, 'navy', 'olive');
      await page.getByRole('button', { name: /^Attach to Navy peacoat/ }).click();
    },
  },
  {
    name: 'photo-batch-skipped-no-match',
    ...QUICK_ADD,
    steps: async (page: Page): Promise<void> => {
      await addFirstItem(page);
      await pressButtons(page, 'Add items');
      const photos = await Promise.all([createGarmentPhoto('teal'), createGarmentPhoto('red')]);
      await pickFiles(getButton(page, 'Photos from library'), photos);
      await pressButtons(page, 'Skip');
      await getButton(page, 'Attach to a closet item').waitFor();
    },
  },
  {
    name: 'photo-batch-attach-sheet',
    path: BATCH.path,
    steps: createPhotoSteps(['olive'], 'See all items without a photo'),
  },
  {
    name: 'photo-batch-color-sheet',
    ...BATCH,
    steps: createPhotoSteps(PHOTO_COLOR_KEYS, 'Other color'),
  },
  {
    name: 'photo-batch-search',
    ...BATCH,
    steps: createPhotoSteps(PHOTO_COLOR_KEYS, 'Search garments'),
  },
  { name: 'photo-batch-menu', ...BATCH, steps: createPhotoSteps(PHOTO_COLOR_KEYS, 'More options') },
  {
    name: 'photo-batch-discard',
    ...BATCH,
    steps: createPhotoSteps(PHOTO_COLOR_KEYS, 'More options', 'Discard 5 remaining photos'),
  },
  {
    name: 'photo-batch-unreadable',
    ...BATCH,
    steps: async (page: Page): Promise<void> => {
      await pickFiles(getButton(page, 'Choose from library'), [
        UNREADABLE_PHOTO,
        await createGarmentPhoto('lightBlue'),
      ]);
      await page.getByRole('button', { name: 'Other color' }).waitFor();
    },
  },
  {
    name: 'photo-batch-summary',
    ...BATCH,
    steps: createPhotoSteps(PHOTO_COLOR_KEYS, ...PHOTO_COLOR_KEYS.map(() => 'T-shirt')),
  },
  { name: 'photo-batch-all-skipped', ...BATCH, steps: createPhotoSteps(['navy'], 'Skip') },
  {
    name: 'photo-batch-failed-import',
    ...BATCH,
    fault: 'failed-write',
    steps: (page) => pickLibraryPhotos(page, 'navy'),
  },
  {
    name: 'closet-unreviewed-photos',
    ...BATCH,
    steps: createPhotoSteps(PHOTO_COLOR_KEYS, 'T-shirt', 'Dismiss achievement', 'Close'),
  },
  { name: 'add-photos-full', path: ADD_PHOTOS_PATH },
  { name: 'add-photos-long-text', path: ADD_PHOTOS_PATH, fixture: 'long-text' },
  {
    name: 'add-photos-saving',
    path: ADD_PHOTOS_PATH,
    steps: startPendingImport,
  },
  { name: 'add-photos-saved', path: ADD_PHOTOS_PATH, steps: createPhotoSteps(['navy']) },
  {
    name: 'add-photos-picker',
    path: ADD_PHOTOS_PATH,
    steps: (page) => pressButtons(page, 'Choose an item'),
  },
  {
    name: 'add-photos-all-skipped',
    ...QUICK_ADD,
    steps: async (page: Page): Promise<void> => {
      await openAddPhotos(page);
      await pressButtons(page, 'Skip');
    },
  },
  {
    name: 'add-photos-summary',
    ...QUICK_ADD,
    steps: async (page: Page): Promise<void> => {
      await openAddPhotos(page);
      await pickLibraryPhotos(page, 'navy');
      await getButton(page, 'Done').waitFor();
    },
  },
  { name: 'add-photos-empty', path: ADD_PHOTOS_PATH, fixture: 'empty' },
  {
    name: 'item-editor-detected-colors',
    path: '/items/new?templateId=t-shirt',
    fixture: 'empty',
    steps: async (page: Page): Promise<void> => {
      await pressButtons(page, 'Add photo');
      await pickLibraryPhotos(page, 'navy');
      await page.getByRole('radio', { name: 'Navy' }).waitFor();
    },
  },
];
