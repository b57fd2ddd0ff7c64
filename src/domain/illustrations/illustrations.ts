import { BAGS } from './drawings/bags';
import { BOOTS } from './drawings/boots';
import { COATS } from './drawings/coats';
import { DRESSES } from './drawings/dresses';
import { HEELS } from './drawings/heels';
import { JACKETS } from './drawings/jackets';
import { KNITWEAR } from './drawings/knitwear';
import { LUGGAGE } from './drawings/luggage';
import { ONE_PIECES } from './drawings/one-pieces';
import { PANTS } from './drawings/pants';
import { SANDALS } from './drawings/sandals';
import { SHIRTS } from './drawings/shirts';
import { SHOES } from './drawings/shoes';
import { SHORTS } from './drawings/shorts';
import { SKIRTS } from './drawings/skirts';
import { SNEAKERS } from './drawings/sneakers';
import { TAILORING } from './drawings/tailoring';
import { TOPS } from './drawings/tops';
import type { Illustration } from './illustration';

const DRAWINGS = {
  ...TOPS,
  ...SHIRTS,
  ...KNITWEAR,
  ...PANTS,
  ...SHORTS,
  ...SKIRTS,
  ...DRESSES,
  ...ONE_PIECES,
  ...TAILORING,
  ...JACKETS,
  ...COATS,
  ...SHOES,
  ...BAGS,
  ...BOOTS,
  ...HEELS,
  ...LUGGAGE,
  ...SANDALS,
  ...SNEAKERS,
};

export type IllustrationId = keyof typeof DRAWINGS;

export const ILLUSTRATIONS: Record<IllustrationId, Illustration> = DRAWINGS;
