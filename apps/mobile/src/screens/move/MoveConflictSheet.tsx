import type { CivilDate } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet, Txt } from '@/components/ui';
import { daySessionOf } from '@/domain/day/day';
import type { MoveConflict } from '@/domain/schedule/moves';
import { useDayContext } from '@/hooks/useDay';
import { dateText } from '@/i18n/phrases/dates';
import { easedAwayText, sessionName } from '@/i18n/phrases/day';
import { moveAdviceText, conflictText, weekdayName } from '@/i18n/phrases/moves';
import { moveDespiteConflict, undoMove, type MovePrompt } from '@/store/moves';

function ConflictNotice({
  conflict,
  to,
}: {
  conflict: MoveConflict;
  to?: CivilDate;
}): ReactElement {
  const { t } = useTranslation();
  const { occupied } = conflict;
  const context = useDayContext();
  const lift = daySessionOf(context, conflict.lift.id);
  const eased = easedAwayText(daySessionOf(context, conflict.run.id));
  const outcome = to
    ? t('calendar.move.went', { lift: lift ? sessionName(lift) : '', date: dateText(to, 'long') })
    : t('calendar.move.stuck');
  return (
    <Notice
      tone={occupied || !to ? 'warning' : 'info'}
      title={occupied ? t('calendar.move.occupied', { weekday: weekdayName(occupied) }) : undefined}
      message={[conflictText(conflict), eased, outcome].filter(Boolean).join(' ')}
    />
  );
}

interface Props {
  question: MovePrompt;
  onClose: () => void;
}

/** Says where the conflict rule sent a lift, or warns, before saving, that it found no free day. */
export function MoveConflictSheet({ question, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { move } = question;
  const answer = (act: (question: MovePrompt) => Promise<void>) => (): void => {
    onClose();
    void act(question);
  };

  const [relocation] = move.relocations;
  if (move.verdict === 'conflict' || !relocation) {
    const actions = (
      <>
        <Button
          label={t('calendar.move.keep', { weekday: weekdayName(move.to) })}
          onPress={answer(moveDespiteConflict)}
        />
        <Button kind="outline" label={t('common.cancel')} onPress={onClose} />
      </>
    );
    return (
      <Sheet title={t('calendar.move.noFreeDay')} onClose={onClose} actions={actions}>
        {move.warnings.slice(0, 1).map((conflict) => (
          <ConflictNotice key={conflict.lift.id} conflict={conflict} />
        ))}
      </Sheet>
    );
  }

  const movedLift = move.session.id === relocation.lift.id;
  const title = t(movedLift ? 'calendar.move.movedTo' : 'calendar.move.liftMovedTo', {
    weekday: weekdayName(relocation.to),
  });
  const keep = t(movedLift ? 'calendar.move.keep' : 'calendar.move.keepLift', {
    weekday: weekdayName(relocation.lift.date),
  });
  const actions = (
    <>
      <Button label={t('calendar.move.accept')} onPress={onClose} />
      <Button kind="outline" label={keep} onPress={answer(moveDespiteConflict)} />
      <Button kind="link" label={t('common.undo')} onPress={answer(undoMove)} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} actions={actions}>
      {move.relocations.map((one) => (
        <ConflictNotice key={one.lift.id} conflict={one} to={one.to} />
      ))}
      {move.advice.length > 0 && <Txt>{moveAdviceText(move)}</Txt>}
    </Sheet>
  );
}
