import { pressButtons, scrollDown } from '../../browser/page-actions';
import type { Scenario } from '../scenario';

const CARD_NAMES = ['closet', 'outfits', 'plan', 'insights', 'more'];

export const scenarios: Scenario[] = [
  { name: 'tutorial-welcome', fixture: null },
  ...CARD_NAMES.map((cardName, index): Scenario => ({
    name: `tutorial-${cardName}`,
    fixture: null,
    steps: (page) => pressButtons(page, 'Get started', ...Array<string>(index).fill('Next')),
  })),
  {
    name: 'tutorial-replay',
    path: '/tutorial',
    fixture: 'empty',
    steps: (page) => scrollDown(page, 1000),
  },
];
