import type { CivilDate } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Txt } from '@/components/ui';
import { isChangeable } from '@/domain/day/choices';
import type { DayContext, DayRun } from '@/domain/day/types';
import { sessionsIn } from '@/domain/offers/preview';
import { weekOf, type DateSpan } from '@/domain/time/civil';
import { exportWorkouts } from '@/store/workoutExport';

interface Props {
  context: DayContext;
  date: CivilDate;
}

/** Exports the day's run, or those of its week that are still to do. Nothing on a day with none. */
export function WatchExport({ context, date }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const runsIn = (span: DateSpan): DayRun[] =>
    sessionsIn(context, span)
      .filter((session) => session.kind === 'run')
      .filter(isChangeable);
  const ofDay = runsIn({ from: date, to: date });
  if (ofDay.length === 0) return null;

  const ofWeek = isOpen ? runsIn(weekOf(date)) : [];
  const actions = (
    <>
      <Button label={t('coaching.file.day')} onPress={() => void exportWorkouts(ofDay)} />
      {ofWeek.length > ofDay.length && (
        <Button
          kind="outline"
          label={t('coaching.file.week', { runs: ofWeek.length })}
          onPress={() => void exportWorkouts(ofWeek)}
        />
      )}
    </>
  );
  return (
    <>
      <Button kind="link" label={t('coaching.file.open')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('coaching.file.open')} onClose={() => setOpen(false)} actions={actions}>
          <Txt>{t('coaching.file.how')}</Txt>
          <Txt ink="muted">{t('coaching.file.untried')}</Txt>
        </Sheet>
      )}
    </>
  );
}
