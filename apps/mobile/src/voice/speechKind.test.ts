import { classifySpeech } from './speechKind';

const PLAYED_TEXT =
  'There is no need to wait, because the free tier already tells you who would pay.';

test.each(['', ' . ', '[BLANK_AUDIO]', '(coughs)'])('"%s" is nothing', text => {
  expect(classifySpeech(text, null)).toBe('nothing');
});

test.each([
  'the free tier already tells you',
  'The three tier already tells you who would.',
  'Already.',
])('"%s" is an echo of what was playing', text => {
  expect(classifySpeech(text, PLAYED_TEXT)).toBe('echo');
});

test.each(['Mm-hm.', 'Uh-huh', 'Yeah, okay.', 'I see.'])(
  '"%s" during playback is an acknowledgement',
  text => {
    expect(classifySpeech(text, PLAYED_TEXT)).toBe('acknowledgement');
  }
);

test.each(['Wait, no', 'Yeah, but why?', 'What do you mean by the free tier?', '为什么？'])(
  '"%s" during playback is the user',
  text => {
    expect(classifySpeech(text, PLAYED_TEXT)).toBe('words');
  }
);

test('"Yes" is an answer when the user has the floor', () => {
  expect(classifySpeech('Yes.', null)).toBe('words');
});
