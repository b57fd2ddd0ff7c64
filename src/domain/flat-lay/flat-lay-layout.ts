import type { BoundingBox } from '../illustrations/illustration';
import { arrangeInBodyOrder } from './body-arrangement';
import type { BodySlot } from './body-slot';
import { fitGroup, type BoxGroup } from './box-groups';
import {
  createItemBox,
  getImageFrame,
  type FlatLayItem,
  type PhotoAspectRatios,
  type Size,
} from './item-box';

export interface FlatLayPlacement<Entry> {
  item: Entry;
  slot: BodySlot;
  /** The visible extent of the garment. */
  frame: BoundingBox;
  /** Where to draw the image. An illustration's margins extend past `frame`. */
  imageFrame: BoundingBox;
}

const PADDING_FRACTION = 0.07;

function insetFrame({ x, y, width, height }: BoundingBox): BoundingBox {
  const padding = Math.min(width, height) * PADDING_FRACTION;
  return {
    x: x + padding,
    y: y + padding,
    width: width - 2 * padding,
    height: height - 2 * padding,
  };
}

/** Gives each box an equal square cell, and centers an incomplete last row. */
function arrangeInGrid(boxes: BoxGroup, frame: BoundingBox): BoxGroup {
  const columnCount = Math.ceil(Math.sqrt(boxes.length));
  const rowCount = Math.ceil(boxes.length / columnCount);
  const cellSize = Math.min(frame.width / columnCount, frame.height / rowCount);

  return boxes.flatMap((box, index) => {
    const rowIndex = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, boxes.length - rowIndex * columnCount);
    const cell = {
      x: frame.x + frame.width / 2 + ((index % columnCount) - rowLength / 2) * cellSize,
      y: frame.y + frame.height / 2 + (rowIndex - rowCount / 2) * cellSize,
      width: cellSize,
      height: cellSize,
    };
    const contentFrame = insetFrame(cell);
    return box.isOpaque ? [{ ...box, ...contentFrame }] : fitGroup([box], contentFrame);
  });
}

/** Positions `items` inside a canvas of `size`. The result is in paint order, back to front. */
export function calculateFlatLayLayout<Entry extends FlatLayItem>(
  items: readonly Entry[],
  size: Size,
  aspectRatios: PhotoAspectRatios = {},
): FlatLayPlacement<Entry>[] {
  const contentFrame = insetFrame({ x: 0, y: 0, ...size });
  const boxes = items.map((item, index) => createItemBox(item, index, aspectRatios));
  const body = boxes.length > 1 ? arrangeInBodyOrder(boxes) : null;
  const positionedBoxes = body ? fitGroup(body, contentFrame) : arrangeInGrid(boxes, contentFrame);

  return positionedBoxes.flatMap(({ itemIndex, slot, x, y, width, height }) => {
    const item = items[itemIndex];
    const frame = { x, y, width, height };
    return item ? [{ item, slot, frame, imageFrame: getImageFrame(item, frame) }] : [];
  });
}
