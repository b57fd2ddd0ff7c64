import { pressButtons, scrollDown } from '../../browser/page-actions';
import type { Scenario } from '../scenario';

const END_OFFSET = 20_000;
const path = '/insights';
const underusedPath = '/insights/underused';

export const scenarios: Scenario[] = [
  { name: 'insights-full', path },
  { name: 'insights-categories', path, steps: (page) => scrollDown(page, 640) },
  { name: 'insights-growth', path, steps: (page) => scrollDown(page, 1440) },
  { name: 'insights-value', path, steps: (page) => scrollDown(page, END_OFFSET) },
  {
    name: 'insights-score-sheet',
    path,
    steps: (page) => page.getByRole('button', { name: /style score/ }).click(),
  },
  { name: 'insights-empty', path, fixture: 'empty' },
  {
    name: 'insights-one-item',
    path,
    fixture: 'empty',
    steps: (page) => pressButtons(page, 'Add an item', 'T-shirt', 'Save', 'Back'),
  },
  { name: 'insights-large', path, fixture: 'large' },
  { name: 'insights-long-text', path, fixture: 'long-text' },
  {
    name: 'insights-long-text-value',
    path,
    fixture: 'long-text',
    steps: (page) => scrollDown(page, END_OFFSET),
  },
  { name: 'underused-full', path: underusedPath },
  { name: 'underused-end', path: underusedPath, steps: (page) => scrollDown(page, END_OFFSET) },
  { name: 'underused-long-text', path: underusedPath, fixture: 'long-text' },
  { name: 'underused-empty', path: underusedPath, fixture: 'empty' },
];
