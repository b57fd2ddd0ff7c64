import { createTemplates } from '../template-row';

// prettier-ignore
export const BAG_TEMPLATES = createTemplates('bags', [
  // id, name, illustration, slot, warmth, formality, seasons, display color, synonyms, pattern
  ['tote-bag', 'Tote bag', 'tote', 'bag', 2, 3, 'allYear', 'tan',
    ['tote', 'shopper', 'canvas bag', 'carryall', 'shopping bag']],
  ['handbag', 'Handbag', 'handbag', 'bag', 2, 4, 'allYear', 'burgundy',
    ['bag', 'purse', 'hand bag', 'top-handle bag', 'pocketbook']],
  ['shoulder-bag', 'Shoulder bag', 'shoulderBag', 'bag', 2, 3, 'allYear', 'brown',
    ['hobo bag', 'baguette bag', 'crescent bag']],
  ['crossbody-bag', 'Crossbody bag', 'crossbodyBag', 'bag', 2, 3, 'allYear', 'black',
    ['crossbody', 'cross-body bag', 'saddle bag', 'camera bag', 'phone bag']],
  ['bucket-bag', 'Bucket bag', 'bucketBag', 'bag', 2, 3, 'allYear', 'green',
    ['drawstring bag', 'pouch bag']],
  ['clutch', 'Clutch', 'clutch', 'bag', 2, 5, 'allYear', 'gold',
    ['clutch bag', 'evening bag', 'wristlet', 'minaudiere']],
  ['straw-bag', 'Straw bag', 'strawBag', 'bag', 1, 2, 'warm', 'beige',
    ['basket bag', 'beach bag', 'raffia bag', 'wicker bag']],
  ['backpack', 'Backpack', 'backpack', 'bag', 2, 2, 'allYear', 'olive',
    ['rucksack', 'back pack', 'knapsack', 'daypack', 'book bag', 'school bag']],
  ['briefcase', 'Briefcase', 'briefcase', 'bag', 2, 4, 'allYear', 'brown',
    ['laptop bag', 'work bag', 'attache case', 'portfolio']],
  ['messenger-bag', 'Messenger bag', 'messengerBag', 'bag', 2, 3, 'allYear', 'tan',
    ['messenger', 'satchel', 'courier bag']],
  ['belt-bag', 'Belt bag', 'beltBag', 'bag', 2, 1, 'allYear', 'purple',
    ['fanny pack', 'bum bag', 'bumbag', 'waist bag', 'hip pack', 'sling bag']],
  ['duffel-bag', 'Duffel bag', 'duffelBag', 'bag', 2, 1, 'allYear', 'navy',
    ['duffel', 'duffle bag', 'holdall', 'weekender', 'gym bag', 'overnight bag', 'travel bag']],
  ['suitcase', 'Suitcase', 'suitcase', 'none', 2, 2, 'allYear', 'teal',
    ['luggage', 'carry-on', 'cabin bag', 'trolley case']],
  ['wallet', 'Wallet', 'wallet', 'none', 2, 3, 'allYear', 'brown',
    ['billfold', 'card holder', 'cardholder', 'coin purse']],
]);
