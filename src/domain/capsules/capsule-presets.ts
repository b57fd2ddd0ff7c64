import { CATEGORIES } from '../items/category';
import type { CategoryTargets } from './capsule-fields';

export const CAPSULE_PRESETS = ['everyday', 'work', 'travel'] as const;
export type CapsulePreset = (typeof CAPSULE_PRESETS)[number];

export const CAPSULE_PRESET_LABELS: Record<CapsulePreset, string> = {
  everyday: 'Everyday',
  work: 'Work',
  travel: 'Travel',
};

const DEFAULT_DRESS_PERCENT = 10;

const TARGETS_WITH_DRESSES: Record<CapsulePreset, CategoryTargets> = {
  everyday: { tops: 35, bottoms: 20, dresses: 10, outerwear: 15, shoes: 15, bags: 5 },
  work: { tops: 30, bottoms: 20, dresses: 15, outerwear: 15, shoes: 10, bags: 5, accessories: 5 },
  travel: { tops: 35, bottoms: 20, dresses: 10, outerwear: 10, shoes: 15, accessories: 10 },
};

const TARGETS_WITHOUT_DRESSES: Record<CapsulePreset, CategoryTargets> = {
  everyday: { tops: 40, bottoms: 25, outerwear: 15, shoes: 15, bags: 5 },
  work: { tops: 35, bottoms: 25, outerwear: 20, shoes: 10, bags: 5, accessories: 5 },
  travel: { tops: 40, bottoms: 25, outerwear: 10, shoes: 15, accessories: 10 },
};

export function getPresetTargets(preset: CapsulePreset, hasDresses: boolean): CategoryTargets {
  return (hasDresses ? TARGETS_WITH_DRESSES : TARGETS_WITHOUT_DRESSES)[preset];
}

export function hasDressTarget(categoryTargets: CategoryTargets): boolean {
  return (categoryTargets.dresses ?? 0) > 0;
}

/** Returns the preset whose targets equal `categoryTargets`. */
export function findPreset(categoryTargets: CategoryTargets): CapsulePreset | undefined {
  return CAPSULE_PRESETS.find((preset) => {
    const presetTargets = getPresetTargets(preset, hasDressTarget(categoryTargets));
    return CATEGORIES.every(
      (category) => (presetTargets[category] ?? 0) === (categoryTargets[category] ?? 0),
    );
  });
}

/** A preset changes to its other variant. In custom targets, only `dresses` changes. */
export function setDressTarget(
  categoryTargets: CategoryTargets,
  hasDresses: boolean,
): CategoryTargets {
  const preset = findPreset(categoryTargets);
  return preset
    ? getPresetTargets(preset, hasDresses)
    : { ...categoryTargets, dresses: hasDresses ? DEFAULT_DRESS_PERCENT : 0 };
}
