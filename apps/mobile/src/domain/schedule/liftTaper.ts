import type { CivilDate, LiftTaper } from '@rlt/records';

import { isWithin, plusDays, weekOf, type DateSpan } from '../time/civil';
import { isRace, type DatedSession } from './sessionSpec';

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

/**
 * Makes the function that gives a lift the taper of its day, among the sessions of one race.
 * The light lifts of race week and of the recovery keep theirs wherever they go.
 */
export function taperFor(
  sessions: readonly DatedSession[],
  raceDate: CivilDate,
): <Session extends DatedSession>(session: Session) => Session {
  const peakWeeks = longestRunWeeks(sessions, raceDate);
  const noLegsFrom = noLegsSpan(raceDate).from;
  const noMaxFrom = plusDays(raceDate, -NO_MAX_DAYS);

  function taperOn(date: CivilDate): LiftTaper | undefined {
    if (date >= noLegsFrom) return 'upperOnly';
    if (date >= noMaxFrom) return 'noMax';
    return peakWeeks.some((week) => isWithin(date, week)) ? 'noLegMax' : undefined;
  }

  return (session) => {
    if (session.kind !== 'lift' || session.date > raceDate) return session;
    const { taper: current, ...untapered } = session.detail;
    const taper = current === 'raceWeek' ? current : taperOn(session.date);
    if (taper === current) return session;
    return { ...session, detail: taper ? { ...untapered, taper } : untapered };
  };
}
