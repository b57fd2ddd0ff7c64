import { CAPSULE_REVIEW_GUIDE } from './content/capsules/capsule-review';
import { FIRST_CAPSULE_GUIDE } from './content/capsules/first-capsule';
import { OUTFIT_MATH_GUIDE } from './content/capsules/outfit-math';
import { TEN_BY_TEN_GUIDE } from './content/capsules/ten-by-ten';
import { WORK_CAPSULE_GUIDE } from './content/capsules/work-capsule';
import { DENIM_CARE_GUIDE } from './content/care/denim-care';
import { IRONING_GUIDE } from './content/care/ironing';
import { KNITWEAR_CARE_GUIDE } from './content/care/knitwear-care';
import { LEATHER_SHOES_GUIDE } from './content/care/leather-shoes';
import { SEWING_BUTTONS_GUIDE } from './content/care/sewing-buttons';
import { COLOR_WHEEL_GUIDE } from './content/colors/color-wheel';
import { MIXING_PATTERNS_GUIDE } from './content/colors/mixing-patterns';
import { NEUTRALS_GUIDE } from './content/colors/neutrals';
import { THREE_COLORS_GUIDE } from './content/colors/three-colors';
import { TONAL_DRESSING_GUIDE } from './content/colors/tonal-dressing';
import { CARE_LABELS_GUIDE } from './content/laundry/care-labels';
import { DRYING_GUIDE } from './content/laundry/drying';
import { STAINS_GUIDE } from './content/laundry/stains';
import { WASH_FREQUENCY_GUIDE } from './content/laundry/wash-frequency';
import { WASH_TEMPERATURES_GUIDE } from './content/laundry/wash-temperatures';
import { BEACH_PACKING_GUIDE } from './content/packing/beach-trip';
import { BUSINESS_PACKING_GUIDE } from './content/packing/business-trip';
import { CARRY_ON_WEEK_GUIDE } from './content/packing/carry-on-week';
import { MOUNTAIN_PACKING_GUIDE } from './content/packing/mountain-trip';
import { ROLL_OR_FOLD_GUIDE } from './content/packing/roll-or-fold';
import { BETWEEN_SEASONS_GUIDE } from './content/seasons/between-seasons';
import { COLD_LAYERS_GUIDE } from './content/seasons/cold-layers';
import { HOT_WEATHER_GUIDE } from './content/seasons/hot-weather';
import { PACKING_AWAY_GUIDE } from './content/seasons/packing-away';
import { SEASONAL_SWAP_GUIDE } from './content/seasons/seasonal-swap';
import { ACCESSORY_STORAGE_GUIDE } from './content/storage/accessory-storage';
import { DRAWER_FOLDING_GUIDE } from './content/storage/drawer-folding';
import { HANG_OR_FOLD_GUIDE } from './content/storage/hang-or-fold';
import { MOTHS_GUIDE } from './content/storage/moths';
import { SMALL_CLOSETS_GUIDE } from './content/storage/small-closets';
import { CHECKING_FIT_GUIDE } from './content/style/checking-fit';
import { DRESS_CODES_GUIDE } from './content/style/dress-codes';
import { OUTFIT_FORMULAS_GUIDE } from './content/style/outfit-formulas';
import { PROPORTIONS_GUIDE } from './content/style/proportions';
import { UNWORN_CLOTHES_GUIDE } from './content/style/unworn-clothes';
import type { GuideContent } from './guide';
import type { GuideId } from './guide-topics';

export const GUIDE_CONTENTS: Record<GuideId, GuideContent> = {
  'first-capsule': FIRST_CAPSULE_GUIDE,
  'outfit-math': OUTFIT_MATH_GUIDE,
  'work-capsule': WORK_CAPSULE_GUIDE,
  'ten-by-ten': TEN_BY_TEN_GUIDE,
  'capsule-review': CAPSULE_REVIEW_GUIDE,
  neutrals: NEUTRALS_GUIDE,
  'color-wheel': COLOR_WHEEL_GUIDE,
  'three-colors': THREE_COLORS_GUIDE,
  'tonal-dressing': TONAL_DRESSING_GUIDE,
  'mixing-patterns': MIXING_PATTERNS_GUIDE,
  'checking-fit': CHECKING_FIT_GUIDE,
  proportions: PROPORTIONS_GUIDE,
  'outfit-formulas': OUTFIT_FORMULAS_GUIDE,
  'dress-codes': DRESS_CODES_GUIDE,
  'unworn-clothes': UNWORN_CLOTHES_GUIDE,
  'knitwear-care': KNITWEAR_CARE_GUIDE,
  'leather-shoes': LEATHER_SHOES_GUIDE,
  'sewing-buttons': SEWING_BUTTONS_GUIDE,
  ironing: IRONING_GUIDE,
  'denim-care': DENIM_CARE_GUIDE,
  'care-labels': CARE_LABELS_GUIDE,
  'wash-temperatures': WASH_TEMPERATURES_GUIDE,
  stains: STAINS_GUIDE,
  'wash-frequency': WASH_FREQUENCY_GUIDE,
  drying: DRYING_GUIDE,
  'hang-or-fold': HANG_OR_FOLD_GUIDE,
  'drawer-folding': DRAWER_FOLDING_GUIDE,
  moths: MOTHS_GUIDE,
  'small-closets': SMALL_CLOSETS_GUIDE,
  'accessory-storage': ACCESSORY_STORAGE_GUIDE,
  'seasonal-swap': SEASONAL_SWAP_GUIDE,
  'packing-away': PACKING_AWAY_GUIDE,
  'cold-layers': COLD_LAYERS_GUIDE,
  'hot-weather': HOT_WEATHER_GUIDE,
  'between-seasons': BETWEEN_SEASONS_GUIDE,
  'carry-on-week': CARRY_ON_WEEK_GUIDE,
  'roll-or-fold': ROLL_OR_FOLD_GUIDE,
  'business-trip': BUSINESS_PACKING_GUIDE,
  'beach-trip': BEACH_PACKING_GUIDE,
  'mountain-trip': MOUNTAIN_PACKING_GUIDE,
};
