import { calculateRemainingPercent } from './capsule-fields';
import { CAPSULE_PRESETS, findPreset, getPresetTargets, setDressTarget } from './capsule-presets';

const PRESET_VARIANTS = CAPSULE_PRESETS.flatMap((preset) => [
  [preset, true],
  [preset, false],
]);

describe.each(PRESET_VARIANTS)('preset %s with hasDresses %s', (preset, hasDresses) => {
  const categoryTargets = getPresetTargets(preset, hasDresses);

  it('sums to 100', () => {
    expect(calculateRemainingPercent(categoryTargets)).toBe(0);
  });

  it('is found by its targets', () => {
    expect(findPreset(categoryTargets)).toBe(preset);
  });
});

describe('setDressTarget', () => {
  it('changes a preset to its other variant', () => {
    expect(setDressTarget(getPresetTargets('everyday', true), false)).toEqual({
      tops: 40,
      bottoms: 25,
      outerwear: 15,
      shoes: 15,
      bags: 5,
    });
  });

  it('changes only dresses in custom targets', () => {
    expect(setDressTarget({ tops: 80, dresses: 20 }, false)).toEqual({ tops: 80, dresses: 0 });
  });
});
