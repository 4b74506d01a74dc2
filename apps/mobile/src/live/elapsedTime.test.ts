import { buildHuddle } from '../../test/huddleRecords';
import { CONNECTED, ENDED } from './connection/phase';
import { formatElapsedTime, getElapsedSeconds } from './elapsedTime';

const state = { huddle: buildHuddle({ secondsUsed: 60 }), huddleReceivedAt: 1000 };

test('the time of an active huddle advances from the last value of the server', () => {
  expect(getElapsedSeconds({ ...state, phase: CONNECTED }, 11_900)).toBe(70);
});

test('the time of any other huddle stands still', () => {
  expect(getElapsedSeconds({ ...state, phase: ENDED }, 11_900)).toBe(60);
});

test.each([
  [1, '0:01'],
  [130, '2:10'],
  [3725, '1:02:05'],
])('%d seconds are shown as %s', (seconds, expectedText) => {
  expect(formatElapsedTime(seconds)).toBe(expectedText);
});
