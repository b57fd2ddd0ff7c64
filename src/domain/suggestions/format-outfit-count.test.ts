import { formatCombinationSummary } from './format-outfit-count';

describe('formatCombinationSummary', () => {
  it('joins outfitCount and its noun with a no-break space', () => {
    expect(formatCombinationSummary(13, 10)).toBe('13 pieces, 10\u00A0outfits');
  });

  it('appends a plus sign when outfitCount is MAX_COMBINATION_COUNT', () => {
    expect(formatCombinationSummary(100, 1000)).toContain('1,000+');
  });
});
