// JSON, because the Android build also puts it in the page behind Health Connect's link.
import privacy from './privacy.json';

export const settings = {
  title: 'Settings',
  account: 'Account',
  subscription: {
    trial: 'Free trial until {{date}}',
    active: 'Subscribed until {{date}}',
    none: 'No subscription',
    manage: 'Manage subscription',
    note: 'Change or cancel',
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
    restAlertNote: 'When the app is out of view',
    morning: 'Morning reminder',
    morningNote: 'The day’s plan',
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
  export: {
    title: 'Export my data',
    all: 'Everything',
    runs: 'Runs',
    sets: 'Sets',
    json: 'A JSON file',
    csv: 'A CSV file, for a spreadsheet',
  },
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
  privacy,
};
