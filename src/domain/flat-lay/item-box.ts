import { VIEW_BOX_SIZE, type BoundingBox } from '../illustrations/illustration';
import { getBoundingBox } from '../illustrations/illustration-geometry';
import { ILLUSTRATIONS } from '../illustrations/illustrations';
import {
  getDisplayedFileName,
  hasOpaquePhoto,
  type ItemPhotoFields,
} from '../items/displayed-photo';
import type { Item } from '../items/item';
import { clampNumber } from '../numbers/clamp-number';
import { getItemTraits } from '../templates/item-traits';
import { getBodySlot, type BodySlot } from './body-slot';

export type FlatLayItem = ItemPhotoFields &
  Pick<Item, 'templateId' | 'category' | 'warmthLevel' | 'formalityLevel'>;

/** Width divided by height, by file name. */
export type PhotoAspectRatios = Readonly<Record<string, number>>;

export interface Size {
  width: number;
  height: number;
}

/** The visible extent of one item. Long pants are about 180 layout units high. */
export interface ItemBox extends BoundingBox {
  itemIndex: number;
  slot: BodySlot;
  isOpaque: boolean;
  /** The height of the hem that a waistband covers. */
  tuckedHeight: number;
}

/** Every drawing fills its view box; these factors restore the relative sizes of real garments. */
const ILLUSTRATION_SCALES: Record<BodySlot, number> = {
  top: 0.8,
  midLayer: 0.88,
  outerwear: 1.04,
  onePiece: 1.36,
  bottom: 1,
  shoes: 0.5,
  bag: 0.5,
  accessory: 0.37,
};

/** Bottoms drawn shorter than this are shorts or short skirts, which their drawings magnify. */
const LONG_BOTTOM_HEIGHT = 165;
const MIN_BOTTOM_SCALE = 0.72;

const TUCKED_HEIGHT = 9;
const BODYSUIT_TUCKED_HEIGHT = 48;

/** The box of a cut-out. Its width also limits an illustration. */
const SLOT_SIZES: Record<BodySlot, Size> = {
  top: { width: 136, height: 130 },
  midLayer: { width: 140, height: 145 },
  outerwear: { width: 145, height: 180 },
  onePiece: { width: 170, height: 255 },
  bottom: { width: 100, height: 180 },
  shoes: { width: 80, height: 76 },
  bag: { width: 68, height: 80 },
  accessory: { width: 58, height: 58 },
};

/** A tile has the 3:4 ratio of a phone camera, unless its photo is known to be wider. */
export const DEFAULT_TILE_ASPECT_RATIO = 3 / 4;
const MAX_TILE_ASPECT_RATIO = 3 / 2;
const DEFAULT_TILE_HEIGHT = 152;
const TILE_HEIGHTS: Partial<Record<BodySlot, number>> = { onePiece: 256, bag: 96, accessory: 64 };

function getDrawingBounds(item: FlatLayItem): BoundingBox {
  return getBoundingBox(ILLUSTRATIONS[getItemTraits(item).illustrationId]);
}

function getIllustrationSize(item: FlatLayItem, slot: BodySlot): Size {
  const { width, height } = getDrawingBounds(item);
  const maxScale =
    slot === 'bottom'
      ? Math.max(MIN_BOTTOM_SCALE, height / LONG_BOTTOM_HEIGHT)
      : SLOT_SIZES[slot].width / width;
  const scale = Math.min(ILLUSTRATION_SCALES[slot], maxScale);
  return { width: width * scale, height: height * scale };
}

/** Every `aspectRatio` gives a tile of the same area. */
function getTileSize(slot: BodySlot, aspectRatio: number): Size {
  const area = (TILE_HEIGHTS[slot] ?? DEFAULT_TILE_HEIGHT) ** 2 * DEFAULT_TILE_ASPECT_RATIO;
  const width = Math.sqrt(
    area * clampNumber(aspectRatio, DEFAULT_TILE_ASPECT_RATIO, MAX_TILE_ASPECT_RATIO),
  );
  return { width, height: area / width };
}

function getItemSize(item: FlatLayItem, slot: BodySlot, aspectRatios: PhotoAspectRatios): Size {
  const fileName = getDisplayedFileName(item);
  if (fileName === null) return getIllustrationSize(item, slot);
  if (hasOpaquePhoto(item)) {
    return getTileSize(slot, aspectRatios[fileName] ?? DEFAULT_TILE_ASPECT_RATIO);
  }
  if (slot !== 'bottom') return SLOT_SIZES[slot];

  // Bottoms range from shorts to wide skirts, so the template's drawing estimates the cut-out.
  const { width, height } = getIllustrationSize(item, slot);
  return { width: Math.max(width, SLOT_SIZES.bottom.width), height };
}

export function createItemBox(
  item: FlatLayItem,
  itemIndex: number,
  aspectRatios: PhotoAspectRatios,
): ItemBox {
  const slot = getBodySlot(item);
  const tuckedHeight = item.templateId === 'bodysuit' ? BODYSUIT_TUCKED_HEIGHT : TUCKED_HEIGHT;
  return {
    x: 0,
    y: 0,
    ...getItemSize(item, slot, aspectRatios),
    itemIndex,
    slot,
    isOpaque: hasOpaquePhoto(item),
    tuckedHeight,
  };
}

/** Returns where to draw the image of `item` so that the garment itself fills `frame`. */
export function getImageFrame(item: FlatLayItem, frame: BoundingBox): BoundingBox {
  if (getDisplayedFileName(item) !== null) return frame;

  const bounds = getDrawingBounds(item);
  const scale = frame.width / bounds.width;
  const size = VIEW_BOX_SIZE * scale;
  return {
    x: frame.x - bounds.x * scale,
    y: frame.y - bounds.y * scale,
    width: size,
    height: size,
  };
}
