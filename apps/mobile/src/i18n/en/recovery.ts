export const recovery = {
  title: 'Recovery',
  field: { hrvMs: 'HRV', restingHr: 'Resting HR', sleepMin: 'Sleep' },
  unit: { hrvMs: 'ms', restingHr: 'bpm', sleepMin: 'h' },
  span: '{{low}}–{{high}} {{unit}}',
  store: { ios: 'Apple Health', android: 'Health Connect' },
  source: {
    typed: 'Typed',
    file: 'From a file',
    ios: 'From Apple Health',
    android: 'From Health Connect',
  },
  method: { sdnn: 'SDNN', rmssd: 'RMSSD' },

  ring: 'Recovery score {{score}} of 100',
  verdict: { red: 'Low recovery', yellow: 'Fair recovery', green: 'Well recovered' },
  sentence: {
    red: '{{cause}}.',
    yellow: 'Train as planned, though {{cause}}.',
    nearGreen: 'A good sign: {{cause}}.',
    green: '{{cause}}.',
    usual: 'Your readings are all within your normal range.',
  },
  cause: {
    hrvMs: {
      up: 'HRV is {{amount}} above your average',
      down: 'HRV is {{amount}} below your average',
    },
    restingHr: {
      up: 'resting HR is {{amount}} above your average',
      down: 'resting HR is {{amount}} below your average',
    },
    sleepMin: { up: 'you slept a full {{amount}}', down: 'you slept only {{amount}}' },
  },
  building: {
    title: 'Building baseline ({{days}}/{{needed}} days)',
    noHrv: 'No HRV has arrived yet, and the score needs it.',
    onlyOthers: 'Other readings are here, but no HRV has arrived, and the score needs it.',
    noHrvToday: 'No HRV yet today.',
    hrvUncounted: 'This morning’s HRV is not counted.',
    newWearable: 'A new wearable starts a new baseline.',
    noHrvThen: 'No HRV was recorded that day.',
    tooFewThen: 'There were too few earlier days to compare with.',
    firstScore_one: 'Your first score comes tomorrow.',
    firstScore_other: 'Your first score comes in {{count}} days, with a reading each morning.',
    newMethod: 'Your HRV is now measured another way, so it starts a new baseline.',
  },
  denied: {
    title: 'No recovery score',
    cause: 'Health access is off, so your plan stays as written.',
  },

  details: {
    title: 'Why {{score}}?',
    normal: {
      below: 'Below your normal {{range}}',
      within: 'Within your normal {{range}}',
      above: 'Above your normal {{range}}',
    },
    sleepGoal: {
      below: 'Short of {{range}}; scored against 8 h',
      within: 'Within {{range}}; scored against 8 h',
      above: 'Over {{range}}; scored against 8 h',
    },
    none: 'No reading',
    held: '{{value}} looks like a glitch',
    leftOut: 'You left out {{value}}',
    leaveOut: 'Leave out',
    count: 'Count it',
    leaveOutNamed: 'Leave out {{field}}',
    countNamed: 'Count it: {{field}}',
    sharedOut: 'The other readings share its weight',
    tooFewDays: 'Not counted until it has 5 days of its own',
    start: 'Every day starts at',
    capped: 'Kept within 0 to 100',
    total: 'Score',
  },
  insight: {
    restTitle: 'Consider a rest day',
    redStreak:
      'That is {{days}} red days in a row. A day off will do more for your race than any session.',
    veryLow: 'A score of {{score}} is far from your normal. If you feel it too, take the day off.',
    shortSleepTitle: 'Green, but on little sleep',
    shortSleep:
      'You slept {{sleep}}. Your heart looks ready, but focus and form may not be, so treat anything extra as optional.',
    mixedSignalsTitle: 'Your readings disagree',
    mixedSignals:
      'In your favour, {{better}}. Against that, {{worse}}. Let the warm-up have the last word.',
    lowHrvTrendTitle: 'HRV has been low all week',
    lowHrvTrend:
      'Your 7-day mean is {{mean}}, below your 60-day range of {{range}}. The score looks back only 14 days, so it can miss a long slump.',
  },
  explainer: {
    title: 'How the score works',
    start: {
      title: 'It starts at 50',
      text: 'Fifty is a morning on which your HRV and resting HR match your last 14 days, after 8 hours of sleep.',
    },
    hrvMs: {
      title: 'HRV: 50% of the score',
      text: 'Heart rate variability rises when you are rested. The top of your normal range adds 10 points, and the bottom takes 10 away.',
    },
    restingHr: {
      title: 'Resting HR: 30%',
      text: 'Lower is better. The bottom of your normal range adds 6 points, and the top takes 6 away.',
    },
    sleepMin: {
      title: 'Sleep: 20%',
      text: 'Each hour over 8 adds 4 points, and each hour short takes 4 away. Naps do not count.',
    },
    missing:
      'If sleep or resting HR is missing, the other readings count for more. Without HRV there is no score.',
    bandTitle: '{{band}}: {{min}} to {{max}}',
    red: 'Tempo runs and intervals become easy runs at 70% of the distance. Loads drop to 80%, and accessories go.',
    yellow: 'Your plan stays as written.',
    green: 'Your lift gains one optional top set.',
    advice:
      'You can undo any change. The score is a training aid, not medical advice. If you feel unwell, rest and see a doctor.',
  },

  access: {
    title: 'Health data',
    pitch:
      'Your score comes from the HRV, resting heart rate and sleep in {{store}}, and your runs can come from there too. We only read, and never write.',
    connect: 'Connect {{store}}',
    askAgain: 'Ask again',
    open: 'Open {{store}}',
    couldNotOpen: 'The health store did not open. Try again in a moment.',
    status: {
      notAsked: 'Not asked',
      denied: 'Not allowed',
      unavailable: 'No health store',
      checking: 'Checking',
      hrv: 'Receiving data',
      noHrv: 'No HRV found',
      nothing: 'No data found',
      failed: 'Could not read',
    },
    denied:
      'Without access there is no score, and you enter runs by hand. If asking again shows no prompt, allow this app in {{store}}.',
    browser:
      'A browser has no health store. Type each morning’s readings on the Recovery tab, or import a Whoop, Oura or plain CSV file there.',
    missingStore:
      '{{store}} is missing on this device, or needs an update. You can still type or import readings on the Recovery tab.',
    checking: 'Looking for your readings in {{store}}.',
    hrv: 'New readings arrive from {{store}} each time you open the app.',
    noHrv:
      'Other readings are arriving, but no HRV. Some wearables do not share it, so you can also type it or import a file.',
    nothing: 'Nothing has arrived from {{store}} lately.',
    failed: '{{store}} did not answer. Your stored readings are safe.',
    directions: {
      ios: 'To check access, tap your picture in Health, then Apps, then this app.',
      android: 'To check access, choose App permissions in Health Connect, then this app.',
    },
  },
  add: {
    type: 'Type readings',
    edit: 'Edit readings',
    import: 'Import a file',
  },

  form: {
    title: 'Readings',
    intro: 'Copy them from your wearable’s app. What you type wins over any other source.',
    date: 'Morning of',
    dateError: 'Choose today or an earlier day.',
    sleepHint: 'Hours and minutes, like 7:30.',
    sleepError: 'Enter a time up to 24 hours, like 7:30 or 7.5.',
    otherSource: '{{source}}: {{value}}. Leave blank to keep it.',
    replaces: 'Replaces the {{value}} that you typed for this day.',
    replace: 'Replace',
    needOne: 'Enter at least one reading.',
    saved: 'Readings saved',
    cleared: 'Typed readings removed',
    remove: 'Remove typed readings',
  },
  history: {
    earlier: 'Earlier 30 days',
    later: 'Later 30 days',
    average: 'Average score',
    bandDays: '{{band}} days',
    tapHint: 'Or tap a day on a chart',
    score: 'Score',
    trend: 'HRV trend',
    trendNote: '7 days against 60',
    mean: 'avg {{mean}}',
    band: { normal: 'Normal range', trend: '60-day range' },
    worse: 'Worse than normal',
    noScores: 'No scores in these 30 days.',
    scores:
      'Scored on {{scored}} of {{days}} days: {{red}} red, {{yellow}} yellow and {{green}} green.',
    noReadings: 'No readings in these 30 days.',
    readings: 'Averaged {{mean}} over {{days}}, from {{low}} to {{high}}.',
    outside: {
      hrvMs: 'Below your normal range on {{days}}.',
      restingHr: 'Above your normal range on {{days}}.',
      sleepMin: 'Under 7 hours on {{days}}.',
    },
    trendNeedsWeek: 'The 7-day mean needs three readings in a week.',
    trendNeedsRange:
      'Your 7-day mean is {{mean}}. Its 60-day range appears after three weeks of readings.',
    trendPosition: {
      below:
        'Your 7-day mean of {{mean}} is below your 60-day range of {{range}}. Look at sleep, stress and training load.',
      within: 'Your 7-day mean of {{mean}} is within your 60-day range of {{range}}.',
      above: 'Your 7-day mean of {{mean}} is above your 60-day range of {{range}}.',
    },
    chart: '{{title}} chart. {{takeaway}}',
    everyDay: 'Day by day',
    noScore: 'No score',
    emptyTitle: 'No readings in these 30 days',
    empty: 'Your score and its charts appear here once HRV, resting HR and sleep arrive.',
    dayBefore: 'Day before',
    dayAfter: 'Day after',
    training: 'Training',
    openDay: 'Open day',
    noSessions: 'No session was planned.',
    notAdjusted: 'Not adjusted',
  },
};
