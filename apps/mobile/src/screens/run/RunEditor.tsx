import { zodResolver } from '@hookform/resolvers/zod';
import type { CivilDate, RunLog } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '@/components/forms/DiscardSheet';
import { Button, Card, ConfirmSheet, Page, ToggleRow, Txt } from '@/components/ui';
import type { DayRun } from '@/domain/day/types';
import { putRecord, type Saved } from '@/domain/records/recordSet';
import { plannedRunLink, newRunLog, paceWarning, workoutDate } from '@/domain/logging/runLog';
import { runLinksFor } from '@/domain/logging/runLinks';
import { findRun, isLoggable } from '@/domain/logging/logTarget';
import type { HealthWorkout } from '@/domain/readings/workouts';
import { readNumber } from '@/domain/units/parseInput';
import { toKm } from '@/domain/units/units';
import { useUnits } from '@/hooks/useAthlete';
import { useDayContext } from '@/hooks/useDay';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNewId } from '@/hooks/useNewId';
import { useEditBase } from '@/hooks/useEditBase';
import { dateText } from '@/i18n/phrases/dates';
import { clockText, distanceText, paceText } from '@/i18n/phrases/measures';
import { runTitle } from '@/i18n/phrases/running';
import { useHealth } from '@/store/health';
import { saveWithUndo } from '@/store/records';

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
  const { today } = context;
  const now = found && (findRun(context, { logId: found.id }).log ?? found);
  const [log, overNow] = useEditBase('SessionLog', now);
  const id = useNewId();
  const hasStore = useHealth((state) => state.access === 'granted');
  const [picked, setPicked] = useState<HealthWorkout>();
  const [valuesToConfirm, setValuesToConfirm] = useState<RunValues>();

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
  const ties = runLinksFor(context, { date: typedDate, km }, { session, log });
  // A choice holds for the day that it was made for.
  const [choice, setChoice] = useState<{ date: CivilDate; id?: string }>();
  const isChosen = choice?.date === typedDate;
  const planned = isChosen ? ties.options.find((run) => run.id === choice.id) : ties.likely;
  const isRetied = planned?.id !== session?.id;
  const guard = useLeaveGuard(formState.isDirty || (!!log && isRetied));

  function choose(next?: HealthWorkout): void {
    if (next?.id === workout?.id) return;
    setPicked(next);
    const fields = { ...fieldsOf(typedDate, next ?? filled, unit), effort: getValues('effort') };
    reset(fields, { keepDefaultValues: true });
  }

  async function save({ date: day, ...run }: RunValues): Promise<void> {
    setValuesToConfirm(undefined);
    const typed = log
      ? { ...log, ...(isRetied && plannedRunLink(planned)), date: day, run: { ...log.run, ...run } }
      : newRunLog(id, { date: day, run, session: planned, workout });
    const saved = overNow(typed);
    const edits = [putRecord('SessionLog', saved)];
    if (!(await saveWithUndo(edits, t('runLog.saved')))) return;
    guard.leave(() => leaveLogger(!log && date === today));
  }

  const submit = handleSubmit((values) =>
    paceWarning(values.km, values.durationSec) ? setValuesToConfirm(values) : save(values),
  );
  const warning = valuesToConfirm && paceWarning(valuesToConfirm.km, valuesToConfirm.durationSec);

  return (
    <Page
      title={t(log ? 'runLog.editTitle' : 'runLog.title')}
      subtitle={
        planned
          ? t('runLog.planned', { run: runTitle(planned.run, units) })
          : dateText(isLoggable(typedDate, today) ? typedDate : date, 'long')
      }
      onBack={goBack}
      bottomBar={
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
      {warning && (
        <ConfirmSheet
          title={t('runLog.paceWarning.title')}
          message={t(`runLog.paceWarning.${warning}`, {
            distance: distanceText(valuesToConfirm.km, unit, 0.01),
            time: clockText(valuesToConfirm.durationSec),
            pace: paceText(valuesToConfirm.durationSec / valuesToConfirm.km, unit),
          })}
          confirmLabel={t('runLog.paceWarning.confirm')}
          onConfirm={() => void save(valuesToConfirm)}
          onClose={() => setValuesToConfirm(undefined)}
        />
      )}
      <DiscardSheet guard={guard} />
    </Page>
  );
}
