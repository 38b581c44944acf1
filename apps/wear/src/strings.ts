import type { NoticeName } from './face';

export const notices: Record<NoticeName, { title: string; body: string }> = {
  openPhone: { title: 'Open the phone app', body: 'It sends today’s lift here.' },
  signIn: { title: 'Sign in first', body: 'Sign in on your phone to see today’s lift.' },
  subscription: { title: 'Subscription needed', body: 'Subscribe in the phone app.' },
  noLift: { title: 'No lift today', body: 'Your plan is on your phone.' },
  done: { title: 'Lift done', body: 'Good work.' },
  update: { title: 'Update this app', body: 'The phone app is newer. Your sets are safe.' },
};

export const strings = {
  reps: 'reps',
  fewer: 'Decrease reps',
  more: 'Increase reps',
  load: 'Load',
  lighter: 'Decrease load',
  heavier: 'Increase load',
  complete: 'Complete set',
  skipSet: 'Skip set',
  rest: 'Rest',
  restOver: 'Rest is over',
  skipRest: 'Skip rest',
  next: (name: string): string => `Next: ${name}`,
  allSets: 'No sets left',
  finish: 'Finish lift',
  liftBelow: 'Lift below',
  alarms: 'Allow alarms?',
  alarmsWhy: 'Rests then end on time with the screen off.',
  allow: 'Open settings',
  notNow: 'Not now',
  unsent: (count: number): string => `${count} ${count === 1 ? 'set' : 'sets'} to send`,
};
