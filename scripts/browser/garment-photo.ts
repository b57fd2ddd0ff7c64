import sharp from 'sharp';

import { PALETTE, type ColorKey } from '../../src/domain/colors/palette';

const SHIRT_OUTLINE =
  'M230 170Q300 230 370 170L470 210L550 340L470 385L435 335L445 640H155L165 335L130 385L50 340L130 210Z';

/** Returns a portrait JPEG of a T-shirt in `colorKey`, as a file payload for `pickFiles`. */
export async function createGarmentPhoto(
  colorKey: ColorKey,
): Promise<{ name: string; mimeType: string; buffer: Buffer }> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
    <rect width="600" height="800" fill="#B9A58C"/>
    <path d="M100 0V800M300 0V800M500 0V800" stroke="#A8937A" stroke-width="4"/>
    <path d="${SHIRT_OUTLINE}" fill="${PALETTE[colorKey].hex}"/>
  </svg>`;
  const buffer = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  return { name: `${colorKey}.jpg`, mimeType: 'image/jpeg', buffer };
}
