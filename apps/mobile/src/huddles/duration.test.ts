import { buildHuddle } from '../../test/huddleRecords';
import { formatDuration } from './duration';

test.each([
  [0, undefined],
  [1, '1 min'],
  [130, '3 min'],
  [3600, '1 h'],
  [3601, '1 h 1 min'],
])('%i seconds read as "%s"', (secondsUsed, expected) => {
  expect(formatDuration(buildHuddle({ secondsUsed, chargedMinutes: 0 }))).toBe(expected);
});

test('a minute that was charged after less than a second counts', () => {
  expect(formatDuration(buildHuddle({ secondsUsed: 60, chargedMinutes: 2 }))).toBe('2 min');
});
