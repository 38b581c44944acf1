export const settings = {
  title: 'Settings',
  account: 'Account',
  subscription: {
    trial: 'Free trial until {{date}}',
    active: 'Subscribed until {{date}}',
    none: 'No subscription',
    manage: 'Manage subscription',
    note: 'Change or cancel it in your phone’s settings',
    noPage: 'Subscriptions are managed on your phone. This version takes no money.',
  },
  you: 'You',
  profile: 'Weight and profile',
  profileNote: 'Sets your food targets',
  profileSaved: 'Profile saved. Your food targets follow it.',
  distanceUnit: 'Distance',
  weightUnit: 'Weight',
  notifications: {
    title: 'Notifications',
    restAlert: 'Rest alert',
    restAlertNote: 'When a rest ends and the app is in the background',
    morning: 'Morning reminder',
    morningNote: 'The day’s plan, each morning',
    denied: 'Notifications are turned off for this app in the system’s settings.',
    unavailable: 'This device can’t show notifications.',
    openSystem: 'Open system settings',
    exact: 'Alerts on time',
    exactNote: 'Android can delay the rest alert unless you allow alarms',
  },
  data: 'Your data',
  sync: {
    now: 'Sync now',
    synced: 'Everything is synced',
    syncing: 'Syncing…',
    unsent: 'Some changes are not on the server yet',
  },
  export: 'Export my data',
  exportNote: 'Every record, as a JSON file',
  exportFailed: 'The export could not be written. Free some space and try again.',
  signOut: {
    title: 'Sign out',
    safe: 'Everything is synced. Sign in again to get it back on this device.',
    unsent:
      'Some changes have not reached the server. They stay on this device, and are sent when you next sign in here.',
  },
  delete: {
    title: 'Delete account',
    consequence:
      'This removes your plan, logs and readings from the server and from this device, for good. It does not cancel your subscription: do that in your phone’s subscription settings.',
  },
  privacy: {
    title: 'Privacy',
    health: {
      title: 'Health data',
      body: 'With your permission the app reads HRV, resting heart rate, sleep and running workouts, with their distance and heart rate. It uses them for your recovery score and to offer runs to log. It writes nothing to your health store, and never reads your location.',
    },
    kept: {
      title: 'What is stored',
      body: 'Your email, profile, plan, logs, daily readings and subscription status are kept on this device and on our server, so that your phones agree. Your password is stored only as a hash.',
    },
    shared: {
      title: 'Who else sees it',
      body: 'Nothing is sold, and there are no adverts. Crash reports go to Firebase Crashlytics with your account id and the device’s technical details, and never your email, readings or logs.',
    },
    control: {
      title: 'Your choices',
      body: 'In Settings you can export everything as JSON, or delete your account, which removes every record and your email. You can withdraw health access in your phone’s settings at any time.',
    },
  },
};
