import { VIEW_BOX_SIZE, type BoundingBox } from '../illustrations/illustration';
import { getBoundingBox } from '../illustrations/illustration-geometry';
import { ILLUSTRATIONS } from '../illustrations/illustrations';
import {
  getDisplayedFileName,
  hasOpaquePhoto,
  type ItemPhotoFields,
} from '../items/displayed-photo';
import type { Item } from '../items/item';
import { getItemTraits } from '../templates/item-traits';
import { getBodySlot, type BodySlot } from './body-slot';

export type FlatLayItem = ItemPhotoFields &
  Pick<Item, 'templateId' | 'category' | 'warmthLevel' | 'formalityLevel'>;

export interface Size {
  width: number;
  height: number;
}

/** The visible extent of one item. Long pants are about 180 layout units high. */
export interface ItemBox extends BoundingBox {
  itemIndex: number;
  slot: BodySlot;
  isOpaque: boolean;
}

/** Every drawing fills its view box; these factors restore the relative sizes of real garments. */
const ILLUSTRATION_SCALES: Record<BodySlot, number> = {
  top: 0.8,
  midLayer: 0.88,
  outerwear: 1,
  onePiece: 1.4,
  bottom: 1,
  shoes: 0.5,
  bag: 0.5,
  accessory: 0.34,
};

/** Bottoms drawn shorter than this are shorts or short skirts, which their drawings magnify. */
const LONG_BOTTOM_HEIGHT = 165;
const MIN_BOTTOM_SCALE = 0.72;

const CUTOUT_SIZES: Record<BodySlot, Size> = {
  top: { width: 136, height: 130 },
  midLayer: { width: 140, height: 145 },
  outerwear: { width: 145, height: 180 },
  onePiece: { width: 150, height: 255 },
  bottom: { width: 100, height: 180 },
  shoes: { width: 80, height: 76 },
  bag: { width: 76, height: 80 },
  accessory: { width: 56, height: 56 },
};

/** Records do not store a photo's dimensions, so tiles have the 3:4 ratio of a phone camera. */
const LARGE_TILE_SIZE: Size = { width: 114, height: 152 };
const SMALL_TILE_SIZE: Size = { width: 54, height: 72 };

function getDrawingBounds(item: FlatLayItem): BoundingBox {
  return getBoundingBox(ILLUSTRATIONS[getItemTraits(item).illustrationId]);
}

function getItemSize(item: FlatLayItem, slot: BodySlot): Size {
  if (hasOpaquePhoto(item)) {
    return slot === 'bag' || slot === 'accessory' ? SMALL_TILE_SIZE : LARGE_TILE_SIZE;
  }
  if (getDisplayedFileName(item) !== null) return CUTOUT_SIZES[slot];

  const { width, height } = getDrawingBounds(item);
  const isShortBottom = slot === 'bottom' && height < LONG_BOTTOM_HEIGHT;
  const scale = isShortBottom
    ? Math.max(MIN_BOTTOM_SCALE, height / LONG_BOTTOM_HEIGHT)
    : ILLUSTRATION_SCALES[slot];
  return { width: width * scale, height: height * scale };
}

export function createItemBox(item: FlatLayItem, itemIndex: number): ItemBox {
  const slot = getBodySlot(item);
  return {
    x: 0,
    y: 0,
    ...getItemSize(item, slot),
    itemIndex,
    slot,
    isOpaque: hasOpaquePhoto(item),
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
