import type { ColorKey } from '../colors/palette';
import type { Season } from '../dates/season';
import type { IllustrationId } from '../illustrations/illustrations';
import type { Category } from '../items/category';
import type { FormalityLevel, Pattern, WarmthLevel } from '../items/item-attributes';

/**
 * The position of a garment in an outfit. A `midLayer` needs a top under it. `none` marks garments
 * that are not daywear, such as underwear, sleepwear and swimwear.
 */
export type OutfitSlot =
  'top' | 'midLayer' | 'bottom' | 'onePiece' | 'outerwear' | 'shoes' | 'bag' | 'accessory' | 'none';

export interface ItemTraits {
  readonly illustrationId: IllustrationId;
  readonly outfitSlot: OutfitSlot;
  readonly warmthLevel: WarmthLevel;
  readonly formalityLevel: FormalityLevel;
}

export interface Template extends ItemTraits {
  /** Stored in `Item.templateId`, so a released id must never change. */
  readonly id: string;
  readonly defaultName: string;
  /** `defaultName` inside a sentence: "jeans", "T-shirt", "Chelsea boots". */
  readonly inlineName: string;
  /** True when the name takes "these" instead of "this". */
  readonly isPlural: boolean;
  /** Lowercase US and UK terms. Each belongs to one template only. */
  readonly synonyms: readonly string[];
  readonly category: Category;
  /** Empty means all year. */
  readonly defaultSeasons: readonly Season[];
  readonly defaultPattern: Pattern;
  /** The color in which pickers draw the template. It is never assigned to an item. */
  readonly displayColor: ColorKey;
}
