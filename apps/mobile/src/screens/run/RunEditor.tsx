import { zodResolver } from '@hookform/resolvers/zod';
import type { CivilDate, RunLog } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '@/components/forms/DiscardSheet';
import { Button, Card, ConfirmSheet, Page, ToggleRow, Txt } from '@/components/ui';
import type { DayRun } from '@/domain/day/types';
import { put, type Saved } from '@/domain/journal/journal';
import { linkTo, newRunLog, paceDoubt, workoutDate } from '@/domain/logging/runLog';
import { tiesFor } from '@/domain/logging/runTies';
import { findRun, isLoggable } from '@/domain/logging/target';
import type { StoreWorkout } from '@/domain/readings/workouts';
import { resultAfterEdit } from '@/domain/running/results';
import { readNumber } from '@/domain/units/typed';
import { toKm } from '@/domain/units/units';
import { useUnits } from '@/hooks/useAthlete';
import { useDayContext } from '@/hooks/useDay';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNewId } from '@/hooks/useNewId';
import { useOpened } from '@/hooks/useOpened';
import { dateText } from '@/i18n/phrases/dates';
import { clockText, distanceText, paceText } from '@/i18n/phrases/measures';
import { runTitle } from '@/i18n/phrases/running';
import { useHealth } from '@/store/health';
import { saveWithUndo } from '@/store/journal';

import { DeleteLog } from '../logging/DeleteLog';
import { leaveLogger } from '../logging/route';
import { goBack } from '../shell/goBack';
import { fieldsOf, runRules, type RunValues } from './runForm';
import { RunInputs } from './RunInputs';
import { WorkoutOffers } from './WorkoutOffers';

interface Props {
  date: CivilDate;
  session?: DayRun;
  log?: Saved<RunLog>;
}

export function RunEditor({ date, session, log: found }: Props): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const context = useDayContext();
  const { journal, today } = context;
  const now = found && (findRun(context, { logId: found.id }).log ?? found);
  const [log, overNow] = useOpened('SessionLog', now);
  const id = useNewId();
  const hasStore = useHealth((state) => state.access === 'granted');
  const [picked, setPicked] = useState<StoreWorkout>();
  const [doubted, setDoubted] = useState<RunValues>();

  const unit = units.distance;
  const filled = log?.run ?? { km: session?.run.km };
  const { control, handleSubmit, formState, getValues, reset } = useForm({
    defaultValues: fieldsOf(date, filled, unit),
    resolver: zodResolver(runRules(today, unit, (picked ?? filled).km)),
  });
  const typedDate = useWatch({ control, name: 'date' });
  // A run on another day is not that workout, and must leave it to be imported.
  const workout = picked && workoutDate(picked) === typedDate ? picked : undefined;
  const km = toKm(readNumber(useWatch({ control, name: 'km' })) ?? 0, unit);
  const ties = tiesFor(context, { date: typedDate, km }, { session, log });
  // A choice holds for the day that it was made for.
  const [choice, setChoice] = useState<{ date: CivilDate; id?: string }>();
  const isChosen = choice?.date === typedDate;
  const planned = isChosen ? ties.options.find((run) => run.id === choice.id) : ties.likely;
  const isRetied = planned?.id !== session?.id;
  const guard = useLeaveGuard(formState.isDirty || (!!log && isRetied));

  function choose(next?: StoreWorkout): void {
    if (next?.id === workout?.id) return;
    setPicked(next);
    const fields = { ...fieldsOf(typedDate, next ?? filled, unit), effort: getValues('effort') };
    reset(fields, { keepDefaultValues: true });
  }

  async function save({ date: day, ...run }: RunValues): Promise<void> {
    setDoubted(undefined);
    const typed = log
      ? { ...log, ...(isRetied && linkTo(planned)), date: day, run: { ...log.run, ...run } }
      : newRunLog(id, { date: day, run, session: planned, workout });
    const saved = overNow(typed);
    const edits = [put('SessionLog', saved), ...(now ? resultAfterEdit(journal, now, saved) : [])];
    if (!(await saveWithUndo(edits, t('runLog.saved')))) return;
    guard.leave(() => leaveLogger(!log && date === today));
  }

  const submit = handleSubmit((values) =>
    paceDoubt(values.km, values.durationSec) ? setDoubted(values) : save(values),
  );
  const doubt = doubted && paceDoubt(doubted.km, doubted.durationSec);

  return (
    <Page
      title={t(log ? 'runLog.editTitle' : 'runLog.title')}
      subtitle={
        planned
          ? t('runLog.planned', { run: runTitle(planned.run, units) })
          : dateText(isLoggable(typedDate, today) ? typedDate : date, 'long')
      }
      onBack={goBack}
      dock={
        <>
          {/* A typed field takes the focus when it is refused, but the effort may be out of view. */}
          {formState.errors.effort && (
            <Txt as="label" ink="red" center>
              {t('runLog.effortFirst')}
            </Txt>
          )}
          <Button
            label={t('runLog.save')}
            busy={formState.isSubmitting}
            onPress={() => void submit()}
          />
        </>
      }
    >
      {ties.options.length > 0 && (
        <Card>
          {ties.options.map((run) => (
            <ToggleRow
              key={run.id}
              title={t(run.date === typedDate ? 'runLog.isPlanned' : 'runLog.isPlannedFor', {
                date: dateText(run.date),
              })}
              note={runTitle(run.run, units)}
              on={run === planned}
              onChange={(on) => setChoice({ date: typedDate, id: on ? run.id : undefined })}
            />
          ))}
        </Card>
      )}
      {!log && hasStore && isLoggable(typedDate, today) && (
        <WorkoutOffers
          date={typedDate}
          plannedKm={(planned ?? ties.options[0])?.run.km}
          chosen={workout}
          onChoose={choose}
        />
      )}
      <RunInputs control={control} />
      {log && <DeleteLog log={log} onDeleted={() => guard.leave(goBack)} />}
      {doubt && (
        <ConfirmSheet
          title={t('runLog.doubt.title')}
          message={t(`runLog.doubt.${doubt}`, {
            distance: distanceText(doubted.km, unit, 0.01),
            time: clockText(doubted.durationSec),
            pace: paceText(doubted.durationSec / doubted.km, unit),
          })}
          confirmLabel={t('runLog.doubt.confirm')}
          onConfirm={() => void save(doubted)}
          onClose={() => setDoubted(undefined)}
        />
      )}
      <DiscardSheet guard={guard} />
    </Page>
  );
}
