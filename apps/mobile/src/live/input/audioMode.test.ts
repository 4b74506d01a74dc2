import { createPreferences } from '../../../test/live/preferences';
import { getAudioMode } from './audioMode';

test('a denied microphone makes the huddle text-only', () => {
  expect(getAudioMode(createPreferences({ openMic: true }), 'denied')).toEqual({
    textOnlyReason: 'microphone_denied',
    isOpenMic: false,
    hasVoice: false,
  });
});

test('a server without transcription can still speak', () => {
  const preferences = createPreferences({ capabilities: { transcription: false } });

  expect(getAudioMode(preferences, null)).toMatchObject({
    textOnlyReason: 'no_transcription',
    hasVoice: true,
  });
});

test('a server without voices can still listen', () => {
  const preferences = createPreferences({ capabilities: { voice: false } });

  expect(getAudioMode(preferences, 'granted')).toMatchObject({
    textOnlyReason: null,
    hasVoice: false,
  });
});

test('Car Audio is hands-free whatever the settings say', () => {
  expect(getAudioMode(createPreferences({ textOnly: true, isCarMode: true }), 'granted')).toEqual({
    textOnlyReason: null,
    isOpenMic: true,
    hasVoice: true,
  });
});
