import { pressButtons } from '../../browser/page-actions';
import type { Scenario } from '../scenario';

const CARD_NAMES = ['closet', 'outfits', 'plan', 'insights', 'more'];

export const scenarios: Scenario[] = [
  { name: 'tutorial-welcome', fixture: null },
  {
    name: 'tutorial-welcome-long-text',
    fixture: null,
    steps: (page) => page.getByLabel('Your name').fill('The longest possible user name'),
  },
  ...CARD_NAMES.map((cardName, index): Scenario => ({
    name: `tutorial-${cardName}`,
    fixture: null,
    steps: (page) => pressButtons(page, 'Get started', ...Array<string>(index).fill('Next')),
  })),
  {
    name: 'tutorial-failed-save',
    fixture: null,
    fault: 'failed-write',
    steps: (page) => pressButtons(page, 'Get started', 'Skip'),
  },
  {
    name: 'tutorial-replay',
    path: '/tutorial',
    fixture: 'empty',
    steps: (page) => pressButtons(page, 'Next', 'Next', 'Next', 'Next'),
  },
];
