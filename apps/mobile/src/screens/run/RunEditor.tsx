import { zodResolver } from '@hookform/resolvers/zod';
import type { CivilDate, RunLog } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '@/components/forms/DiscardSheet';
import { ConfirmSheet, Page, ToggleRow } from '@/components/ui';
import type { DayRun } from '@/domain/day/types';
import type { Saved } from '@/domain/records/recordSet';
import {
  courseToCount,
  plannedRunLink,
  newRunLog,
  paceWarning,
  workoutDate,
} from '@/domain/logging/runLog';
import { runLinksFor, type RunLinks } from '@/domain/logging/runLinks';
import { findRun, isLoggable } from '@/domain/logging/logTarget';
import type { HealthWorkout } from '@/domain/readings/workouts';
import { mainSetKm } from '@/domain/running/mainSet';
import { typedResultFor, withResult } from '@/domain/running/resultCopies';
import { resultOfLog } from '@/domain/running/results';
import { readNumber } from '@/domain/units/parseInput';
import { toKm } from '@/domain/units/units';
import { useUnits } from '@/hooks/useAthlete';
import { useDayContext } from '@/hooks/useDay';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNewId } from '@/hooks/useNewId';
import { useEditBase } from '@/hooks/useEditBase';
import { dateText } from '@/i18n/phrases/dates';
import { clockText, distanceText, paceText } from '@/i18n/phrases/measures';
import { courseName } from '@/i18n/phrases/paces';
import { useHealth } from '@/store/health';
import { saveWithUndo } from '@/store/records';

import { DeleteLog } from '../logging/DeleteLog';
import { leaveLogger } from '../logging/route';
import { useSecondLook } from '../race/useSecondLook';
import { goBack } from '../shell/goBack';
import { PlannedRunChoice } from './PlannedRunChoice';
import { fieldsOf, runRules, type RunFields, type RunValues } from './runForm';
import { RunInputs } from './RunInputs';
import { SaveRunBar } from './SaveRunBar';
import { WorkoutInput } from './WorkoutInput';
import { WorkoutOffers } from './WorkoutOffers';

interface Props {
  date: CivilDate;
  session?: DayRun;
  log?: Saved<RunLog>;
}

export function RunEditor({ date, session, log: found }: Props): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits().distance;
  const context = useDayContext();
  const { records, today } = context;
  const now = found && (findRun(context, { logId: found.id }).log ?? found);
  const [log, overNow] = useEditBase('SessionLog', now);
  const id = useNewId();
  const hasStore = useHealth((state) => state.access === 'granted');
  const [picked, setPicked] = useState<HealthWorkout>();
  const [valuesToConfirm, setValuesToConfirm] = useState<RunValues>();

  // A choice holds for the day that it was made for.
  const [choice, setChoice] = useState<{ date: CivilDate; id?: string }>();
  const secondLook = useSecondLook();
  const counted = log && (log.race ?? typedResultFor(records, log));
  const [isResult, setIsResult] = useState(!log || !!counted);

  function plannedFor(
    day: CivilDate,
    distance: string,
  ): { km: number; ties: RunLinks; planned?: DayRun } {
    const km = toKm(readNumber(distance) ?? 0, unit);
    const ties = runLinksFor(context, { date: day, km }, { session, log });
    const chosen = ties.options.find((run) => run.id === choice?.id);
    return { km, ties, planned: choice?.date === day ? chosen : ties.likely };
  }
  const filled = log?.run ?? { km: session?.run.km };
  const { control, handleSubmit, formState, getValues, reset } = useForm<
    RunFields,
    unknown,
    RunValues
  >({
    defaultValues: fieldsOf(date, filled, unit, session?.run),
    resolver: (fields, ...rest) => {
      const asked = plannedFor(fields.date, fields.km).planned?.run;
      return zodResolver(runRules(today, unit, (picked ?? filled).km, asked))(fields, ...rest);
    },
  });
  const typedDate = useWatch({ control, name: 'date' });
  // A run on another day is not that workout, and must leave it to be imported.
  const workout = picked && workoutDate(picked) === typedDate ? picked : undefined;
  const { km, ties, planned } = plannedFor(typedDate, useWatch({ control, name: 'km' }));
  const isRetied = planned?.id !== session?.id;
  const courseKm = courseToCount(km, planned?.run, counted?.km);
  const guard = useLeaveGuard(formState.isDirty || (!!log && (isRetied || isResult !== !!counted)));

  function choose(next?: HealthWorkout): void {
    if (next?.id === workout?.id) return;
    setPicked(next);
    const { effort, mainSetPaceSec } = getValues();
    const fields = { ...fieldsOf(typedDate, next ?? filled, unit), effort, mainSetPaceSec };
    reset(fields, { keepDefaultValues: true });
  }

  async function save({ date: day, ...run }: RunValues): Promise<void> {
    setValuesToConfirm(undefined);
    const typed = log
      ? { ...log, ...(isRetied && plannedRunLink(planned)), date: day, run: { ...log.run, ...run } }
      : newRunLog(id, { date: day, run, session: planned, workout });
    const trialKm =
      planned?.run.timeTrial && run.mainSetPaceSec ? mainSetKm(planned.run) : undefined;
    const raceKm = trialKm ?? (isResult ? courseKm : undefined);
    const { log: saved, edits } = withResult(records, overNow(typed), now, {
      raceKm,
      isTrial: !!trialKm,
    });
    const result = resultOfLog(saved);
    const isNew = result?.timeSec !== (now && resultOfLog(now))?.timeSec;
    await secondLook.check(isNew ? result : undefined, async () => {
      if (!(await saveWithUndo(edits, t('runLog.saved')))) return;
      guard.leave(() => leaveLogger(!log && date === today));
    });
  }

  const submit = handleSubmit((values) =>
    paceWarning(values.km, values.durationSec) ? setValuesToConfirm(values) : save(values),
  );
  const warning = valuesToConfirm && paceWarning(valuesToConfirm.km, valuesToConfirm.durationSec);

  return (
    <Page
      title={t(log ? 'runLog.editTitle' : 'runLog.title')}
      subtitle={dateText(isLoggable(typedDate, today) ? typedDate : date, 'long')}
      onBack={goBack}
      bottomBar={<SaveRunBar control={control} onSave={() => void submit()} />}
    >
      <PlannedRunChoice
        runs={ties.options}
        chosen={planned}
        date={typedDate}
        onChoose={(run) => setChoice({ date: typedDate, id: run?.id })}
      />
      {!log && hasStore && isLoggable(typedDate, today) && (
        <WorkoutOffers
          date={typedDate}
          plannedKm={(planned ?? ties.options[0])?.run.km}
          chosen={workout}
          onChoose={choose}
        />
      )}
      <RunInputs control={control}>
        {planned && mainSetKm(planned.run) > 0 && (
          <WorkoutInput control={control} asked={planned.run} date={planned.date} />
        )}
        {courseKm ? (
          <ToggleRow
            title={t('coaching.form.raced')}
            note={t('coaching.form.racedNote', { race: courseName(courseKm, unit) })}
            on={isResult}
            onChange={setIsResult}
          />
        ) : null}
      </RunInputs>
      {secondLook.sheet}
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
