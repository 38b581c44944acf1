import type { PrescribedSet } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet } from '@/components/ui';
import { legWorkProblem } from '@/domain/exercises/swapAdvice';
import { plannedExerciseOf } from '@/domain/exercises/swapToday';
import { liftLogAt, type LogTarget } from '@/domain/logging/logTarget';
import { exerciseName } from '@/i18n/phrases/exercises';
import { dayContext } from '@/store/day';
import { useEntitled } from '@/store/entitlement';
import { beginLift, swapExercise } from '@/store/liftSession';

import { saveSwap } from '../workouts/saveSwap';

interface Props {
  target: LogTarget;
  sets: readonly PrescribedSet[];
  from: string;
  /** Null leaves the exercise out. */
  to: string | null;
  onClose: () => void;
}

/** Asks whether a swap is for this lift or for good. */
export function SwapScopeSheet({ target, sets, from, to, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [problem] = useState(() => to && legWorkProblem(dayContext(), target, to));
  const entitled = useEntitled();
  const [busy, setBusy] = useState(false);
  const names = { from: exerciseName(from), to: exerciseName(to ?? '') };

  async function save(write: () => Promise<boolean>): Promise<void> {
    setBusy(true);
    if (await write()) onClose();
    else setBusy(false);
  }

  // Before the first set, the logger has its own way back to the plan.
  const isBegun = (): boolean => !!liftLogAt(dayContext().records, target);
  const message = t(to ? 'gym.menu.swapped' : 'gym.menu.dropped');
  const today = (): Promise<boolean> =>
    swapExercise(target, from, to, isBegun() ? message : undefined);

  const always = async (): Promise<boolean> =>
    (await swapExercise(target, from, to)) &&
    (await beginLift(target)) &&
    saveSwap(plannedExerciseOf(sets, from), to);

  return (
    <Sheet title={t(to ? 'gym.menu.swapFor' : 'gym.menu.dropTitle', names)} onClose={onClose}>
      {problem && <Notice tone="warning" message={t(`gym.menu.${problem}`)} />}
      <Button label={t('gym.menu.today')} disabled={busy} onPress={() => void save(today)} />
      {entitled && (
        <Button
          kind="outline"
          label={t('gym.menu.always')}
          disabled={busy}
          onPress={() => void save(always)}
        />
      )}
    </Sheet>
  );
}
