export const paywall = {
  title: 'Your plan is ready',
  lapsedTitle: 'Subscribe to keep training',
  lapsed: 'Your subscription has ended. Your calendar, logs and recovery history stay open.',
  promise: 'One plan for your race and your barbell',
  benefit: {
    plan: 'Runs and lifts placed so that neither spoils the other',
    recovery: 'Eased or pushed each morning by your recovery',
    fuel: 'Food targets that follow the day’s work',
  },
  offers: 'Subscription',
  period: { year: 'Annual', month: 'Monthly' },
  price: { year: '{{price}} a year · {{perMonth}} a month', month: '{{price}} a month' },
  bestValue: 'Best value',
  trial: {
    year: '{{days}} days free, then {{price}} a year.',
    month: '{{days}} days free, then {{price}} a month.',
  },
  cancelAnyTime: 'Cancel any time in your phone’s subscription settings.',
  noMoney: 'This version takes no money.',
  startTrial: 'Start free trial',
  subscribe: 'Subscribe',
  restore: 'Restore',
  outcome: {
    nothing: 'There is no current subscription on this account.',
    unchecked: {
      connection: 'We couldn’t check your subscription. Connect and try again.',
      server:
        'We couldn’t check your subscription: the server is having trouble. Try again in a moment.',
      device: 'We couldn’t check your subscription. Free some space on this device and try again.',
    },
    unsaved: 'The subscription could not be saved on this device.',
    cancelled: 'The purchase was cancelled. You were not charged.',
    unreachable: 'The store can’t be reached. Check your connection and try again.',
  },
  mode: {
    label: 'Test store (development builds only)',
    normal: 'Normal',
    expired: 'Expired',
    cancelled: 'Cancelled',
    failing: 'Failing',
  },
};
