import type { CivilDate } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet, Txt } from '@/components/ui';
import { daySessionOf } from '@/domain/day/day';
import type { Clash } from '@/domain/schedule/moves';
import { useDayContext } from '@/hooks/useDay';
import { dateText } from '@/i18n/phrases/dates';
import { sessionName } from '@/i18n/phrases/day';
import { adviceText, conflictText, weekdayName } from '@/i18n/phrases/moves';
import { keepAskedDay, undoMove, type MoveQuestion } from '@/store/moves';

function ClashNotice({ clash, to }: { clash: Clash; to?: CivilDate }): ReactElement {
  const { t } = useTranslation();
  const { occupied } = clash;
  const lift = daySessionOf(useDayContext(), clash.lift.id);
  const outcome = to
    ? t('calendar.move.went', { lift: lift ? sessionName(lift) : '', date: dateText(to, 'long') })
    : t('calendar.move.stuck');
  return (
    <Notice
      tone={occupied || !to ? 'warning' : 'info'}
      title={occupied ? t('calendar.move.occupied', { weekday: weekdayName(occupied) }) : undefined}
      message={`${conflictText(clash)} ${outcome}`}
    />
  );
}

interface Props {
  question: MoveQuestion;
  onClose: () => void;
}

/** Says where the conflict rule sent a lift, or warns, before saving, that it found no free day. */
export function MoveQuestionSheet({ question, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { move } = question;
  const answer = (act: (question: MoveQuestion) => Promise<void>) => (): void => {
    onClose();
    void act(question);
  };

  const [relocation] = move.relocations;
  if (move.verdict === 'conflict' || !relocation) {
    const actions = (
      <>
        <Button
          label={t('calendar.move.keep', { weekday: weekdayName(move.to) })}
          onPress={answer(keepAskedDay)}
        />
        <Button kind="outline" label={t('common.cancel')} onPress={onClose} />
      </>
    );
    return (
      <Sheet title={t('calendar.move.noFreeDay')} onClose={onClose} actions={actions}>
        {move.warnings.slice(0, 1).map((clash) => (
          <ClashNotice key={clash.lift.id} clash={clash} />
        ))}
      </Sheet>
    );
  }

  const movedLift = move.session.kind === 'lift';
  const title = t(movedLift ? 'calendar.move.movedTo' : 'calendar.move.liftMovedTo', {
    weekday: weekdayName(relocation.to),
  });
  const keep = t(movedLift ? 'calendar.move.keep' : 'calendar.move.keepLift', {
    weekday: weekdayName(relocation.lift.date),
  });
  const actions = (
    <>
      <Button label={t('calendar.move.accept')} onPress={onClose} />
      <Button kind="outline" label={keep} onPress={answer(keepAskedDay)} />
      <Button kind="link" label={t('common.undo')} onPress={answer(undoMove)} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} actions={actions}>
      {move.relocations.map((one) => (
        <ClashNotice key={one.lift.id} clash={one} to={one.to} />
      ))}
      {move.advice.length > 0 && <Txt>{adviceText(move)}</Txt>}
    </Sheet>
  );
}
