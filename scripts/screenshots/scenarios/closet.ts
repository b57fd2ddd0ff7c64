import type { Page } from '@playwright/test';

import {
  getButton,
  pickLibraryPhotos,
  pressButtons,
  scrollDown,
  scrollToEnd,
  suspendPhotoImports,
} from '../../browser/page-actions';
import type { Scenario } from '../scenario';

const DETAIL_PATH = '/items/item-trench-coat';
const EDIT_PATH = `${DETAIL_PATH}/edit`;
const PHOTO_PATH = `${DETAIL_PATH}/photo`;
const TEMPLATES_PATH = '/items/templates';
const NEW_ITEM = { path: '/items/new?templateId=shirt', fixture: 'empty' } as const;

async function selectFilters(page: Page): Promise<void> {
  await pressButtons(page, 'Filters');
  for (const name of ['Navy', 'Black', 'Winter']) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
}

async function pickItemPhoto(page: Page): Promise<void> {
  await pickLibraryPhotos(page, 'teal');
  await getButton(page, 'Rotate photo').waitFor();
}

async function addPhoto(page: Page): Promise<void> {
  await pressButtons(page, 'Add photo');
  await pickItemPhoto(page);
}

const gridScenarios: Scenario[] = [
  { name: 'closet-empty', fixture: 'empty' },
  { name: 'closet-full' },
  { name: 'closet-large', fixture: 'large' },
  { name: 'closet-long-text', fixture: 'long-text' },
  {
    name: 'closet-one-item',
    ...NEW_ITEM,
    steps: async (page) => {
      await addPhoto(page);
      await pressButtons(page, 'Save', 'Back');
    },
  },
  {
    name: 'closet-three-columns',
    steps: async (page) => {
      await pressButtons(page, 'Sort and view');
      await page.getByRole('radio', { name: '3 columns' }).click();
    },
  },
  { name: 'closet-add-menu', steps: (page) => pressButtons(page, 'Add items') },
  { name: 'closet-sort-sheet', steps: (page) => pressButtons(page, 'Sort and view') },
  { name: 'closet-filter-sheet', steps: selectFilters },
  {
    name: 'closet-filter-sheet-long-text',
    fixture: 'long-text',
    steps: async (page) => {
      await pressButtons(page, 'Filters');
      await scrollDown(page, 480);
    },
  },
  {
    name: 'closet-filtered',
    steps: async (page) => {
      await selectFilters(page);
      await page.getByRole('button', { name: /^Show \d+/ }).click();
    },
  },
  { name: 'closet-no-results', steps: (page) => page.getByRole('searchbox').fill('mini skirt') },
  {
    name: 'closet-all-archived',
    ...NEW_ITEM,
    steps: (page) => pressButtons(page, 'Save', 'Delete item', 'Archive instead'),
  },
];

const editorScenarios: Scenario[] = [
  { name: 'template-picker-full', path: TEMPLATES_PATH, fixture: 'empty' },
  {
    name: 'template-picker-search',
    path: TEMPLATES_PATH,
    fixture: 'empty',
    steps: (page) => page.getByRole('searchbox').fill('shorts'),
  },
  {
    name: 'template-picker-no-results',
    path: TEMPLATES_PATH,
    fixture: 'empty',
    steps: (page) => page.getByRole('searchbox').fill('spacesuit'),
  },
  { name: 'item-editor-new', ...NEW_ITEM },
  { name: 'item-editor-edit', path: EDIT_PATH },
  { name: 'item-editor-scrolled', path: EDIT_PATH, steps: (page) => scrollDown(page, 620) },
  {
    name: 'item-editor-more-details',
    path: EDIT_PATH,
    steps: (page) => pressButtons(page, 'More details'),
  },
  {
    name: 'item-editor-more-details-scrolled',
    path: EDIT_PATH,
    steps: async (page) => {
      await pressButtons(page, 'More details');
      await scrollToEnd(page);
    },
  },
  {
    name: 'item-editor-purchase-date',
    path: EDIT_PATH,
    steps: (page) => pressButtons(page, 'More details', 'Purchased on'),
  },
  { name: 'item-editor-long-text', path: EDIT_PATH, fixture: 'long-text' },
  {
    name: 'item-editor-more-details-long-text',
    path: EDIT_PATH,
    fixture: 'long-text',
    steps: (page) => pressButtons(page, 'More details'),
  },
  {
    name: 'item-editor-more-details-error',
    path: EDIT_PATH,
    steps: async (page) => {
      await pressButtons(page, 'More details');
      await page.getByRole('textbox', { name: 'Size' }).fill('Between medium and large');
      await page.getByRole('textbox', { name: 'Price' }).fill('1.2.3');
      await pressButtons(page, 'Save');
    },
  },
  { name: 'item-editor-suggestions', path: NEW_ITEM.path, steps: scrollToEnd },
  {
    name: 'item-editor-garment-type',
    path: EDIT_PATH,
    steps: (page) => pressButtons(page, 'Garment type'),
  },
  { name: 'item-editor-error', path: '/items/new', steps: (page) => pressButtons(page, 'Save') },
  {
    name: 'item-editor-photo-source',
    ...NEW_ITEM,
    steps: (page) => pressButtons(page, 'Add photo'),
  },
  { name: 'item-editor-not-found', path: '/items/deleted/edit', fixture: 'empty' },
  {
    name: 'item-editor-importing',
    ...NEW_ITEM,
    steps: async (page) => {
      await suspendPhotoImports(page);
      await pressButtons(page, 'Add photo');
      await pickLibraryPhotos(page, 'navy');
    },
  },
  { name: 'item-editor-photo', ...NEW_ITEM, steps: addPhoto },
  {
    name: 'item-editor-camera-denied',
    ...NEW_ITEM,
    fault: 'denied',
    steps: (page) => pressButtons(page, 'Add photo', 'Take photo'),
  },
  {
    name: 'item-editor-discard',
    ...NEW_ITEM,
    steps: async (page) => {
      await page.getByRole('checkbox', { name: 'Olive' }).click();
      await pressButtons(page, 'Close');
    },
  },
  {
    name: 'item-editor-failed-save',
    ...NEW_ITEM,
    fault: 'failed-write',
    steps: (page) => pressButtons(page, 'Save'),
  },
];

const detailScenarios: Scenario[] = [
  { name: 'item-detail-full', path: DETAIL_PATH },
  { name: 'item-detail-scrolled', path: DETAIL_PATH, steps: scrollToEnd },
  { name: 'item-detail-long-text', path: DETAIL_PATH, fixture: 'long-text' },
  {
    name: 'item-detail-fields-long-text',
    path: DETAIL_PATH,
    fixture: 'long-text',
    steps: (page) => page.getByRole('group', { name: /^Size/ }).scrollIntoViewIfNeeded(),
  },
  { name: 'item-detail-archived', path: '/items/item-mini-skirt' },
  {
    name: 'item-detail-photo',
    ...NEW_ITEM,
    steps: async (page) => {
      await addPhoto(page);
      await pressButtons(page, 'Save');
    },
  },
  {
    name: 'item-detail-availability',
    path: DETAIL_PATH,
    steps: (page) => pressButtons(page, 'Availability, Available'),
  },
  {
    name: 'item-detail-delete',
    path: DETAIL_PATH,
    steps: (page) => pressButtons(page, 'Delete item'),
  },
  {
    name: 'item-detail-delete-long-text',
    path: DETAIL_PATH,
    fixture: 'long-text',
    steps: (page) => pressButtons(page, 'Delete item'),
  },
  {
    name: 'item-detail-delete-unused',
    path: NEW_ITEM.path,
    steps: (page) => pressButtons(page, 'Save', 'Delete item'),
  },
  {
    name: 'item-detail-worn-today',
    path: DETAIL_PATH,
    steps: (page) => pressButtons(page, 'Mark worn today'),
  },
  { name: 'item-detail-not-found', path: '/items/deleted', fixture: 'empty' },
  { name: 'item-photo-not-found', path: '/items/deleted/photo', fixture: 'empty' },
  { name: 'item-photo-empty', path: PHOTO_PATH },
  { name: 'item-photo-full', path: PHOTO_PATH, steps: pickItemPhoto },
];

const pickerScenarios: Scenario[] = [
  {
    name: 'item-picker-search',
    path: '/outfits/new',
    steps: async (page) => {
      await page.getByRole('searchbox').fill('jeans');
      await page.getByRole('checkbox', { name: /^Wide-leg jeans/ }).click();
      await page.getByRole('searchbox').focus();
    },
  },
  {
    name: 'item-picker-no-results',
    path: '/outfits/new',
    steps: (page) => page.getByRole('searchbox').fill('spacesuit'),
  },
];

export const scenarios: Scenario[] = [
  ...gridScenarios,
  ...editorScenarios,
  ...detailScenarios,
  ...pickerScenarios,
];
