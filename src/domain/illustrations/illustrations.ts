import { ACCESSORIES } from './drawings/accessories';
import { ACTIVEWEAR } from './drawings/activewear';
import { BAGS } from './drawings/bags';
import { BOOTS } from './drawings/boots';
import { COATS } from './drawings/coats';
import { DRESSES } from './drawings/dresses';
import { HATS } from './drawings/hats';
import { HEELS } from './drawings/heels';
import { JACKETS } from './drawings/jackets';
import { JEWELRY } from './drawings/jewelry';
import { KNITWEAR } from './drawings/knitwear';
import { LUGGAGE } from './drawings/luggage';
import { NECKWEAR } from './drawings/neckwear';
import { ONE_PIECES } from './drawings/one-pieces';
import { PANTS } from './drawings/pants';
import { SANDALS } from './drawings/sandals';
import { SHIRTS } from './drawings/shirts';
import { SHOES } from './drawings/shoes';
import { SHORTS } from './drawings/shorts';
import { SKIRTS } from './drawings/skirts';
import { SLEEPWEAR } from './drawings/sleepwear';
import { SNEAKERS } from './drawings/sneakers';
import { SWIMWEAR } from './drawings/swimwear';
import { TAILORING } from './drawings/tailoring';
import { TALL_BOOTS } from './drawings/tall-boots';
import { TOPS } from './drawings/tops';
import { UNDERWEAR } from './drawings/underwear';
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
  ...ACCESSORIES,
  ...ACTIVEWEAR,
  ...HATS,
  ...JEWELRY,
  ...NECKWEAR,
  ...SLEEPWEAR,
  ...SWIMWEAR,
  ...UNDERWEAR,
  ...TALL_BOOTS,
};

export type IllustrationId = keyof typeof DRAWINGS;

export const ILLUSTRATIONS: Record<IllustrationId, Illustration> = DRAWINGS;
