export const credits = {
  title: 'Credits',
  balance: {
    summary_zero: 'credits · each buys a minute',
    summary_one: 'credit · about {{time}}',
    summary_other: 'credits · about {{time}}',
    loadFailed: 'Your balance didn’t load',
    neverExpire: 'Credits never expire',
  },
  time: {
    minutes_one: '{{count}} minute',
    minutes_other: '{{count}} minutes',
    hours_one: '{{count}} hour',
    hours_other: '{{count}} hours',
  },
  packs: {
    label: 'Credit packs',
    time: '{{time}} with the panel',
    buy: 'Buy {{credits}}',
    loadFailed: 'The packs didn’t load',
    unavailableTitle: 'Purchases are unavailable',
    unavailableMessage:
      'Credits can’t be bought here right now. The credits on your account work on every device.',
    offline: 'Reconnect to buy credits.',
  },
  outcomes: {
    cancelled: 'Purchase cancelled. You weren’t charged.',
    paymentFailed: 'The payment didn’t go through. Try again.',
    unconfirmed: 'Your payment went through. The credits arrive as soon as Quintet confirms it.',
    rejected: 'The payment could not be confirmed. No credits were added.',
    nothingToRestore: 'All your purchases are already in your balance.',
    restoreFailed: 'Your purchases couldn’t be checked. Try Restore purchases in a moment.',
  },
  confirmation: {
    title_one: '{{count}} credit added',
    title_other: '{{count}} credits added',
    message: 'Your new balance is {{balance}}.',
    continue: 'Continue',
  },
  history: {
    title: 'History',
    restore: 'Restore purchases',
    empty: 'Your purchases and huddles will show up here.',
    loadFailed: 'Your history didn’t load',
    purchase: '{{count}}-credit pack',
    deletedHuddle: 'Deleted huddle',
    refund: 'Refund',
  },
} as const;
