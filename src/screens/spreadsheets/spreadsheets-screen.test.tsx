import { screen } from '@testing-library/react-native';

import { buildItem, buildWardrobe, buildWearEntry } from '../../../tests/support/builders';
import { renderApp } from '../../../tests/support/render-app';
import { pressButtons, pressControl } from '../../../tests/support/user-actions';

const CSV_CONTENT = 'Item,Color,Store,Wears\nCardigan,Mustard,Ardent,4\nLoafers,Brown,Juniper,lots';

function openSpreadsheets(collections) {
  return renderApp({ wardrobe: buildWardrobe(collections), initialUrl: '/spreadsheets' });
}

async function pickCsvFile(app, content) {
  app.services.fileTransfer.queueFile('closet.csv', content);
  await pressButtons('Import a spreadsheet');
}

async function openPreview(content = CSV_CONTENT) {
  const app = await openSpreadsheets();
  await pickCsvFile(app, content);
  return app;
}

async function pressImport(itemCountText) {
  await screen.findByRole('button', { name: `Import ${itemCountText}`, disabled: false });
  await pressButtons(`Import ${itemCountText}`);
}

async function completeImport(itemCountText = '2 items') {
  await pressImport(itemCountText);
  await screen.findByText(`Imported ${itemCountText}`);
}

async function readStoredValues(app, field) {
  return (await app.readWardrobe()).items.map((item) => item[field]);
}

describe('import', () => {
  it('stores the items', async () => {
    const app = await openPreview();
    await completeImport();
    expect(await readStoredValues(app, 'name')).toEqual(['Cardigan', 'Loafers']);
  });

  it('opens the Closet after the commit', async () => {
    const app = await openPreview();
    await completeImport();
    expect(app.getPathname()).toBe('/');
  });

  it('keeps no copy of the picked file in the cache', async () => {
    const app = await openPreview();
    await screen.findByText('2 items found');
    expect(app.services.fileTransfer.listCachedFileNames()).toEqual([]);
  });

  it('does not offer to import anyway when every row is skipped', async () => {
    await openPreview('Item,Status\nLoafers,Wishlist');
    await pressControl('tab', 'Warnings');
    expect(await screen.findByText('Every row was skipped.')).toBeOnTheScreen();
  });

  it('applies a changed column mapping', async () => {
    const app = await openPreview();
    await pressControl('tab', 'Columns');
    await pressButtons('Store: Notes');
    await pressControl('radio', 'Brand');
    await completeImport();
    expect(await readStoredValues(app, 'brand')).toEqual(['Ardent', 'Juniper']);
  });

  it('omits an excluded item', async () => {
    const app = await openPreview();
    await pressButtons('Cardigan', 'Leave this item out');
    await completeImport('1 item');
    expect(await readStoredValues(app, 'name')).toEqual(['Loafers']);
  });

  it('lists warnings by row', async () => {
    await openPreview();
    await pressButtons('Review warnings');
    expect(await screen.findByText('Row 3 · Loafers')).toBeOnTheScreen();
  });

  it('is disabled until an ambiguous date order is chosen', async () => {
    const app = await openPreview('Name,Purchased\nWrap dress,03/04/2025');
    expect(await screen.findByRole('button', { name: 'Import 1 item' })).toBeDisabled();
    await pressControl('radio', /^April 3, 2025/);
    await completeImport('1 item');
    expect(await readStoredValues(app, 'purchasedOn')).toEqual(['2025-04-03']);
  });

  it('does not repeat an unanswered date question as a warning', async () => {
    await openPreview('Name,Purchased\nWrap dress,03/04/2025');
    await screen.findByText('Which date is 03/04/2025?');
    expect(screen.queryByRole('button', { name: 'Review warnings' })).toBeNull();
  });

  it('keeps the preview after a failed write', async () => {
    const app = await openPreview();
    app.services.database.setWriteFailure(true);
    await pressImport('2 items');
    await screen.findByText("Couldn't save, try again");
    expect(await screen.findByRole('button', { name: 'Import 2 items' })).toBeEnabled();
  });

  it('stores nothing when a large import is cancelled', async () => {
    const app = await openPreview(`Name,Size\n${'Shirt,M\n'.repeat(1000)}`);
    await pressImport('1,000 items');
    await pressButtons('Cancel import');
    await screen.findByRole('button', { name: 'Import 1,000 items' });
    expect(await readStoredValues(app, 'name')).toEqual([]);
  });

  it('explains how to save a workbook as CSV', async () => {
    await openPreview('PK\u0003\u0004');
    expect(await screen.findByText(/"CSV UTF-8"/)).toBeOnTheScreen();
  });

  it('links a backup file to the restore screen', async () => {
    const app = await openSpreadsheets();
    app.services.fileTransfer.queueFile('wardrobe-backup-2027-01-03.zip', 'PK\u0003\u0004');
    await pressButtons('Import a spreadsheet', 'Restore a backup');
    expect(app.getPathname()).toBe('/restore');
  });

  it('links a preview without items to the columns', async () => {
    await openPreview('Name\nRed scarf');
    await pressControl('tab', 'Columns');
    await pressButtons('Name: Name');
    await pressControl('radio', "Don't import");
    await pressControl('tab', 'Items');
    await pressButtons('Show columns');
    expect(await screen.findByText('Where each column goes')).toBeOnTheScreen();
  });

  it('deletes the cached copy of a refused file', async () => {
    const app = await openPreview('');
    await screen.findByText('This file has no items');
    expect(app.services.fileTransfer.listCachedFileNames()).toEqual([]);
  });

  it('requests confirmation before importing the same rows twice', async () => {
    const app = await openPreview();
    await completeImport();
    await app.navigate('/spreadsheets');
    await pickCsvFile(app, CSV_CONTENT);
    await pressImport('2 items');
    expect(await screen.findByText('Import this file again?')).toBeOnTheScreen();
    expect(await readStoredValues(app, 'name')).toHaveLength(2);
  });

  it('warns when most names are already in the closet', async () => {
    const items = ['Cardigan', 'Loafers'].map((name) => buildItem({ name }));
    await pickCsvFile(await openSpreadsheets({ items }), CSV_CONTENT);
    expect(await screen.findByText(/already in your closet/)).toBeOnTheScreen();
  });

  it('is undone from its toast', async () => {
    const app = await openPreview();
    await completeImport();
    await pressButtons('Undo');
    await screen.findByText('Your closet is empty');
    expect(await readStoredValues(app, 'name')).toEqual([]);
  });

  it('is undone from the past imports after a restart', async () => {
    const app = await openPreview();
    await completeImport();
    await app.restart({ initialUrl: '/spreadsheets' });
    await pressButtons('Undo import of closet.csv', 'Remove 2 items');
    await screen.findByText('Removed 2 items');
    expect(await readStoredValues(app, 'name')).toEqual([]);
  });
});

describe('export', () => {
  const collections = {
    items: [buildItem({ id: 'shirt', name: 'Linen shirt' })],
    wearEntries: [buildWearEntry({ itemIds: ['shirt'] })],
  };

  it('saves the items to a directory', async () => {
    const app = await openSpreadsheets(collections);
    await pressButtons(/^Export items/, 'Save to a folder');
    await screen.findByText('Saved wardrobe-items-2027-01-22.csv');
    expect(Buffer.from(app.services.fileTransfer.savedFiles[0].bytes).toString()).toContain(
      'Linen shirt,Tops',
    );
  });

  it('shares the wear log', async () => {
    const app = await openSpreadsheets(collections);
    await pressButtons(/^Export wear log/, 'Share');
    expect(app.services.fileTransfer.sharedFiles).toMatchObject([
      { name: 'wardrobe-wear-log-2027-01-22.csv', mimeType: 'text/csv' },
    ]);
  });

  it('reports a failed write', async () => {
    const app = await openSpreadsheets(collections);
    app.services.fileTransfer.setWriteFailure(true);
    await pressButtons(/^Export items/, 'Share');
    expect(await screen.findByText("Couldn't export the file, try again")).toBeOnTheScreen();
  });
});
