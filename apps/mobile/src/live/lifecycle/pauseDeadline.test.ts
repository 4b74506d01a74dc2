import { getPauseDeadline } from './pauseDeadline';

const TIMES = { activatedAt: 0, lastActivityAt: 10_000, backgroundedAt: null };

test('in the foreground the deadline is five minutes after the last activity', () => {
  expect(getPauseDeadline(TIMES, false)).toEqual({ time: 310_000, reason: 'idle' });
});

test('in the background it is two minutes after leaving the foreground', () => {
  expect(getPauseDeadline({ ...TIMES, backgroundedAt: 5000 }, false)).toEqual({
    time: 125_000,
    reason: 'background',
  });
});

test('a resume in the background, as after a call, starts the two minutes again', () => {
  const times = { ...TIMES, backgroundedAt: 5000, activatedAt: 600_000 };

  expect(getPauseDeadline(times, false).time).toBe(720_000);
});

test('Car Audio has only the idle deadline', () => {
  expect(getPauseDeadline({ ...TIMES, backgroundedAt: 5000 }, true).reason).toBe('idle');
});
