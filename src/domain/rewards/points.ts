import type { Wardrobe } from '../wardrobe/wardrobe';

export const ACTION_POINTS = {
  addItem: 5,
  createOutfit: 10,
  finishCapsule: 10,
  completePackingList: 5,
  readGuide: 3,
} as const;

export function awardPoints(wardrobe: Wardrobe, pointCount: number): Wardrobe {
  const { settings } = wardrobe;
  return { ...wardrobe, settings: { ...settings, points: settings.points + pointCount } };
}
