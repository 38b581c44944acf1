import type { CivilDate } from '@rlt/records';

import type { Session } from '@/domain/schedule/calendarIndex';
import type { Conflict } from '@/domain/schedule/conflicts';
import type { AllowedMove, MoveOutcome } from '@/domain/schedule/moves';
import { t } from '@/i18n';

import { dateText } from './dates';
import { runName } from './running';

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
