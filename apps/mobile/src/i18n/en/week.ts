export const week = {
  summary: {
    none: 'Gym days, club runs, tune-ups, length',
    gym: 'Gym {{days}}',
    tuneUp: '{{race}} on {{date}}',
  },
  gym: { label: 'Gym days', hint: 'With none chosen, any day will do.' },
  single: { title: 'One session a day', note: 'Never a run and a lift together' },
  fixed: {
    add: 'Add a fixed run',
    addNote: 'A club night, or a Saturday 5K',
    edit: 'Fixed run',
    day: 'Day',
    every: 'Every {{weekday}}',
  },
  tuneUp: {
    add: 'Add a tune-up race',
    addNote: 'It gets a short taper and recovery days',
    edit: 'Tune-up race',
    distance: 'Distance',
    date: 'Date',
    notADate: 'Pick the day of the race, today or later.',
    long: 'Your tune-up on {{date}} is far longer than you will have run by then. Take it easy, or pick a shorter or later race.',
    name: '{{race}} tune-up',
    short: { '5K': '5K', '10K': '10K', HM: 'Half', M: 'Marathon' },
    inText: { '5K': '5K', '10K': '10K', HM: 'half marathon', M: 'marathon' },
  },
  keep: 'Done',
  remove: 'Remove',
  problem: {
    longRunOnDayOff:
      '{{weekday}} is both your long-run day and a day off. Pick another long-run day, or free {{weekday}}.',
    fixedRunOnDayOff:
      '{{weekday}} has a fixed run and is a day off. Move the run, or free {{weekday}}.',
    fixedRunOnLongRunDay:
      '{{weekday}} has a fixed run and is your long-run day. Pick another long-run day, or make it your long run.',
    twoFixedRuns: '{{weekday}} has two fixed runs. Keep one, or move the other.',
    twoLongRuns:
      'You have a long run on {{weekday}} and on {{other}}. Make them the same day, or make the fixed run easy.',
    fixedRunByLongRun:
      'Your hard run on {{weekday}} is next to your long run on {{other}}. Pick another long-run day, or make the fixed run easy.',
    fixedRunsInARow:
      'Your fixed runs on {{weekday}} and {{other}} are both hard, with no day between. Move one, or make it easy.',
    tooManyFixedRuns:
      'Your fixed runs and a long run make {{needed}} runs a week. Run more often, or remove a fixed run.',
    tooFewGymDays:
      'You want {{needed}} lifts a week, and have gym days for {{left}}. Add a gym day that is no day off, or lift less often.',
    gymDaysTooClose:
      'Your gym days leave no room for {{needed}} leg days with a day between each. Spread your gym days, or lift less often.',
    tooManyLegDays:
      'That is {{needed}} leg days a week, and each needs a day after it without leg work. Lift less often, or take the leg work out of a workout.',
    tooFewSingleDays:
      'One session a day takes {{needed}} days a week, and you have {{left}}. Free a day, train less often, or allow two sessions a day.',
    weekTooFull:
      'No week fits all your choices with an easy day between hard runs. Free a day, move a fixed run or a gym day, or train less often.',
    tuneUpTooLong:
      'A marathon is too long for a tune-up. Make it your goal, or pick a shorter race.',
    tuneUpTooSoon:
      'The {{race}} on {{day}} falls in the recovery from the race before it. Move it to {{date}} or later, or remove it.',
    tuneUpNearGoal:
      'The {{race}} on {{day}} is too late to recover from before your goal race. Move it to {{date}} or earlier, or remove it.',
    tuneUpTooFar: 'The {{race}} on {{day}} is too far ahead. Pick a date up to {{date}}.',
  },
};
