import { sumValues } from '../collections/sum-values';
import type { BoundingBox } from '../illustrations/illustration';
import type { ItemBox } from './item-box';

/** Boxes that move together, in paint order. The group's top left corner is the origin. */
export type BoxGroup = readonly ItemBox[];

/** The space between boxes that must not touch, in layout units. */
export const BOX_GAP = 8;

export function getGroupWidth(group: BoxGroup): number {
  return Math.max(0, ...group.map((box) => box.x + box.width));
}

export function getGroupHeight(group: BoxGroup): number {
  return Math.max(0, ...group.map((box) => box.y + box.height));
}

export function translateGroup(group: BoxGroup, offsetX: number, offsetY: number): BoxGroup {
  return group.map((box) => ({ ...box, x: box.x + offsetX, y: box.y + offsetY }));
}

/** Centers `groups` in a column. An empty group has no height but still has its `gap`. */
export function stackGroups(groups: readonly BoxGroup[], gap: number): BoxGroup {
  const width = Math.max(...groups.map(getGroupWidth));
  const column: ItemBox[] = [];
  let offsetY = 0;
  for (const group of groups) {
    column.push(...translateGroup(group, (width - getGroupWidth(group)) / 2, offsetY));
    offsetY += getGroupHeight(group) + gap;
  }
  return column;
}

/** Stacks `groups` with equal gaps so that they span `height`, or more when they do not fit. */
export function distributeGroups(groups: readonly BoxGroup[], height: number): BoxGroup {
  const contentHeight = sumValues(groups.map(getGroupHeight));
  const gap = (height - contentHeight) / (groups.length - 1);
  if (gap >= BOX_GAP) return stackGroups(groups, gap);

  const nonEmptyGroups = groups.filter((group) => group.length > 0);
  return stackGroups(nonEmptyGroups, BOX_GAP);
}

/**
 * Positions `right` as close to `left` as `getGap` allows for each pair of boxes at the same
 * height. A negative gap is an overlap.
 */
export function joinGroups(
  left: BoxGroup,
  right: BoxGroup,
  getGap: (leftBox: ItemBox, rightBox: ItemBox) => number,
): BoxGroup {
  let offsetX = 0;
  for (const leftBox of left) {
    for (const rightBox of right) {
      const isAtSameHeight =
        leftBox.y < rightBox.y + rightBox.height && rightBox.y < leftBox.y + leftBox.height;
      if (!isAtSameHeight) continue;
      const minX = leftBox.x + leftBox.width + getGap(leftBox, rightBox);
      offsetX = Math.max(offsetX, minX - rightBox.x);
    }
  }
  return [...left, ...translateGroup(right, offsetX, 0)];
}

/** Scales `group` uniformly to the largest size that `frame` contains, and centers it there. */
export function fitGroup(group: BoxGroup, frame: BoundingBox): BoxGroup {
  const width = getGroupWidth(group);
  const height = getGroupHeight(group);
  const scale = Math.min(frame.width / width, frame.height / height);
  return group.map((box) => ({
    ...box,
    x: frame.x + frame.width / 2 + (box.x - width / 2) * scale,
    y: frame.y + frame.height / 2 + (box.y - height / 2) * scale,
    width: box.width * scale,
    height: box.height * scale,
  }));
}
