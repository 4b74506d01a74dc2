import { isResumeCommand, parseSpokenCommand } from './spokenCommands';

test.each([
  ['Pause.', 'pause'],
  ['skip', 'skip'],
  ['End huddle!', 'end'],
])('"%s" is the command %s', (utterance, expectedCommand) => {
  expect(parseSpokenCommand(utterance)).toBe(expectedCommand);
});

test.each(['We should pause hiring.', 'Skip the trial.', 'End.', 'constructor'])(
  '"%s" is no command',
  utterance => {
    expect(parseSpokenCommand(utterance)).toBeNull();
  }
);

test('"resume" counts only as a whole utterance', () => {
  expect(['Resume.', 'Send me your resume.'].map(isResumeCommand)).toEqual([true, false]);
});
