import type { CivilDate } from '@rlt/records';

import { daySessionOf } from '@/domain/day/day';
import type { ChangeRequest } from '@/domain/schedule/changeRequest';
import { proposeChange, type AllowedMove } from '@/domain/schedule/moves';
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

function propose(sessionId: string, request: ChangeRequest): AllowedMove | null {
  const { records, today } = dayContext();
  const outcome = proposeChange(records, today, sessionId, request);
  if (outcome.verdict !== 'refused') return outcome;
  if (outcome.reason !== 'sameDay') showToast({ message: t(`calendar.refused.${outcome.reason}`) });
  return null;
}

async function saveAsAsked(move: AllowedMove): Promise<void> {
  const session = daySessionOf(dayContext(), move.session.id);
  const moved = t(`calendar.move.done.${move.request.kind}`, {
    session: session ? sessionName(session) : '',
    from: dateText(move.session.date, 'long'),
    date: dateText(move.to, 'long'),
  });
  const advice = move.verdict === 'clear' ? moveAdviceText(move) : '';
  await saveWithUndo(move.askedEdits, `${moved} ${advice}`.trim());
}

/** Checks a change against the conflict rule, and saves it unless the athlete must be asked first. */
export async function requestChange(
  sessionId: string,
  request: ChangeRequest,
): Promise<MovePrompt | null> {
  const move = propose(sessionId, request);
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

export const requestMove = (sessionId: string, to: CivilDate): Promise<MovePrompt | null> =>
  requestChange(sessionId, { kind: 'move', to });

export async function undoMove({ undo }: MovePrompt): Promise<void> {
  if (!undo || (await undo())) showToast({ message: t('calendar.move.undone') });
}

/** Puts the session on the day that was asked for, conflict and all. */
export async function moveDespiteConflict({ move, undo }: MovePrompt): Promise<void> {
  if (undo && !(await undo())) return;
  // The calendar may have changed while the question was open.
  const again = propose(move.session.id, move.request);
  if (again) await saveAsAsked(again);
}
