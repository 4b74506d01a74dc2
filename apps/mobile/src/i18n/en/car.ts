export const car = {
  title: 'Car Audio',
  close: 'Close Car Audio',
  creditsLeft: '{{count}} left',
  talk: 'Talk',
  send: 'Send',
  skipAdvisor: 'Skip advisor',
  commands: 'Say “pause”, “skip” or “end huddle”',
  noHuddle: {
    title: 'No huddle to continue',
    message: 'Start one before you set off, then continue it here hands-free.',
  },
  ended: 'Read the perspectives when you’ve parked.',
  perspectives: 'Perspectives',
  outOfCredits: 'Add credits when you’ve parked.',
  textOnly: {
    setting: 'Text only is on. Turn it off in Settings to talk here.',
    microphone_denied: 'The microphone is off. Allow it when you’ve parked.',
    no_transcription: 'Speech isn’t available right now.',
  },
} as const;
