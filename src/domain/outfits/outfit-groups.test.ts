import { buildOutfit } from '../../../tests/support/builders';
import { groupOutfitsByOccasion } from './outfit-groups';

describe('groupOutfitsByOccasion', () => {
  it('lists an outfit under each of its occasions, or under "No occasion"', () => {
    const tagged = buildOutfit({ occasions: ['evening', 'work'] });
    const untagged = buildOutfit();

    expect(groupOutfitsByOccasion([untagged, tagged])).toEqual([
      { id: 'work', title: 'Work', outfits: [tagged] },
      { id: 'evening', title: 'Evening', outfits: [tagged] },
      { id: 'none', title: 'No occasion', outfits: [untagged] },
    ]);
  });
});
