import { buildItem, TEST_TODAY } from '../../../tests/support/builders';
import { addDays } from '../dates/local-date';
import { getBackupPromptMessage, INITIAL_BACKUP_STATUS } from './backup-status';

function subtractDays(dayCount) {
  return `${addDays(TEST_TODAY, -dayCount)}T12:00:00.000Z`;
}

function buildItems(itemCount, ageDayCount) {
  return Array.from({ length: itemCount }, () =>
    buildItem({ createdAt: subtractDays(ageDayCount) }),
  );
}

function getMessage(items, status = {}) {
  return getBackupPromptMessage(items, { ...INITIAL_BACKUP_STATUS, ...status }, TEST_TODAY);
}

it.each([
  [24, null],
  [25, '25 recent items need a backup to reach a new phone'],
])('with %d items in no backup returns %p', (itemCount, expectedMessage) => {
  const items = [...buildItems(40, 5), ...buildItems(itemCount, 1)];
  expect(getMessage(items, { lastBackupAt: subtractDays(2) })).toBe(expectedMessage);
});

it.each([
  [29, null],
  [30, '4 weeks of changes need a backup to reach a new phone'],
])('%d days after the first change returns %p', (dayCount, expectedMessage) => {
  const status = { lastBackupAt: subtractDays(100), firstChangeAt: subtractDays(dayCount) };
  expect(getMessage(buildItems(1, 200), status)).toBe(expectedMessage);
});

it('counts from the oldest item when there is no backup', () => {
  const items = [...buildItems(1, 2), ...buildItems(1, 35)];
  expect(getMessage(items)).toBe('5 weeks of changes need a backup to reach a new phone');
});

it('returns null for an old backup without a later change', () => {
  expect(getMessage(buildItems(30, 400), { lastBackupAt: subtractDays(365) })).toBeNull();
});

it('returns null without items', () => {
  expect(getMessage([])).toBeNull();
});

it.each([
  [29, null],
  [30, 'Your wardrobe needs a backup to reach a new phone'],
])('%d days after a dismissal returns %p', (dayCount, expectedMessage) => {
  const status = { promptDismissedAt: subtractDays(dayCount) };
  expect(getMessage(buildItems(30, 50), status)).toBe(expectedMessage);
});

it('prompts again 25 items after a dismissal', () => {
  const items = [...buildItems(30, 5), ...buildItems(25, 1)];
  const status = { promptDismissedAt: subtractDays(2) };
  expect(getMessage(items, status)).toBe('Your wardrobe needs a backup to reach a new phone');
});
