import type { PrescribedSet } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet } from '@/components/ui';
import { legWorkProblem } from '@/domain/exercises/swapAdvice';
import { plannedExerciseOf } from '@/domain/exercises/swapToday';
import type { LogTarget } from '@/domain/logging/logTarget';
import { exerciseName } from '@/i18n/phrases/exercises';
import { dayContext } from '@/store/day';
import { swapExercise } from '@/store/liftSession';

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
  const [busy, setBusy] = useState(false);
  const names = { from: exerciseName(from), to: exerciseName(to ?? '') };

  async function save(write: () => Promise<boolean>): Promise<void> {
    setBusy(true);
    if (await write()) onClose();
    else setBusy(false);
  }
  const today = (): Promise<boolean> =>
    swapExercise(target, from, to, t(to ? 'gym.menu.swapped' : 'gym.menu.dropped'));

  return (
    <Sheet title={t(to ? 'gym.menu.swapFor' : 'gym.menu.dropTitle', names)} onClose={onClose}>
      {problem && <Notice tone="warning" message={t(`gym.menu.${problem}`)} />}
      <Button label={t('gym.menu.today')} disabled={busy} onPress={() => void save(today)} />
    </Sheet>
  );
}
