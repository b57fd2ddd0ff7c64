import { buildItems, TEST_TODAY } from '../../../tests/support/builders';
import { addDays } from '../dates/local-date';
import { getBackupPromptMessage, INITIAL_BACKUP_STATUS } from './backup-status';

function createPastTimestamp(dayCount) {
  return `${addDays(TEST_TODAY, -dayCount)}T12:00:00.000Z`;
}

function buildAgedItems(itemCount, ageDayCount) {
  return buildItems(itemCount, { createdAt: createPastTimestamp(ageDayCount) });
}

function getMessage(items, status = {}) {
  return getBackupPromptMessage(items, { ...INITIAL_BACKUP_STATUS, ...status }, TEST_TODAY);
}

it.each([
  [24, null],
  [25, '25 recent items need a backup to reach a new phone'],
])('with %d items in no backup returns %p', (itemCount, expectedMessage) => {
  const items = [...buildAgedItems(40, 5), ...buildAgedItems(itemCount, 1)];
  expect(getMessage(items, { lastBackupAt: createPastTimestamp(2) })).toBe(expectedMessage);
});

it.each([
  [29, null],
  [30, '4 weeks of changes need a backup to reach a new phone'],
])('%d days after the first change returns %p', (dayCount, expectedMessage) => {
  const status = {
    lastBackupAt: createPastTimestamp(100),
    firstChangeAt: createPastTimestamp(dayCount),
  };
  expect(getMessage(buildAgedItems(1, 200), status)).toBe(expectedMessage);
});

it('counts from the oldest item when there is no backup', () => {
  const items = [...buildAgedItems(1, 2), ...buildAgedItems(1, 35)];
  expect(getMessage(items)).toBe('5 weeks of changes need a backup to reach a new phone');
});

it('returns null for an old backup without a later change', () => {
  expect(
    getMessage(buildAgedItems(30, 400), { lastBackupAt: createPastTimestamp(365) }),
  ).toBeNull();
});

it('returns null without items', () => {
  expect(getMessage([])).toBeNull();
});

it.each([
  [29, null],
  [30, 'Your wardrobe needs a backup to reach a new phone'],
])('%d days after a dismissal returns %p', (dayCount, expectedMessage) => {
  const status = { promptDismissedAt: createPastTimestamp(dayCount) };
  expect(getMessage(buildAgedItems(30, 50), status)).toBe(expectedMessage);
});

it('prompts again 25 items after a dismissal', () => {
  const items = [...buildAgedItems(30, 5), ...buildAgedItems(25, 1)];
  const status = { promptDismissedAt: createPastTimestamp(2) };
  expect(getMessage(items, status)).toBe('Your wardrobe needs a backup to reach a new phone');
});
