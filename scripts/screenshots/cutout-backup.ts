import sharp from 'sharp';

import { createBackupBytes } from '../../dev/fixtures/backup-file';
import { createSampleWardrobe } from '../../dev/fixtures/sample-wardrobe';
import type { Item } from '../../src/domain/items/item';
import { getItemTraits } from '../../src/domain/templates/item-traits';
import { PREVIEW_TODAY } from '../browser/open-preview';
import { formatIllustration } from '../illustration-svg';

export type CutoutStatusesById = Record<string, Item['cutoutStatus']>;

const GARMENT_EDGE_PIXELS = 720;
const BACKGROUND_COLOR = '#9C8F80';
const STATUSES_WITH_CUTOUT = ['applied', 'declined', 'needsReview'];
/** Sorts the photographed items first in the Closet. */
const NEWEST_TIMESTAMP = `${PREVIEW_TODAY}T09:00:00.000Z`;

/** Draws the item's illustration as an opaque portrait photo, and as a trimmed cut-out. */
async function renderImages(item: Item): Promise<{ photo: Buffer; cutout: Buffer }> {
  const garment = { ...item, illustrationId: getItemTraits(item).illustrationId };
  const svg = Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${GARMENT_EDGE_PIXELS}" height="${GARMENT_EDGE_PIXELS}">
      ${formatIllustration(garment, GARMENT_EDGE_PIXELS, 'fabric')}</svg>`,
  );
  const background = BACKGROUND_COLOR;
  const photo = sharp(svg).flatten({ background }).extend({ top: 120, bottom: 120, background });
  return { photo: await photo.jpeg().toBuffer(), cutout: await sharp(svg).trim().png().toBuffer() };
}

/** Returns a backup of the sample wardrobe in which each item in `statuses` has a photo. */
export async function createCutoutBackup(statuses: CutoutStatusesById): Promise<Buffer> {
  const wardrobe = createSampleWardrobe(PREVIEW_TODAY);
  const files: Record<string, Buffer> = {};

  async function addImages(item: Item): Promise<Item> {
    const cutoutStatus = statuses[item.id];
    if (!cutoutStatus) return item;
    const { photo, cutout } = await renderImages(item);
    const photoFileName = `${item.id}.jpg`;
    const cutoutFileName = STATUSES_WITH_CUTOUT.includes(cutoutStatus) ? `${item.id}.png` : null;
    files[photoFileName] = photo;
    if (cutoutFileName !== null) files[cutoutFileName] = cutout;
    return { ...item, photoFileName, cutoutFileName, cutoutStatus, createdAt: NEWEST_TIMESTAMP };
  }

  const items = await Promise.all(wardrobe.items.map(addImages));
  return createBackupBytes({ ...wardrobe, items }, files);
}
