import type { Wardrobe } from '../wardrobe/wardrobe';

export const ACHIEVEMENT_RULES = {
  itemCount: (wardrobe: Wardrobe): number => wardrobe.items.length,
};

export interface Achievement {
  id: string;
  title: string;
  ruleKey: keyof typeof ACHIEVEMENT_RULES;
  threshold: number;
  points: number;
}

export const ACHIEVEMENTS: readonly Achievement[] = [
  { id: 'first-item', title: 'First item', ruleKey: 'itemCount', threshold: 1, points: 0 },
];
