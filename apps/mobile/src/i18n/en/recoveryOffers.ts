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
  newWearable: {
    title: 'A new wearable?',
    message: 'Your readings now come from {{to}}, not {{from}}. Each has its own baseline.',
    same: 'It is the same one',
    joined: 'Your baseline carries on.',
    isNew: 'Yes, it is new',
  },
};
