import { createTemplates } from '../template-row';

// prettier-ignore
export const SWIMWEAR_TEMPLATES = createTemplates('swimwear', [
  // id, name, illustration, slot, warmth, formality, seasons, display color, synonyms, pattern
  ['swimsuit', 'Swimsuit', 'swimsuit', 'none', 1, 1, 'summer', 'red',
    ['one-piece swimsuit', 'swim suit', 'bathing suit', 'swimming costume', 'maillot', 'bathers',
      'swimming']],
  ['bikini', 'Bikini', 'bikini', 'none', 1, 1, 'summer', 'teal',
    ['two-piece swimsuit', 'bikini set', 'tankini']],
  ['bikini-top', 'Bikini top', 'bikiniTop', 'none', 1, 1, 'summer', 'orange',
    ['swim top', 'triangle top']],
  ['bikini-bottoms', 'Bikini bottoms', 'bikiniBottom', 'none', 1, 1, 'summer', 'orange',
    ['swim bottoms', 'bikini briefs', 'swim briefs']],
  ['swim-trunks', 'Swim trunks', 'swimTrunks', 'none', 1, 1, 'summer', 'blue',
    ['trunks', 'swim shorts', 'swimming trunks', 'swimming shorts', 'board shorts', 'boardshorts']],
  ['rash-guard', 'Rash guard', 'rashGuard', 'none', 2, 1, 'summer', 'navy',
    ['rashguard', 'rash vest', 'rashie', 'swim shirt', 'surf shirt']],
  ['wetsuit', 'Wetsuit', 'wetsuit', 'none', 4, 1, 'allYear', 'black',
    ['wet suit', 'diving suit', 'surf suit']],
  ['cover-up', 'Cover-up', 'kaftan', 'none', 1, 1, 'summer', 'white',
    ['coverup', 'beach cover-up', 'swim cover-up', 'beach tunic']],
  ['sarong', 'Sarong', 'wrapSkirt', 'none', 1, 1, 'summer', 'yellow',
    ['pareo', 'beach wrap', 'lavalava']],
]);
