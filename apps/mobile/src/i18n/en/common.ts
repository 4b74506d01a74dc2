export const common = {
  appName: 'Quintet',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  loading: 'Loading',
  offline: 'Offline',
  retry: 'Try again',
  save: 'Save',
  you: 'You',
  creditCount_one: '{{count}} credit',
  creditCount_other: '{{count}} credits',
  disclaimer:
    'The advisors are AI personas, not licensed professionals. They give no medical, legal or financial advice.',
  tabs: { Home: 'Huddles', Credits: 'Credits', Settings: 'Settings' },
  newHuddle: 'New Huddle',
} as const;
