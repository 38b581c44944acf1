export const todayOffers = {
  today: 'today',
  notNow: 'No thanks',
  gotIt: 'Got it',
  didIt: 'I did it',
  cleared: 'Left out',
  doubleDay: 'That makes it a double day ({{name}}): run first, lift six hours later.',
  action: {
    move: 'Move to {{day}}',
    cut: 'Cut to 70%',
    cap: 'Cap it',
    ease: 'Ease the leg work',
    rest: 'Rest today',
    drop: 'Leave it out',
  },
  done: {
    move: 'Moved to {{day}}.',
    cut: 'Long run cut to 70%.',
    cap: 'Long run capped.',
    ease: 'Leg work eased.',
    rest: 'Resting today.',
    drop: 'Run left out.',
  },
  unfinishedLift: {
    title: '{{day}}’s lift is still open',
    message: 'Its sets are saved. Open it to carry on or to finish.',
    noSets: 'No set was logged. Open it to fill it in, or finish it to count it as missed.',
    open: 'Open it',
  },
  rest: {
    title: 'A rest day would do more good',
    redStreak: 'That is {{days}} red days in a row.',
    veryLow: 'A score of {{score}} is very low.',
  },
  keyRunEased: {
    title: 'Save the workout',
    message: 'Do it fresh on {{day}} instead.',
    noDayTitle: 'No better day this week',
    noDay:
      'No later day has room for it between your other hard days. One workout will not decide your race.',
  },
  redLongRun: {
    title: 'A long run on a red day',
    message: 'It stays as planned, unless you move it or cut it.',
    noDay: 'No later day this week is good for it. Run it gently, or cut it.',
  },
  soreLegs: { title: 'Go easy on your legs?', message: 'Only today changes.' },
  conflict: {
    title: 'Leg work after a big run',
    message: '{{runDay}}’s run was hard or long, and heavy legs come the day after.',
    noDay:
      '{{runDay}}’s run was hard or long, and heavy legs come the day after. No other day this week is free.',
    keep: 'Keep it',
  },
  backToBack: {
    title: 'Two big runs in a row',
    message: '{{runDay}}’s run was hard or long, and so is today’s. Your legs need a day between.',
  },
  missed: {
    title: 'Missed on {{day}}: {{name}}',
    message: 'It counts as skipped, unless you move it to {{day}}.',
    noDay: 'No day this week has room for it, so let it go. Nothing is piled on.',
  },
  cap: {
    title: 'Shorten {{day}}’s long run?',
    missedLongRun: 'A recent long run did not happen.',
    shortLongRun: 'A recent long run was shorter than planned.',
    easedLongRun: 'You are building back from an eased long run.',
    missedWeek: 'You ran little this past week.',
    longest: 'Your longest in four weeks is {{distance}}.',
    noRuns: 'No run is logged in the last four weeks.',
    didIt: 'I ran it',
  },
};
