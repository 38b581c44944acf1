import type { WeekPreferences } from '@rlt/records';

export type OwnWeekAnswers = Required<
  Pick<WeekPreferences, 'fixedRuns' | 'tuneUps' | 'liftDays' | 'oneSessionADay'>
>;

/** Tune-ups that are past stay, since the weeks after them were planned around them. */
export const ownWeekOf = (preferences: Partial<OwnWeekAnswers> = {}): OwnWeekAnswers => ({
  fixedRuns: preferences.fixedRuns ?? [],
  tuneUps: preferences.tuneUps ?? [],
  liftDays: preferences.liftDays ?? [],
  oneSessionADay: preferences.oneSessionADay ?? false,
});
