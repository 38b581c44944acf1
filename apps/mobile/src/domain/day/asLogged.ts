import type { Relief, RunLog } from '@rlt/records';

import type { DaySession } from './types';

export const storedReliefs = ({ reliefs }: DaySession): Relief[] =>
  reliefs.filter((relief) => relief !== 'raced');

/** What a log keeps of its session, so that no later absence or choice rewrites it. */
export const askedOf = (session: DaySession): Pick<RunLog, 'reliefs' | 'asked'> => ({
  reliefs: storedReliefs(session),
  ...(session.kind === 'run' && { asked: session.run }),
});

/** A session as it stood when it was logged. A log of format 1 does not say, and changes nothing. */
export function asLogged(session: DaySession): DaySession {
  const reliefs = session.log?.reliefs;
  if (!reliefs) return session;
  return session.kind === 'run'
    ? { ...session, reliefs, run: session.log?.asked ?? session.run }
    : { ...session, reliefs };
}
