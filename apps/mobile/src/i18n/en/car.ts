export const car = {
  title: 'Car Audio',
  close: 'Close Car Audio',
  meter: '{{elapsedTime}} · {{balance}} left',
  talk: 'Talk',
  skipAdvisor: 'Skip advisor',
  commands: 'Say “pause”, “skip” or “end huddle”',
  sayResume: 'Say “resume” to continue',
  finding: 'Finding your huddle',
  noHuddle: {
    title: 'No huddle to continue',
    message: 'Start one before you set off, then continue it here hands-free.',
  },
  ended: 'Read the perspectives when you’ve parked.',
  perspectives: 'Perspectives',
  weakConnection: 'Weak connection. Your words are saved.',
  outOfCredits: 'Add credits when you’ve parked.',
  textOnly: {
    microphone_denied: 'The microphone is off. Allow it when you’ve parked.',
    no_transcription: 'Speech isn’t available right now.',
  },
} as const;
