export const settings = {
  voice: 'Voice',
  voiceSpeed: 'Advisor voice speed',
  speedValue: '{{speed}}×',
  playSample: 'Hear a sample',
  stopSample: 'Stop the sample',
  noVoice: 'This server has no voices, so the advisors answer in text.',
  openMic: 'Open mic',
  openMicHint: 'Talk without holding the button',
  textOnly: 'Text only',
  textOnlyHint: 'Type and read, with no audio',
  offlineHint: 'Settings can be changed when you’re back online.',
  saveFailed: 'Your change wasn’t saved',
  loadFailed: 'Couldn’t load your settings',

  devices: 'Devices',
  glasses: 'Linked glasses',
  glassesHint: 'Show huddle status on glasses',
  linkGlasses: 'Link a pair of glasses',
  glassesSteps: 'In your glasses’ browser, open this address and enter the code.',
  glassesCodeLifetime: 'The code works once, for another {{time}}.',
  glassesCodeExpired: 'This code has expired.',
  newGlassesCode: 'Get a new code',
  glassesLinked: 'Your glasses are linked',
  glassesLinkedHint:
    'They show the title, the speaker, the time and your credits, and nothing else.',

  signedInDevices: 'Signed-in devices',
  devicesIntro: 'Sign out any device that you no longer use or don’t recognise.',
  devicesFailed: 'Couldn’t load your devices',
  deviceKinds: { phone: 'Phone', web: 'Web', car: 'Car', glasses: 'Glasses' },
  thisDevice: 'This device',
  lastSeen: '{{kind}} · {{time}}',
  signOutDevice: 'Sign out {{name}}',

  account: 'Account',
  name: 'Your name',
  nameHint: 'What the advisors call you',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Your huddles stay in your account. Anything on this device that hasn’t been sent is removed.',
  deleteAccount: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteMessage: 'All your huddles and files will be deleted. This can’t be undone.',
  deleteMessageWithCredits_one:
    'You will lose your last credit. All your huddles and files will be deleted. This can’t be undone.',
  deleteMessageWithCredits_other:
    'You will lose your {{count}} credits. All your huddles and files will be deleted. This can’t be undone.',

  dataUse: 'What we store',
  dataUseHint: 'And for how long',
  storedData: {
    voice: {
      title: 'Your voice',
      detail:
        'Each recording is deleted as soon as it has been turned into text. The advisors’ audio is kept for a day.',
    },
    huddles: {
      title: 'Huddles and files',
      detail:
        'Transcripts, perspectives and attachments stay until you delete them. They disappear at once, and are erased within 24 hours. Photos are stored without their location.',
    },
    account: {
      title: 'Your account',
      detail: 'Your email address, name, settings and devices stay until you delete the account.',
    },
    credits: {
      title: 'Credit history',
      detail:
        'Purchases and usage are kept for bookkeeping. When you delete the account, they lose every link to you.',
    },
    device: {
      title: 'On this device',
      detail:
        'Recent huddles for reading offline, and anything waiting to be sent. Signing out removes them.',
    },
  },
} as const;
