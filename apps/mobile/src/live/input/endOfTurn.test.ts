import { limits } from '@quintet/contracts';
import { getEndOfTurnSilenceMs } from './endOfTurn';

test.each([
  ['adaptive', 'That is all.', 0],
  ['adaptive', 'I would ask for', 2500],
  ['requested', 'I would ask for', 0],
  ['manual', 'That is all.', Infinity],
] as const)('in %s mode, "%s" ends after %d ms of silence', (mode, text, expectedMs) => {
  expect(getEndOfTurnSilenceMs(text, mode)).toBe(expectedMs);
});

test('a pitch ends before it outgrows the length of a turn', () => {
  expect(getEndOfTurnSilenceMs('x'.repeat(limits.TurnText.maxLength - 500), 'manual')).toBe(0);
});
