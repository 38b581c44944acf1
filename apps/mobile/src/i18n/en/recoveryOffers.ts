export const recoveryOffers = {
  heldHrv: {
    title: 'Was your HRV really {{hrv}}?',
    message:
      '{{day}}’s reading is over twice your recent highest, {{highest}}. It does not count unless you confirm it.',
    confirm: 'Yes, count it',
    confirmed: 'That reading now counts.',
    correct: 'Correct it',
    leaveOut: 'Leave it out',
  },
  drained: { title: '{{name}}: go easier?', message: 'Only today changes, as on a red day.' },
  lighterWeek: {
    title: 'Take a lighter week?',
    message: 'Your HRV has averaged {{mean}} this week, below your usual {{range}}.',
    again: 'It is still low after a lighter week. If you feel unwell too, see a doctor.',
    runs: 'Running',
    loads: 'Loads',
    percent: '{{percent}}%',
  },
  repeatedLoss: {
    title: 'Red days keep costing workouts',
    message: '{{day}}’s {{name}} makes {{count}} cut or lost in four weeks.',
    sleep:
      'Short sleep is the cause: about {{sleep}} on those nights. Get to bed earlier before a workout.',
    other: 'Sleep alone does not explain it. Look at stress, or choose a gentler plan.',
    link: 'See my recovery',
  },
  newWearable: {
    title: 'A new wearable?',
    message: 'Your readings now come from {{to}}, not {{from}}. Each has its own baseline.',
    same: 'It is the same one',
    joined: 'Your baseline carries on.',
    isNew: 'Yes, it is new',
  },
};
