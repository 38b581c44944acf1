import type { DayNote } from '@rlt/records';

import { absenceEffectOn, PARTS_OF } from '../day/absenceEffect';
import { editDayNote, isChangeable, noteOn, setSessionChoice } from '../day/choices';
import { daySessionOf, trainingDayOn } from '../day/day';
import type { DayContext, DayRun, DaySession } from '../day/types';
import type { Edit } from '../records/recordSet';
import { isKeySession } from '../schedule/conflicts';
import { isHardRun, isRace } from '../schedule/sessionSpec';
import { betterDayActions, nextWeekActions } from './betterDay';
import { previewOf, withEdits } from './preview';
import type { OfferAction, OfferOf } from './types';

type RedDayOffer = (OfferOf<'keyRunEased'> | OfferOf<'redLongRun'>) & { session: DayRun };

export const cutShort = ({ records }: DayContext, session: DayRun): OfferAction => ({
  kind: 'cut',
  edits: [setSessionChoice(records, session, { relief: 'cut' })],
});

function shorterActions(context: DayContext, session: DayRun): OfferAction[] {
  const edits = [setSessionChoice(context.records, session, { shorter: true })];
  const after = daySessionOf(withEdits(context, edits), session.id);
  const keepsPace = after?.kind === 'run' && !after.cleared && isHardRun(after.run);
  return keepsPace ? [{ kind: 'shorter', edits }] : [];
}

/** The whole workout later this week is best, then part of it today, then all of it next week. */
function rescueActions(context: DayContext, session: DayRun): OfferAction[] {
  const thisWeek = betterDayActions(context, session);
  const shorter = shorterActions(context, session);
  return [...thisWeek, ...shorter, ...(thisWeek.length ? [] : nextWeekActions(context, session))];
}

/** Offers for a red day that eases or clears a key run, or leaves a long run at full length. */
export function redDayOffers(context: DayContext): RedDayOffer[] {
  const { band, sessions } = trainingDayOn(context, context.today);
  const isDrained = noteOn(context.records, context.today)?.feeling === 'drained';
  if (band !== 'red' && !isDrained) return [];
  // An absence or its ramp has taken the workout already.
  const absence = absenceEffectOn(context.records.Absence, context.today, PARTS_OF.run)?.absence;
  if (absence && absence.reason !== 'slump') return [];
  return sessions.flatMap((session): RedDayOffer[] => {
    if (session.kind !== 'run' || !isKeySession(session.planned) || isRace(session.planned)) {
      return [];
    }
    const key = `rescue ${session.id} ${session.date}`;
    const isLost = session.adjustment === 'eased' && !isHardRun(session.run);
    if (session.cleared === 'rest' || (isChangeable(session) && isLost)) {
      return [{ kind: 'keyRunEased', key, session, actions: rescueActions(context, session) }];
    }
    const isEased = session.reliefs.some((relief) => relief !== 'capped');
    if (!isChangeable(session) || session.run.type !== 'long' || isEased) return [];
    const actions = [...betterDayActions(context, session), cutShort(context, session)];
    return [{ kind: 'redLongRun', key, session, actions }];
  });
}

/** The answer to "How do you feel?". Any new answer takes back the easing that the last one led to. */
export const reportFeeling = (
  { records, today }: DayContext,
  feeling: DayNote['feeling'],
): Edit[] =>
  noteOn(records, today)?.feeling === feeling
    ? []
    : [editDayNote(records, today, { feeling, eased: undefined })];

/** A red day's easing, for an athlete who feels drained. */
export function drainedOffers(
  context: DayContext,
): (OfferOf<'drained'> & { session: DaySession })[] {
  const { records, today } = context;
  if (noteOn(records, today)?.feeling !== 'drained') return [];
  const edits = [editDayNote(records, today, { eased: true })];
  const [first] = previewOf(context, edits, { from: today, to: today });
  const actions = [{ kind: 'easeDay', edits }];
  return first
    ? [{ kind: 'drained', key: `drained ${today}`, session: first.before, actions }]
    : [];
}
