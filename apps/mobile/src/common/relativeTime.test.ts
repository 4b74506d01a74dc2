import { formatDay, formatRelativeTime } from './relativeTime';

// Timestamps without an offset are local, so the tests pass in every time zone.
const NOW = Date.parse('2027-03-10T09:30:00');

test.each([
  ['2027-03-10T09:35:00', 'Just now'],
  ['2027-03-10T09:29:01', 'Just now'],
  ['2027-03-10T09:29:00', '1 minute ago'],
  ['2027-03-10T08:30:01', '59 minutes ago'],
  ['2027-03-10T07:30:00', '2 hours ago'],
  ['2027-03-09T09:00:00', 'Yesterday'],
  ['2027-03-08T23:00:00', '2 days ago'],
  ['2027-03-04T12:00:00', '6 days ago'],
  ['2027-03-03T12:00:00', 'Mar 3'],
  ['2026-12-24T12:00:00', 'Dec 24, 2026'],
])('the relative time of %s is "%s"', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, NOW)).toBe(expected);
});

test('the day changes at local midnight', () => {
  expect(formatDay('2027-03-10T00:00:00', NOW)).toBe('Today');
  expect(formatDay('2027-03-09T23:59:59', NOW)).toBe('Yesterday');
});
