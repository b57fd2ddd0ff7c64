import { splitIntoChunks } from '../collections/split-into-chunks';
import type { BodySlot } from './body-slot';
import {
  BOX_GAP,
  distributeGroups,
  getGroupHeight,
  getGroupWidth,
  joinGroups,
  stackGroups,
  translateGroup,
  type BoxGroup,
} from './box-groups';
import type { ItemBox, Size } from './item-box';

/** From the innermost layer to the outermost. */
const TORSO_SLOTS: readonly BodySlot[] = ['onePiece', 'top', 'midLayer', 'outerwear'];
const GARMENT_SLOTS: readonly BodySlot[] = [...TORSO_SLOTS, 'bottom'];

const MAX_LAYER_COUNT = 3;
const MAX_ROW_LENGTH = 6;

const SLEEVE_OVERLAP = 10;
/** The fraction of its width by which a layer covers the layer behind it. */
const LAYER_OVERLAP_FRACTION = 0.55;
const ACCESSORY_GAP = 14;
/** How much wider than the layers the row under them can be. */
const BOTTOM_ROW_EXTRA_WIDTH = 32;
/** A column can grow to this height beside a shorter body. */
const MIN_COLUMN_CAPACITY = 220;

function selectBoxes(boxes: BoxGroup, slots: readonly BodySlot[]): ItemBox[] {
  return slots.flatMap((slot) => boxes.filter((box) => box.slot === slot));
}

function canOverlap(box: ItemBox): boolean {
  return !box.isOpaque && GARMENT_SLOTS.includes(box.slot);
}

function getColumnGap(left: ItemBox, right: ItemBox): number {
  if (left.isOpaque || right.isOpaque) return BOX_GAP;
  if (!canOverlap(left) || !canOverlap(right)) return ACCESSORY_GAP;
  return right.slot === 'bottom' ? 0 : -SLEEVE_OVERLAP;
}

function getLayerGap(left: ItemBox, right: ItemBox): number {
  if (left.isOpaque || right.isOpaque) return BOX_GAP;
  return -Math.min(left.width, right.width) * LAYER_OVERLAP_FRACTION;
}

function createRow(boxes: BoxGroup, getGap: typeof getLayerGap): BoxGroup {
  return boxes.reduce<BoxGroup>((row, box) => joinGroups(row, [box], getGap), []);
}

/** Splits `boxes` after the last one that fits into a row or column of `maxLength`. */
function splitAtLength(
  boxes: BoxGroup,
  dimension: keyof Size,
  maxLength: number,
): [fitting: BoxGroup, remaining: BoxGroup] {
  let length = -BOX_GAP;
  let fittingCount = 0;
  for (const box of boxes) {
    length += BOX_GAP + box[dimension];
    if (length <= maxLength) fittingCount += 1;
  }
  return [boxes.slice(0, fittingCount), boxes.slice(fittingCount)];
}

/** Positions `boxes` side by side on one baseline. */
function createBaselineRow(boxes: BoxGroup): BoxGroup {
  const rowHeight = getGroupHeight(boxes);
  return createRow(
    boxes.map((box) => ({ ...box, y: rowHeight - box.height })),
    getColumnGap,
  );
}

/** Spreads `boxes` from the bottom upward, between `header` and `footer`. */
function createColumn(
  header: BoxGroup,
  boxes: BoxGroup,
  footer: BoxGroup,
  height: number,
): BoxGroup {
  return distributeGroups([header, ...boxes.map((box) => [box]).reverse(), footer], height);
}

/** Uses the space beside the legs when all of `boxes` fit there, else the full `height`. */
function createRightColumn(boxes: BoxGroup, waistY: number, height: number): BoxGroup {
  const [, overflow] = splitAtLength(boxes, 'height', height - waistY);
  const offsetY = overflow.length === 0 ? waistY : 0;
  return translateGroup(createColumn([], boxes, [], height - offsetY), 0, offsetY);
}

function createOverflowRows(boxes: BoxGroup): BoxGroup[] {
  return splitIntoChunks(boxes, MAX_ROW_LENGTH).map(createBaselineRow);
}

/** Returns the one-piece, or the innermost top and the first bottom. */
function selectBodyBoxes(boxes: BoxGroup): BoxGroup {
  const torso = selectBoxes(boxes, TORSO_SLOTS).slice(0, 1);
  if (torso[0]?.slot === 'onePiece') return torso;
  return [...torso, ...selectBoxes(boxes, ['bottom']).slice(0, 1)];
}

/** Puts `layers` at the top and the shoes at the bottom, with as many `smallBoxes` as fit. */
function createLeftColumn(
  layers: BoxGroup,
  smallBoxes: BoxGroup,
  bodyHeight: number,
): [column: BoxGroup, remaining: BoxGroup] {
  const maxBottomRowWidth = layers.length > 0 ? getGroupWidth(layers) + BOTTOM_ROW_EXTRA_WIDTH : 0;
  const [fittingBoxes] = splitAtLength(smallBoxes, 'width', maxBottomRowWidth);
  const bottomRowLength = Math.max(fittingBoxes.length, smallBoxes[0]?.slot === 'shoes' ? 1 : 0);
  const bottomRow = createBaselineRow(smallBoxes.slice(0, bottomRowLength).reverse());

  const capacity = Math.max(bodyHeight, MIN_COLUMN_CAPACITY);
  const freeHeight = capacity - getGroupHeight(createColumn(layers, [], bottomRow, 0)) - BOX_GAP;
  const [middleBoxes, remainingBoxes] = splitAtLength(
    smallBoxes.slice(bottomRowLength),
    'height',
    freeHeight,
  );
  return [createColumn(layers, middleBoxes, bottomRow, bodyHeight), remainingBoxes];
}

function arrangeColumns(body: BoxGroup, layers: BoxGroup, smallBoxes: BoxGroup): BoxGroup {
  const [leftColumn, remainingBoxes] = createLeftColumn(layers, smallBoxes, getGroupHeight(body));
  const height = Math.max(getGroupHeight(body), getGroupHeight(leftColumn));
  // Several layers already make the arrangement wide, so it grows upward instead.
  const rightCapacity = layers.length > 1 ? 0 : height;
  const [rightBoxes, overflowBoxes] = splitAtLength(remainingBoxes, 'height', rightCapacity);

  const columns = [leftColumn, body, createRightColumn(rightBoxes, body[1]?.y ?? 0, height)].reduce(
    (left, right) => joinGroups(left, right, getColumnGap),
  );
  return stackGroups([...createOverflowRows(overflowBoxes), columns], ACCESSORY_GAP);
}

function getLongestEdge(group: BoxGroup): number {
  return Math.max(getGroupWidth(group), getGroupHeight(group));
}

/**
 * Arranges `boxes` as they are worn: the top meets the bottom, with layers and shoes to their left.
 * Bags and accessories fill the left column, then a right column, then rows above. Returns null
 * when `boxes` has no garment, or more garments than one person wears.
 */
export function arrangeInBodyOrder(boxes: BoxGroup): BoxGroup | null {
  const bodyBoxes = selectBodyBoxes(boxes);
  const layerBoxes = selectBoxes(boxes, GARMENT_SLOTS)
    .filter((box) => !bodyBoxes.includes(box))
    .reverse();
  const [upperBox] = bodyBoxes;
  if (!upperBox || layerBoxes.length > MAX_LAYER_COUNT) return null;

  const body = stackGroups(
    bodyBoxes.map((box) => [box]),
    bodyBoxes.every(canOverlap) ? -upperBox.tuckedHeight : BOX_GAP,
  );
  const smallBoxes = selectBoxes(boxes, ['shoes', 'bag', 'accessory']);
  const wideArrangement = arrangeColumns(body, createRow(layerBoxes, getLayerGap), smallBoxes);
  if (layerBoxes.every(canOverlap)) return wideArrangement;

  // A row of layers that cannot overlap is wide, so a column of them can give a larger scale.
  const layerColumn = stackGroups(
    layerBoxes.map((box) => [box]),
    BOX_GAP,
  );
  const tallArrangement = arrangeColumns(body, layerColumn, smallBoxes);
  return getLongestEdge(tallArrangement) < getLongestEdge(wideArrangement)
    ? tallArrangement
    : wideArrangement;
}
