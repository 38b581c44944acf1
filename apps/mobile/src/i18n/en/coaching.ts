export const coaching = {
  verdict: {
    cutShort: 'Cut short: {{distance}} of {{asked}}. Let the rest go, and carry on as planned.',
    longer: 'Further than planned: {{distance}} for {{asked}}. Keep the next run gentle.',
    tooFast:
      'Too fast for an easy day: {{pace}}. Stay at {{asked}} or slower, and save it for the workouts.',
    tooFastLong:
      'Too fast for a long run: {{pace}}. Stay at {{asked}} or slower, and you will recover sooner.',
    feltHard: 'That felt hard, at {{effort}} out of 10. Slow down next time until you can chat.',
    easyDone: 'On target: easy, as it should be.',
    longDone: 'On target: the distance is in your legs.',
    workoutDone: 'Workout done.',
    mainSet: {
      onPace: 'On target: main set at {{pace}}, for {{asked}}.',
      faster:
        'Faster than planned: main set at {{pace}}, for {{asked}}. Fine if it felt controlled.',
      slower:
        'Slower than planned: main set at {{pace}}, for {{asked}}. One workout proves nothing.',
    },
    wholeRun: {
      onPace: 'On target overall. Add your main set’s pace to check that too.',
      faster: 'Faster than planned: {{pace}} overall, where about {{asked}} was expected.',
      slower: 'Slower than planned: {{pace}} overall, where about {{asked}} was expected.',
    },
  },
  form: {
    mainSet: 'Main set pace (optional)',
    mainSetHint: 'The fast part alone, without jogs.',
    mainSetAsked: 'The fast part alone, without jogs. Planned: {{pace}}.',
    badPace: 'Enter a pace from {{min}} to {{max}}, in minutes and seconds.',
    trial: 'Time trial result (optional)',
    trialHint: 'Your time for the {{distance}} alone. It sets your paces.',
    badTrial: 'Enter a time from {{min}} to {{max}}.',
    raced: 'Count it as a result',
    racedNote: '{{race}}, raced all out. It sets your paces.',
  },
  newPaces: {
    title: { easier: 'Ready for faster paces?', harder: 'Ease your paces?' },
    easier: 'Your last three workouts were easier than planned. {{evidence}}.',
    harder: 'Your last three workouts were harder than planned. {{evidence}}.',
    mainSet: '{{day}}: {{pace}} for {{asked}}',
    wholeRun: '{{day}}: {{pace}} overall for {{asked}}',
    effort: '{{day}}: on pace at effort {{effort}}',
    cutShort: '{{day}}: cut short',
    take: 'Use the new paces',
    done: 'Your paces are updated.',
  },
  wasItARace: {
    title: 'Was this a race?',
    message: '{{day}}: {{distance}} in {{time}}. If you went all out, it can set your paces.',
    take: 'Yes, count it',
    done: 'Result saved. Your paces are updated.',
    check: 'Check the run',
    decline: 'No',
  },
  refit: {
    title: { under: 'Fit the plan to your running?', over: 'Ready for a bigger plan?' },
    message:
      'You logged {{first}} and {{second}} in weeks planned at {{firstAsked}} and {{secondAsked}}. The coming weeks can build from {{week}}.',
    take: 'Refit my plan',
  },
  noRunsLogged: {
    title: 'No runs logged for two weeks',
    message:
      'If you took a break, the plan can build up again from {{week}} a week. If you ran, it stays as it is.',
    take: 'I took a break',
    decline: 'I ran',
  },
  safeLongRun: {
    title: 'A shorter long run {{day}}',
    on: 'on {{day}}',
    message: 'After your break it is {{safe}}, not {{full}}, so that your legs build back safely.',
    take: 'Run the full {{full}}',
    done: 'Long run back to its full length.',
  },
};
