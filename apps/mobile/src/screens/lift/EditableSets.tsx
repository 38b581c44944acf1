import type { LoggedSet } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SetTable } from '@/components/lifting/SetTable';
import { Button } from '@/components/ui';
import { withSeenSets } from '@/domain/journal/merge';
import {
  hasRoomForSet,
  withoutSet,
  withSet,
  withSetChanged,
  type LiftSheet,
} from '@/domain/logging/liftLog';
import { linesOf, type SetLine } from '@/domain/logging/lines';
import type { LogTarget } from '@/domain/logging/target';
import { useUnits } from '@/hooks/useAthlete';
import { exerciseName, setName } from '@/i18n/phrases/lifting';
import { changeLift } from '@/store/liftSession';

import { SetSheet } from './SetSheet';

interface Props {
  target: LogTarget;
  sheet: LiftSheet;
  currentIndex?: number;
  /** Takes a set that is still to do. Without it, that set is filled in on the spot. */
  onChoose?: (index: number) => void;
}

type Spot = Pick<SetLine, 'index' | 'place'>;

const BLANK_SET: LoggedSet = { exercise: 'squat', reps: 5, kg: 0 };

export function EditableSets({ target, sheet, currentIndex, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits().weight;
  const [picked, setPicked] = useState<Spot & { seen: LiftSheet }>();
  const lines = linesOf(sheet);

  function pick(line: Spot): void {
    if (onChoose && line.place === undefined && line.index !== undefined) onChoose(line.index);
    else setPicked({ ...line, seen: sheet });
  }

  function sheetFor({ index, place }: Spot, seen: LiftSheet): ReactElement {
    const logged = seen.sets[place ?? -1];
    const { exercise, reps, kg } =
      sheet.prescribed?.[index ?? -1] ?? sheet.sets.at(-1) ?? BLANK_SET;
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
    const line = linesOf(seen).find((each) => each.index === index && each.place === place);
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
      <SetTable lines={lines} currentIndex={currentIndex} unit={unit} onPick={pick} />
      {hasRoomForSet(sheet) && (
        <Button
          kind="outline"
          glyph="add"
          label={t('lifting.logger.addSet')}
          onPress={() => pick({})}
        />
      )}
      {picked && sheetFor(picked, picked.seen)}
    </>
  );
}
