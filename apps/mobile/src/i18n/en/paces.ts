export const paces = {
  title: 'Your paces',
  from: {
    result: 'From your {{distance}} in {{time}} on {{date}}.',
    results: 'From your {{distance}} in {{time}} on {{date}}, and less from earlier results.',
    workouts: 'From your workouts up to {{date}}.',
    target:
      'From your target time. If it is ambitious, so are these: a real result makes them safer.',
    none: 'Run by effort for now. Add a recent race or time trial to get your own paces.',
    old: 'That was a while ago, so a new result would help.',
  },
  outlook: {
    predicted: 'Predicted finish: {{time}}',
    range: 'On {{week}} a week, 8 in 10 runners like you finish between {{low}} and {{high}}.',
    soft: 'Your target of {{target}} is soft: you could aim higher.',
    withinReach: 'Your target of {{target}} is within reach.',
    ambitious:
      'Your target of {{target}} is a stretch. Race pace follows the prediction until you close the gap.',
    unrealistic:
      'Your target of {{target}} is far beyond your current fitness, so race pace follows the prediction.',
  },
  history: {
    open: 'Your results',
    result: '{{race}}: {{time}}',
    change: 'New paces from workouts',
    remove: 'Remove {{name}}',
    removed: 'Removed. Your paces are updated.',
  },
  secondLook: {
    title: 'Is that time right?',
    faster:
      '{{time}} is far faster than the {{expected}} that your running points to. If you stopped early or the course was short, do not count it: every pace would be too fast.',
    slower:
      '{{time}} is far slower than the {{expected}} that your running points to. Counting it will slow your paces.',
    confirm: 'It is right',
  },
  noFinish: {
    title: 'What happened?',
    stopped: 'You logged {{distance}} of it.',
    notFinished: 'I did not finish',
    notStarted: 'I did not start',
    saved: 'Saved. Your paces stay as they are.',
  },
};
