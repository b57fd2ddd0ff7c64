import { createTemplates } from '../template-row';

// prettier-ignore
export const SLEEPWEAR_TEMPLATES = createTemplates('sleepwear', [
  // id, name, illustration, slot, warmth, formality, seasons, display color, synonyms, pattern
  ['pajamas', 'Pajamas', 'pajamas', 'none', 3, 1, 'allYear', 'lightBlue',
    ['pyjamas', 'pjs', 'pajama set', 'pyjama set', 'jammies', 'nightwear']],
  ['pajama-top', 'Pajama top', 'pajamaTop', 'none', 2, 1, 'allYear', 'pink',
    ['pyjama top', 'pajama shirt', 'pyjama shirt', 'pj top', 'sleep top']],
  ['pajama-pants', 'Pajama pants', 'pajamaPants', 'none', 2, 1, 'allYear', 'navy',
    ['pyjama bottoms', 'pajama bottoms', 'pyjama trousers', 'pj pants', 'sleep pants'], 'checked'],
  ['sleep-shorts', 'Sleep shorts', 'sleepShorts', 'none', 1, 1, 'warm', 'cream',
    ['pajama shorts', 'pyjama shorts', 'pj shorts', 'lounge shorts']],
  ['nightgown', 'Nightgown', 'nightgown', 'none', 1, 1, 'allYear', 'pink',
    ['nightdress', 'night dress', 'night gown', 'nightie', 'nightshirt', 'chemise', 'negligee']],
  ['robe', 'Robe', 'robe', 'none', 4, 1, 'allYear', 'white',
    ['bathrobe', 'bath robe', 'dressing gown', 'housecoat']],
  ['bra', 'Bra', 'bra', 'none', 1, 1, 'allYear', 'beige',
    ['bralette', 'brassiere', 't-shirt bra', 'lingerie']],
  ['briefs', 'Briefs', 'briefs', 'none', 1, 1, 'allYear', 'black',
    ['underwear', 'panties', 'knickers', 'underpants', 'undies', 'thong']],
  ['boxers', 'Boxers', 'boxers', 'none', 1, 1, 'allYear', 'blue',
    ['boxer shorts', 'boxer briefs']],
  ['undershirt', 'Undershirt', 'tankTop', 'none', 1, 1, 'allYear', 'white',
    ['under shirt', 'undervest']],
]);
