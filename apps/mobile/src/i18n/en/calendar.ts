export const calendar = {
  problem: {
    notADate: 'That is not a date. Pick the day of your race.',
    tooSoon: 'The race must be at least {{min}} weeks away. Pick a later date.',
    tooFar: 'The race must be at most {{max}} weeks away. Pick an earlier date.',
    wrongDistance: 'That plan is for another distance. Pick a plan for your race: {{race}}.',
    planTooLong:
      'This plan takes {{weeks}} weeks, and you have {{weeksLeft}}. Pick a shorter plan, a later date or a shorter race.',
    liftsPerWeek: 'This program is for {{least}} to {{most}} lifts a week. Pick one of those.',
    longRunOnDayOff:
      '{{weekday}} is both your long-run day and a day off. Pick another long-run day, or free {{weekday}}.',
    tooFewRunDays:
      'This plan runs on {{needed}} days a week, and your days off leave {{left}}. Take fewer days off, or pick a plan with fewer runs.',
    tooFewLiftDays:
      'You want {{needed}} lifts a week, and your days off leave {{left}} days. Take fewer days off, or lift less often.',
    keyRunsTooClose:
      'Your days off leave no easy day between the hard and long runs. Spread your days off, move your long-run day, or pick an easier plan.',
    legDaysTooClose:
      'Your days off leave no room for {{needed}} leg days with a day between each. Spread your days off, or lift less often.',
  },
  forced_one:
    'On {{date}} you lift legs the day after a hard or long run: your days leave no better week. Free another day or change your long-run day to avoid it.',
  forced_other:
    'On {{weekday}}s you lift legs the day after a hard or long run, in {{count}} weeks from {{date}}: your days leave no better week. Free another day or change your long-run day to avoid it.',
};
