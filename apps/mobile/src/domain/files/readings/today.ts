import type { Adjustment } from '@rlt/records';

import { trainingDayOn } from '../../day/day';
import type { DayContext, TrainingDay } from '../../day/types';
import { withEdits } from '../../offers/preview';
import type { Edit } from '../../records/recordSet';
import { TREND_DAYS } from '../../recovery/trend';
import { plusDays } from '../../time/civil';

export interface ChangeToToday {
  /** The scores, where there is one. */
  before?: number;
  after?: number;
  /** What a session's adjustment becomes, if one changes. */
  adjustment?: Adjustment;
}

const scoreOf = ({ recovery }: TrainingDay): number | undefined =>
  recovery?.state === 'scored' ? recovery.score : undefined;

/** Undefined when imported readings leave today as it is. */
export function changeToToday(
  context: DayContext,
  edits: readonly Edit[],
): ChangeToToday | undefined {
  const since = plusDays(context.today, -TREND_DAYS);
  const recent = edits.filter(
    (edit) => edit.type === 'HealthDaily' && edit.data && edit.data.date >= since,
  );
  if (recent.length === 0) return undefined;
  const now = trainingDayOn(context, context.today);
  const then = trainingDayOn(withEdits(context, recent), context.today);
  const changed = then.sessions.find(({ id, adjustment }) =>
    now.sessions.some((session) => session.id === id && session.adjustment !== adjustment),
  );
  const [before, after] = [scoreOf(now), scoreOf(then)];
  return before === after ? undefined : { before, after, adjustment: changed?.adjustment };
}
