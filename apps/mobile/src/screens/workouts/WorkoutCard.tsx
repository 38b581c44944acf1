import { LIMITS, type LiftPreferences, type LiftProgramId, type RoutineItem } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, Pill, Row } from '@/components/ui';
import {
  isWritable,
  itemOf,
  itemsOf,
  withItems,
  withoutSwaps,
  withSwap,
} from '@/domain/lifting/editWorkouts';
import { isOwnRoutine } from '@/domain/lifting/programs';
import { workoutsOf, type Entry } from '@/domain/lifting/workouts';
import type { WeightUnit } from '@/domain/units/units';
import { exerciseName } from '@/i18n/phrases/exercises';
import { shortName } from '@/i18n/phrases/lifting';
import { entryText } from '@/i18n/phrases/workouts';

import { ExercisePicker } from '../exercises/ExercisePicker';
import { ItemSheet } from './ItemSheet';
import { LiftSheet } from './LiftSheet';

const NEW_ITEM = { sets: 3, reps: 8 };

export interface WorkoutProps {
  program: LiftProgramId;
  preferences: LiftPreferences;
  unit: WeightUnit;
  /** An entry's load today, if it has one yet. */
  loadOf: (entry: Entry) => number | undefined;
  onChange: (preferences: LiftPreferences) => void;
}

type Open =
  | { sheet: 'entry' | 'swap'; entry: Entry }
  | { sheet: 'add' }
  | { sheet: 'new'; item: RoutineItem };

export function WorkoutCard(
  props: WorkoutProps & { index: number; onRemove?: () => void },
): ReactElement {
  const { program, preferences, index, unit, loadOf, onRemove } = props;
  const { t } = useTranslation();
  const [open, setOpen] = useState<Open>();
  const isOwn = isOwnRoutine(program);
  const workout = workoutsOf(program, preferences).find((each) => each.index === index);
  const { entries = [], dropped = [] } = workout ?? {};
  const items = itemsOf(program, workout);
  const close = (): void => setOpen(undefined);
  const isLeftOut = (entry: Entry): boolean => dropped.some(({ usual }) => usual === entry.usual);
  const isItem = (entry: Entry): boolean => isWritable(program, entry) && !isLeftOut(entry);

  function change(next: LiftPreferences): void {
    close();
    props.onChange(next);
  }
  const setItems = (next: RoutineItem[]): void =>
    change(withItems(program, preferences, index, next));
  const replace = ({ exercise }: Entry, ...by: RoutineItem[]): void =>
    setItems(items.flatMap((item) => (item.exercise === exercise ? by : item)));

  function swap(entry: Entry, exercise: string): void {
    if (!isItem(entry)) return change(withSwap(program, preferences, entry.exercise, exercise));
    const { sets, reps } = itemOf(entry);
    replace(entry, { exercise, sets, reps });
  }

  function linksOf(entry: Entry): { label: string; onPress: () => void }[] {
    const at = items.findIndex(({ exercise }) => exercise === entry.exercise);
    const moveUp = (): void =>
      setItems([
        ...items.slice(0, at - 1),
        ...items.slice(at - 1, at + 1).reverse(),
        ...items.slice(at + 1),
      ]);
    return [
      { label: t('programs.workouts.swap'), onPress: () => setOpen({ sheet: 'swap', entry }) },
      ...(at > 0 ? [{ label: t('programs.workouts.moveUp'), onPress: moveUp }] : []),
      { label: t('programs.workouts.remove'), onPress: () => replace(entry) },
    ];
  }

  const addLabel = t(isOwn ? 'programs.workouts.addExercise' : 'programs.workouts.addAccessory');
  // In a bundled program, an exercise that is swapped away would be swapped again here.
  const except = [
    ...entries.map(({ exercise }) => exercise),
    ...(isOwn ? [] : Object.keys(preferences.swaps ?? {})),
  ];

  function sheetFor(shown: Open): ReactElement {
    if (shown.sheet === 'add') {
      const onPick = (exercise: string): void =>
        setOpen({ sheet: 'new', item: { exercise, ...NEW_ITEM } });
      return <ExercisePicker title={addLabel} except={except} onPick={onPick} onClose={close} />;
    }
    if (shown.sheet === 'new') {
      const onDone = (item: RoutineItem): void => setItems([...items, item]);
      return <ItemSheet item={shown.item} unit={unit} links={[]} onDone={onDone} onClose={close} />;
    }
    const { entry } = shown;
    if (shown.sheet === 'swap') {
      return (
        <ExercisePicker
          title={t('programs.workouts.swapTitle', { name: shortName(entry.exercise) })}
          like={entry.exercise}
          except={except}
          onPick={(exercise) => swap(entry, exercise)}
          onClose={close}
        />
      );
    }
    return isItem(entry) ? (
      <ItemSheet
        item={itemOf(entry)}
        kg={loadOf(entry)}
        unit={unit}
        links={linksOf(entry)}
        onDone={(item) => replace(entry, item)}
        onClose={close}
      />
    ) : (
      <LiftSheet
        entry={entry}
        isDropped={isLeftOut(entry)}
        onSwap={() => setOpen({ sheet: 'swap', entry })}
        onDrop={() => change(withSwap(program, preferences, entry.exercise, null))}
        onRestore={() => change(withoutSwaps(preferences, [entry.usual]))}
        onClose={close}
      />
    );
  }

  return (
    <Card
      title={t('programs.workouts.workout', { n: index + 1 })}
      aside={workout?.lowerBody && <Pill hue="coral" label={t('programs.workouts.heavyLegs')} />}
    >
      {[...dropped, ...entries].map((entry) => (
        <ListRow
          key={`${entry.usual} ${entry.isAccessory}`}
          title={exerciseName(entry.exercise)}
          note={
            isLeftOut(entry)
              ? t('programs.workouts.leftOut')
              : entryText(program, entry, loadOf(entry), unit)
          }
          onPress={() => setOpen({ sheet: 'entry', entry })}
        />
      ))}
      <Row spread wrap>
        {items.length < LIMITS.exercisesPerWorkout.max && (
          <Button
            kind="link"
            icon="add"
            label={addLabel}
            onPress={() => setOpen({ sheet: 'add' })}
          />
        )}
        {onRemove && (
          <Button kind="link" label={t('programs.workouts.removeWorkout')} onPress={onRemove} />
        )}
      </Row>
      {open && sheetFor(open)}
    </Card>
  );
}
