import { OCCASION_LABELS, OCCASIONS, type Occasion, type Outfit } from './outfit';

export interface OutfitGroup {
  id: Occasion | 'none';
  title: string;
  outfits: readonly Outfit[];
}

/** Lists an outfit under each of its occasions, or under "No occasion". Empty groups are omitted. */
export function groupOutfitsByOccasion(outfits: readonly Outfit[]): OutfitGroup[] {
  const groups: OutfitGroup[] = OCCASIONS.map((occasion) => ({
    id: occasion,
    title: OCCASION_LABELS[occasion],
    outfits: outfits.filter((outfit) => outfit.occasions.includes(occasion)),
  }));
  groups.push({
    id: 'none',
    title: 'No occasion',
    outfits: outfits.filter((outfit) => outfit.occasions.length === 0),
  });
  return groups.filter((group) => group.outfits.length > 0);
}
