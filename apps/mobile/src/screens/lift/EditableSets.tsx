import type { LoggedSet } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SetTable } from '@/components/lifting/SetTable';
import { Button } from '@/components/ui';
import { withSeenSets } from '@/domain/records/merge';
import {
  hasRoomForSet,
  withoutSet,
  withSet,
  withSetChanged,
  type LiftSets,
} from '@/domain/logging/liftLog';
import { setLinesOf, type SetLine } from '@/domain/logging/setLines';
import type { LogTarget } from '@/domain/logging/logTarget';
import { useUnits } from '@/hooks/useAthlete';
import { useStableCallback } from '@/hooks/useStableCallback';
import { exerciseName, setName } from '@/i18n/phrases/lifting';
import { changeLift } from '@/store/liftSession';

import { SetSheet } from './SetSheet';

interface Props {
  target: LogTarget;
  liftSets: LiftSets;
  currentIndex?: number;
  /** Takes a set that is still to do. Without it, that set is filled in on the spot. */
  onChoose?: (index: number) => void;
  onOptions: (exercise: string) => void;
}

type Spot = Pick<SetLine, 'index' | 'place'>;

const BLANK_SET: LoggedSet = { exercise: 'squat', reps: 5, kg: 0 };

export function EditableSets({
  target,
  liftSets,
  currentIndex,
  onChoose,
  onOptions,
}: Props): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits().weight;
  const [picked, setPicked] = useState<Spot & { seen: LiftSets }>();

  const pick = useStableCallback((line: Spot): void => {
    if (onChoose && line.place === undefined && line.index !== undefined) onChoose(line.index);
    else setPicked({ ...line, seen: liftSets });
  });

  function sheetFor({ index, place }: Spot, seen: LiftSets): ReactElement {
    const logged = seen.sets[place ?? -1];
    const { exercise, reps, kg } =
      liftSets.prescribed?.[index ?? -1] ?? liftSets.sets.at(-1) ?? BLANK_SET;
    const save = (set: LoggedSet): Promise<boolean> =>
      changeLift(target, (log) =>
        place === undefined
          ? withSet(log, set)
          : withSeenSets(log, seen.sets, (old) => withSetChanged(old, place, set)),
      );
    const remove = (at: number): Promise<boolean> =>
      changeLift(
        target,
        (log) => withSeenSets(log, seen.sets, (old) => withoutSet(old, at)),
        t('lifting.logger.setDeleted'),
      );
    const line = setLinesOf(seen).find((each) => each.index === index && each.place === place);
    const title = line
      ? t('lifting.logger.setTitle', { exercise: exerciseName(line.exercise), set: setName(line) })
      : t('lifting.logger.addSet');
    return (
      <SetSheet
        title={title}
        set={logged ?? { exercise, reps, kg, index }}
        unit={unit}
        onSave={save}
        onDelete={place === undefined ? undefined : () => remove(place)}
        onClose={() => setPicked(undefined)}
      />
    );
  }

  return (
    <>
      <SetTable
        lines={setLinesOf(liftSets)}
        currentIndex={currentIndex}
        unit={unit}
        onPick={pick}
        onOptions={onOptions}
      />
      {hasRoomForSet(liftSets) && (
        <Button
          kind="outline"
          icon="add"
          label={t('lifting.logger.addSet')}
          onPress={() => pick({})}
        />
      )}
      {picked && sheetFor(picked, picked.seen)}
    </>
  );
}
