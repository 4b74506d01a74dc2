import {
  clearRetryDelays,
  EMPTY_SCHEDULE,
  getDueTime,
  isConnectionSlow,
  recordFailure,
  recordSuccess,
} from './uploadSchedule';

const recordFailures = (...uris: string[]) =>
  uris.reduce((schedule, uri) => recordFailure(schedule, uri, 0), EMPTY_SCHEDULE);

test('two quick retries are followed by slow ones', () => {
  const schedules = [recordFailures('a'), recordFailures('a', 'a'), recordFailures('a', 'a', 'a')];

  expect(schedules.map(schedule => getDueTime(schedule, 'a'))).toEqual([500, 1000, 5000]);
});

test('three chunks that each failed once make the connection slow', () => {
  expect(isConnectionSlow(recordFailures('a', 'b', 'c'))).toBe(true);
});

test('three attempts of one chunk do not', () => {
  expect(isConnectionSlow(recordFailures('a', 'a', 'a'))).toBe(false);
});

test('one success ends the slow connection', () => {
  expect(isConnectionSlow(recordSuccess(recordFailures('a', 'b', 'c'), 'a'))).toBe(false);
});

test('clearing the delays makes a failed chunk due', () => {
  expect(getDueTime(clearRetryDelays(recordFailures('a')), 'a')).toBe(0);
});
