import type { CivilDate, LiftTaper } from '@rlt/records';

import { isRaceNear } from '../lifting/taper';
import { isWithin, plusDays, weekOf, type DateSpan } from '../time/civil';
import { isRace, isTuneUp, type DatedSession } from './sessionSpec';

/** Each limit holds on race day and on this many days before it. */
const NO_LEGS_DAYS = 5;
const NO_MAX_DAYS = 14;

export const noLegsSpan = (raceDate: CivilDate): DateSpan => ({
  from: plusDays(raceDate, -NO_LEGS_DAYS),
  to: raceDate,
});

function longestRunWeeks(sessions: readonly DatedSession[], raceDate: CivilDate): DateSpan[] {
  const runs = sessions.flatMap((session) =>
    session.kind === 'run' && !isRace(session) && session.date < raceDate ? session : [],
  );
  const longest = Math.max(...runs.map((run) => run.detail.km));
  return runs.filter((run) => run.detail.km === longest).map((run) => weekOf(run.date));
}

/** The days of each taper, the strictest first. */
function taperSpans(
  sessions: readonly DatedSession[],
  raceDate?: CivilDate,
): [LiftTaper, DateSpan[]][] {
  const beforeTuneUps = sessions.filter(isTuneUp).map(({ date }) => noLegsSpan(date));
  if (!raceDate) return [['noLegMax', beforeTuneUps]];
  return [
    ['upperOnly', [noLegsSpan(raceDate)]],
    ['noMax', [{ from: plusDays(raceDate, -NO_MAX_DAYS), to: raceDate }]],
    ['noLegMax', [...beforeTuneUps, ...longestRunWeeks(sessions, raceDate)]],
  ];
}

/**
 * Makes the function that gives a lift the taper of its day, among the sessions of one race or of
 * base training. The light lifts of race week and of the recovery keep theirs wherever they go.
 */
export function taperFor(
  sessions: readonly DatedSession[],
  raceDate?: CivilDate,
): <Session extends DatedSession>(session: Session) => Session {
  const spans = taperSpans(sessions, raceDate);
  return (session) => {
    if (session.kind !== 'lift') return session;
    const { taper: current, ...untapered } = session.detail;
    const isRecovery = raceDate ? session.date > raceDate : isRaceNear(current);
    if (isRecovery || current === 'raceWeek') return session;
    const taper = spans.find(([, days]) => days.some((span) => isWithin(session.date, span)))?.[0];
    if (taper === current) return session;
    return { ...session, detail: taper ? { ...untapered, taper } : untapered };
  };
}
