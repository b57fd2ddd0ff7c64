import { formatTimeOfDay, parseReminderTime, serializeReminderTime } from './reminder-time';

it.each([
  ['00:00', '12:00 AM'],
  ['07:05', '7:05 AM'],
  ['12:30', '12:30 PM'],
  ['23:55', '11:55 PM'],
])('formats %s as %s on a 12-hour clock', (reminderTime, expectedText) => {
  expect(formatTimeOfDay(parseReminderTime(reminderTime), false)).toBe(expectedText);
});

it('omits the day period on a 24-hour clock', () => {
  expect(formatTimeOfDay({ hour: 20, minute: 5 }, true)).toBe('20:05');
});

it('serializes hour and minute with two digits each', () => {
  expect(serializeReminderTime({ hour: 7, minute: 0 })).toBe('07:00');
});
