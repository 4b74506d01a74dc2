import { IDLE_BUTTON, pressButton, releaseButton, type TalkButton } from './talkButton';

const pressFor = (button: TalkButton, durationMs: number, isOpenMic = false) =>
  releaseButton(pressButton(button, 1000, isOpenMic), 1000 + durationMs);

test('a hold ends on release', () => {
  expect(pressFor(IDLE_BUTTON, 800).state).toBe('idle');
});

test('a tap toggles the button on, and the next tap off', () => {
  const toggled = pressFor(IDLE_BUTTON, 100);

  expect([toggled.state, pressFor(toggled, 100).state]).toEqual(['toggled', 'idle']);
});

test('a tap does not toggle while the microphone is open anyway', () => {
  expect(pressFor(IDLE_BUTTON, 100, true).state).toBe('idle');
});

test('a repeated press, as from a held key, does not turn a hold into a tap', () => {
  expect(pressFor(pressButton(IDLE_BUTTON, 0, false), 100).state).toBe('idle');
});
