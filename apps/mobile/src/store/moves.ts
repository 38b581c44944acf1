import type { CivilDate } from '@rlt/records';

import { daySessionOf } from '@/domain/day/day';
import { proposeMove, type AllowedMove } from '@/domain/schedule/moves';
import { t } from '@/i18n';
import { dateText } from '@/i18n/phrases/dates';
import { sessionName } from '@/i18n/phrases/day';
import { moveAdviceText } from '@/i18n/phrases/moves';

import { dayContext } from './day';
import { saveUndoable, saveWithUndo, type Undo } from './records';
import { hideToast, showToast } from './toast';

/** A move that the athlete must confirm: it is saved with a lift relocated, or not saved yet. */
export interface MovePrompt {
  move: AllowedMove;
  /** Absent while nothing is saved. */
  undo?: Undo;
}

function propose(sessionId: string, to: CivilDate): AllowedMove | null {
  const { records, today } = dayContext();
  const outcome = proposeMove(records, today, sessionId, to);
  if (outcome.verdict !== 'refused') return outcome;
  if (outcome.reason !== 'sameDay') showToast({ message: t(`calendar.refused.${outcome.reason}`) });
  return null;
}

async function saveAsAsked(move: AllowedMove): Promise<void> {
  const session = daySessionOf(dayContext(), move.session.id);
  const moved = t('calendar.move.moved', {
    session: session ? sessionName(session) : '',
    date: dateText(move.to, 'long'),
  });
  const advice = move.verdict === 'clear' ? moveAdviceText(move) : '';
  await saveWithUndo(move.askedEdits, `${moved} ${advice}`.trim());
}

/** Checks a move against the conflict rule, and saves it unless the athlete must be asked first. */
export async function requestMove(sessionId: string, to: CivilDate): Promise<MovePrompt | null> {
  const move = propose(sessionId, to);
  if (!move) return null;
  if (move.verdict === 'clear') {
    await saveAsAsked(move);
    return null;
  }
  // An earlier move's Undo would no longer mean what it says.
  hideToast();
  if (move.verdict === 'conflict') return { move };
  const undo = await saveUndoable(move.edits);
  return undo && { move, undo };
}

export async function undoMove({ undo }: MovePrompt): Promise<void> {
  if (!undo || (await undo())) showToast({ message: t('calendar.move.undone') });
}

/** Puts the session on the day that was asked for, conflict and all. */
export async function moveDespiteConflict({ move, undo }: MovePrompt): Promise<void> {
  if (undo && !(await undo())) return;
  // The calendar may have changed while the question was open.
  const again = propose(move.session.id, move.to);
  if (again) await saveAsAsked(again);
}
