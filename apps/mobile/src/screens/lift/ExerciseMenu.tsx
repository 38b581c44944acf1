import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, Sheet } from '@/components/ui';
import { exerciseRecordOf } from '@/domain/exercises/catalogue';
import { remainingSetIndexes, type LiftSets } from '@/domain/logging/liftLog';
import type { LogTarget } from '@/domain/logging/logTarget';
import { useExerciseRecords } from '@/hooks/useExercises';
import { exerciseName } from '@/i18n/phrases/exercises';

import { ExercisePicker } from '../exercises/ExercisePicker';
import { NoteSheet } from '../exercises/NoteSheet';
import { SwapScopeSheet } from './SwapScopeSheet';

interface Props {
  target: LogTarget;
  liftSets: LiftSets;
  exercise: string;
  onClose: () => void;
}

type Step = 'menu' | 'note' | 'pick' | { to: string | null };

/** What can be done with one exercise of a lift. Only sets still to do can be swapped. */
export function ExerciseMenu({ target, liftSets, exercise, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const note = exerciseRecordOf(useExerciseRecords(), exercise)?.note;
  const [step, setStep] = useState<Step>('menu');
  const { prescribed = [] } = liftSets;
  const held = prescribed.map((set) => set.exercise);
  const isOpen = remainingSetIndexes(liftSets).some((row) => held[row] === exercise);
  const name = exerciseName(exercise);

  if (step === 'note') return <NoteSheet exercise={exercise} onClose={onClose} />;
  if (step === 'pick') {
    return (
      <ExercisePicker
        title={t('gym.menu.swapTitle', { exercise: name })}
        like={exercise}
        except={held}
        onPick={(to) => setStep({ to })}
        onClose={onClose}
      />
    );
  }
  if (step !== 'menu') {
    return (
      <SwapScopeSheet
        target={target}
        sets={prescribed}
        from={exercise}
        {...step}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <Card>
        {isOpen && (
          <ListRow
            icon="swap-horizontal"
            title={t('gym.menu.swap')}
            onPress={() => setStep('pick')}
          />
        )}
        {isOpen && new Set(held).size > 1 && (
          <ListRow
            icon="remove-circle-outline"
            title={t('gym.menu.drop')}
            onPress={() => setStep({ to: null })}
          />
        )}
        <ListRow
          icon="create-outline"
          title={t('gym.note.title')}
          note={note}
          onPress={() => setStep('note')}
        />
        <ListRow
          icon="stats-chart-outline"
          title={t('gym.menu.history')}
          onPress={() => {
            onClose();
            router.navigate({ pathname: '/exercise', params: { id: exercise } });
          }}
        />
      </Card>
    </Sheet>
  );
}
