import type { CivilDate } from '@rlt/records';

import type { Session } from '@/domain/schedule/calendarIndex';
import type { Conflict } from '@/domain/schedule/conflicts';
import type { AllowedMove, MoveOutcome } from '@/domain/schedule/moves';
import { isFixedRun, plannedDate, type DatedSession } from '@/domain/schedule/sessionSpec';
import type { Units } from '@/domain/units/units';
import { t } from '@/i18n';

import { dateText } from './dates';
import { runName, runTitle } from './running';

export const weekdayName = (date: CivilDate): string => dateText(date, 'weekday');

export const moveAdviceText = ({ advice }: AllowedMove): string =>
  advice.map((one) => t(`calendar.advice.${one}`)).join(' ');

/** "Legs on Wednesday would follow the intervals on Tuesday." */
export const conflictText = ({ run, lift }: Conflict<Session>): string =>
  t('calendar.move.why', {
    asked: weekdayName(lift.date),
    run: run.kind === 'run' ? runName(run.detail).toLowerCase() : '',
    runDay: weekdayName(run.date),
  });

/** What a move would come to, in a line; empty when there is nothing to say. */
export function moveOutcomeText(outcome: MoveOutcome): string {
  if (outcome.verdict === 'refused') return t(`calendar.refused.${outcome.reason}`);
  if (outcome.verdict === 'conflict') return t('calendar.move.wouldClash');
  const [relocation] = outcome.relocations;
  return relocation
    ? t('calendar.move.wouldGo', { weekday: weekdayName(relocation.to) })
    : moveAdviceText(outcome);
}

/** What became of a session since it was planned, or that it is a fixed run. */
export function changeNotes(session: DatedSession, units: Units): string[] {
  const { date, movedFrom = date, editedFrom } = session;
  return [
    movedFrom !== date && t('today.session.movedFrom', { day: dateText(movedFrom) }),
    editedFrom && t('calendar.edit.was', { run: runTitle(editedFrom, units).toLowerCase() }),
    isFixedRun(session) && t('calendar.edit.fixed'),
  ].filter((note) => typeof note === 'string');
}

/** The same in a word, for a list. */
export function changeTag(session: DatedSession): string | undefined {
  if (plannedDate(session) !== session.date) return t('calendar.tag.moved');
  if (session.editedFrom) return t('calendar.tag.edited');
  return isFixedRun(session) ? t('calendar.tag.fixed') : undefined;
}
