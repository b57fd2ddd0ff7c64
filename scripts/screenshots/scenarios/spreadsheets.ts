import type { Page } from '@playwright/test';

import { reloadPreview } from '../../browser/open-preview';
import {
  pickFiles,
  pressButtons,
  pressTab,
  scrollToEnd,
  suspendFileReads,
  waitUntilIdle,
} from '../../browser/page-actions';
import type { Scenario } from '../scenario';

const CLOSET_CSV = `My closet,,,,,,,
Item,Type,Colour,Brand,Price,Bought,Wears,Store
Breton top,Tops,Cream and navy,Marlowe,$45,3/14/2024,31,Online
Mac,Trench coat,Stone,Northfield,$220,10/2/2023,18,Outlet
Mom jeans,Bottoms,Light wash,Ardent,$68,5/20/2024,54,Thrifted
Tea dress,Dresses,Forest green,Juniper,gift,6/1/2025,6,
Chelsea boots,Footwear,Chocolate,Ardent,$160,11/24/2022,88,Online
Fisherman jumper,Knitwear,Mustard,Marlowe,$95,12/3/2024,22,Market
Leather tote,Accessories,Cognac,,$130,8/15/2021,lots,Market
Pleated skirt,Bottoms,Wine,Juniper,$55,9/9/2025,4,Online
Oxford shirt,Tops,Pale blue,Northfield,$60,2/17/2023,40,Outlet
Wool blazer,Outerwear,Navy,Northfield,$180,1/28/2024,15,Outlet
Trainers,Footwear,White,Ardent,$85,4/6/2025,70,Online
Flannel,Tops,Red,Marlowe,$12,10/19/2024,12,Thrifted
Total,,,,"$1,110",,360,`;

const AMBIGUOUS_DATES_CSV = `Name,Color,Purchased
Wrap dress,Teal,03/04/2025
Loafers,Burgundy,11/02/2024
Cardigan,Oatmeal,05/06/2024`;

const LONG_TEXT_CSV = `Name,Color,Where I found it and what I was thinking when I did
"Hand-embroidered midnight blue velvet evening coat with the mother-of-pearl buttons",Midnight,"${'A tiny shop behind the cathedral. '.repeat(20)}"`;

async function pickCsvFile(page: Page, content: string, name = 'My closet.csv'): Promise<void> {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(content) };
  await pickFiles(page.getByRole('button', { name: 'Import a spreadsheet' }), file);
}

async function openSegment(page: Page, content: string, segment: string): Promise<void> {
  await pickCsvFile(page, content);
  await pressTab(page, segment);
}

async function excludeItem(page: Page): Promise<void> {
  await pickCsvFile(page, CLOSET_CSV);
  await pressButtons(page, 'Mom jeans', 'Leave this item out');
}

async function importClosetCsv(page: Page): Promise<void> {
  await pickCsvFile(page, CLOSET_CSV);
  await page.getByRole('button', { name: 'Import 12 items' }).click();
  await page.getByText('Imported 12 items').waitFor();
}

function pickLongTextFile(page: Page): Promise<void> {
  return pickCsvFile(page, LONG_TEXT_CSV, 'Everything in the spare room wardrobe (final copy).csv');
}

async function importLongTextFile(page: Page): Promise<void> {
  await pickLongTextFile(page);
  await pressButtons(page, 'Import 1 item');
}

async function openPastImports(page: Page, importFile = importClosetCsv): Promise<void> {
  await importFile(page);
  await page.waitForURL('/');
  // The reload removes the toast of the import.
  await reloadPreview(page);
  await pressTab(page, 'More');
  await pressButtons(page, 'Spreadsheets');
  await waitUntilIdle(page);
}

type Steps = NonNullable<Scenario['steps']>;

function createScenario(name: string, steps: Steps): Scenario {
  return { name, path: '/spreadsheets', persist: true, steps };
}

export const scenarios: Scenario[] = [
  { name: 'spreadsheets-full', path: '/spreadsheets' },
  { name: 'spreadsheets-empty', path: '/spreadsheets', fixture: 'empty' },
  createScenario('spreadsheets-export', (page) =>
    page.getByRole('button', { name: 'Export items' }).click(),
  ),
  createScenario('spreadsheets-past-imports', async (page) => {
    await openPastImports(page);
    await scrollToEnd(page);
  }),
  createScenario('spreadsheets-undo-import', async (page) => {
    await openPastImports(page);
    await scrollToEnd(page);
    await page.getByRole('button', { name: 'Undo import of My closet.csv' }).click();
  }),
  createScenario('spreadsheets-long-text', async (page) => {
    await openPastImports(page, importLongTextFile);
    await scrollToEnd(page);
  }),
  {
    ...createScenario('spreadsheets-export-failed', (page) =>
      pressButtons(page, 'Export wear log', 'Share'),
    ),
    fault: 'failed-write',
  },
  { name: 'import-no-file', path: '/spreadsheets/import' },
  createScenario('import-reading', async (page) => {
    await suspendFileReads(page);
    await pickCsvFile(page, CLOSET_CSV);
  }),
  createScenario('import-saving', async (page) => {
    await pickCsvFile(page, `Name,Color\n${'Linen shirt,White\n'.repeat(1200)}`);
    // Leaves the fourth statement pending, which keeps the progress on screen.
    await page.evaluate(`previewServices.database.getConnection().then((connection) => {
      let statementCount = 0;
      connection.runStatement = () => new Promise((resolve) => ++statementCount < 4 && resolve());
    })`);
    await pressButtons(page, 'Import 1,200 items');
  }),
  createScenario('import-items', (page) => openSegment(page, CLOSET_CSV, 'Items')),
  createScenario('import-item-details', async (page) => {
    await pickCsvFile(page, CLOSET_CSV);
    await page.getByRole('button', { name: 'Tea dress' }).click();
  }),
  createScenario('import-item-excluded', excludeItem),
  createScenario('import-discard', async (page) => {
    await excludeItem(page);
    await pressButtons(page, 'Close');
  }),
  createScenario('import-columns', (page) => openSegment(page, CLOSET_CSV, 'Columns')),
  createScenario('import-column-field', async (page) => {
    await openSegment(page, CLOSET_CSV, 'Columns');
    await page.getByRole('button', { name: 'Colour: Colors' }).click();
  }),
  createScenario('import-warnings', (page) => openSegment(page, CLOSET_CSV, 'Warnings')),
  createScenario('import-no-warnings', (page) => openSegment(page, 'Name\nRed scarf', 'Warnings')),
  createScenario('import-date-question', (page) => openSegment(page, AMBIGUOUS_DATES_CSV, 'Items')),
  createScenario('import-price-question', (page) =>
    openSegment(page, 'Name;Price\nCamel coat;1.250\nBlack boots;300', 'Items'),
  ),
  createScenario('import-repeated', async (page) => {
    await openPastImports(page);
    await pickCsvFile(page, CLOSET_CSV);
    await page.getByRole('button', { name: 'Import 12 items' }).click();
  }),
  createScenario('import-existing-names', (page) =>
    pickCsvFile(page, 'Name,Color\nWool blazer,Navy\nTrench coat,Beige\nSilk scarf,Teal'),
  ),
  createScenario('import-long-text', async (page) => {
    await pickLongTextFile(page);
    await page.getByRole('button', { name: 'Hand-embroidered' }).click();
  }),
  createScenario('import-columns-long-text', async (page) => {
    await pickLongTextFile(page);
    await pressTab(page, 'Columns');
  }),
  createScenario('import-column-field-long-text', async (page) => {
    await pickLongTextFile(page);
    await pressTab(page, 'Columns');
    await page.getByRole('button', { name: 'Where I found it' }).click();
  }),
  createScenario('import-warnings-long-text', async (page) => {
    await pickLongTextFile(page);
    await pressTab(page, 'Warnings');
  }),
  createScenario('import-no-items', async (page) => {
    await openSegment(page, 'Name\nRed scarf', 'Columns');
    await pressButtons(page, 'Name: Name');
    await page.getByRole('radio', { name: "Don't import" }).click();
    await pressTab(page, 'Items');
  }),
  createScenario('import-workbook', async (page) => {
    await pickCsvFile(page, 'PK\u0003\u0004', 'My closet.xlsx');
    await page.getByRole('button', { name: 'Choose another file' }).waitFor();
  }),
  createScenario('import-backup-file', (page) =>
    pickCsvFile(page, 'PK\u0003\u0004', 'wardrobe-backup-2027-01-03.zip'),
  ),
  { ...createScenario('import-done', importClosetCsv), fixture: 'empty' },
];
