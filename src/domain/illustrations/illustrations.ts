import { BAGS } from './drawings/bags';
import { COATS } from './drawings/coats';
import { DRESSES } from './drawings/dresses';
import { JACKETS } from './drawings/jackets';
import { KNITWEAR } from './drawings/knitwear';
import { ONE_PIECES } from './drawings/one-pieces';
import { PANTS } from './drawings/pants';
import { SHIRTS } from './drawings/shirts';
import { SHOES } from './drawings/shoes';
import { SKIRTS } from './drawings/skirts';
import { TOPS } from './drawings/tops';
import type { Illustration } from './illustration';

const DRAWINGS = {
  ...TOPS,
  ...SHIRTS,
  ...KNITWEAR,
  ...PANTS,
  ...SKIRTS,
  ...DRESSES,
  ...ONE_PIECES,
  ...JACKETS,
  ...COATS,
  ...SHOES,
  ...BAGS,
};

export type IllustrationId = keyof typeof DRAWINGS;

export const ILLUSTRATIONS: Record<IllustrationId, Illustration> = DRAWINGS;
