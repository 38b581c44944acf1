import type { RecordSet } from '../records/recordSet';
import { toEasyRun } from '../builder/block';
import { isKeySession } from '../schedule/conflicts';
import { clearSpan, loggedRaces } from '../schedule/raceRest';
import { isRace } from '../schedule/sessionSpec';
import { worksLegs } from './liftSets';
import type { DayLift, DaySession } from './types';

function withoutLegs(records: RecordSet, lift: DayLift): DayLift {
  const sets = lift.sets.filter(({ exercise }) => !worksLegs(exercise, records));
  if (sets.some(({ role }) => role === 'work')) {
    const lostTopSet = lift.adjustment === 'pushed' && !sets.some(({ optional }) => optional);
    return {
      ...lift,
      ...(lostTopSet && { adjustment: 'none', suggested: 'none', skipAdvised: undefined }),
      sets,
      lowerBody: false,
      reliefs: [...lift.reliefs, 'raced'],
    };
  }
  return { ...lift, status: 'skipped', adjustment: 'none', suggested: 'none', cleared: 'raced' };
}

/**
 * In the recovery days after any race that is logged, a key run is run easy and a lift leaves out
 * its leg work. The builder has already cleared the days after a race that it knew of.
 */
export function afterRace(records: RecordSet, session: DaySession): DaySession {
  const { date, planned, log, cleared } = session;
  const isHeavy =
    session.kind === 'lift' ? session.lowerBody : isKeySession(planned) && !isRace(planned);
  if (log || cleared || !isHeavy) return session;
  if (!loggedRaces(records).some((race) => race.date <= date && date <= clearSpan(race).to)) {
    return session;
  }
  if (session.kind === 'lift') return withoutLegs(records, session);
  const easy = toEasyRun(session.planned.detail);
  return {
    ...session,
    adjustment: 'none',
    suggested: 'none',
    reliefs: [...session.reliefs, 'raced'],
    run: { ...easy, km: Math.min(easy.km, session.run.km) },
  };
}
