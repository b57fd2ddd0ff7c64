import type { BodySlot } from './body-slot';
import {
  BOX_GAP,
  distributeGroups,
  getGroupHeight,
  joinGroups,
  stackGroups,
  translateGroup,
  type BoxGroup,
} from './box-groups';
import type { ItemBox } from './item-box';

/** From the innermost layer to the outermost. */
const TORSO_SLOTS: readonly BodySlot[] = ['onePiece', 'top', 'midLayer', 'outerwear'];
const GARMENT_SLOTS: readonly BodySlot[] = [...TORSO_SLOTS, 'bottom'];

const MAX_LAYER_COUNT = 3;
const MAX_ROW_LENGTH = 5;

const WAISTBAND_OVERLAP = 9;
const SLEEVE_OVERLAP = 10;
/** The fraction of its width by which a layer covers the layer behind it. */
const LAYER_OVERLAP_FRACTION = 0.55;
const ACCESSORY_GAP = 14;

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

/** Splits `boxes` after the last one that fits into a column of `height`. */
function splitByHeight(boxes: BoxGroup, height: number): [fitting: BoxGroup, remaining: BoxGroup] {
  let columnHeight = -BOX_GAP;
  let fittingCount = 0;
  for (const box of boxes) {
    columnHeight += BOX_GAP + box.height;
    if (columnHeight <= height) fittingCount += 1;
  }
  return [boxes.slice(0, fittingCount), boxes.slice(fittingCount)];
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
  const [, overflow] = splitByHeight(boxes, height - waistY);
  const offsetY = overflow.length === 0 ? waistY : 0;
  return translateGroup(createColumn([], boxes, [], height - offsetY), 0, offsetY);
}

function createOverflowRows(boxes: BoxGroup): BoxGroup[] {
  const rows: BoxGroup[] = [];
  for (let index = 0; index < boxes.length; index += MAX_ROW_LENGTH) {
    const rowBoxes = boxes.slice(index, index + MAX_ROW_LENGTH);
    const rowHeight = getGroupHeight(rowBoxes);
    const centeredBoxes = rowBoxes.map((box) => ({ ...box, y: (rowHeight - box.height) / 2 }));
    rows.push(createRow(centeredBoxes, () => ACCESSORY_GAP));
  }
  return rows;
}

/** Returns the one-piece, or the innermost top and the first bottom. */
function selectBodyBoxes(boxes: BoxGroup): BoxGroup {
  const torso = selectBoxes(boxes, TORSO_SLOTS).slice(0, 1);
  if (torso[0]?.slot === 'onePiece') return torso;
  return [...torso, ...selectBoxes(boxes, ['bottom']).slice(0, 1)];
}

/**
 * Arranges `boxes` as they are worn: the top meets the bottom, with layers and shoes to their left.
 * Bags and accessories fill the left column, then a right column, then rows below. Returns null
 * when `boxes` has no garment, or more garments than one person wears.
 */
export function arrangeInBodyOrder(boxes: BoxGroup): BoxGroup | null {
  const bodyBoxes = selectBodyBoxes(boxes);
  const layerBoxes = selectBoxes(boxes, GARMENT_SLOTS).filter((box) => !bodyBoxes.includes(box));
  if (bodyBoxes.length === 0 || layerBoxes.length > MAX_LAYER_COUNT) return null;

  const body = stackGroups(
    bodyBoxes.map((box) => [box]),
    bodyBoxes.every(canOverlap) ? -WAISTBAND_OVERLAP : BOX_GAP,
  );
  const layers = createRow(layerBoxes.reverse(), getLayerGap);
  const shoes = selectBoxes(boxes, ['shoes']).slice(0, 1);
  const accessories = selectBoxes(boxes, ['shoes', 'bag', 'accessory']).slice(shoes.length);

  const occupiedHeight = getGroupHeight(createColumn(layers, [], shoes, 0));
  const height = Math.max(getGroupHeight(body), occupiedHeight);
  const [leftBoxes, remainingBoxes] = splitByHeight(accessories, height - occupiedHeight - BOX_GAP);
  const [rightBoxes, overflowBoxes] = splitByHeight(remainingBoxes, height);

  const columns = [
    createColumn(layers, leftBoxes, shoes, height),
    body,
    createRightColumn(rightBoxes, body[1]?.y ?? 0, height),
  ].reduce((left, right) => joinGroups(left, right, getColumnGap));
  return stackGroups([columns, ...createOverflowRows(overflowBoxes)], ACCESSORY_GAP);
}
