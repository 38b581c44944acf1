import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/ui';
import { usualExercises } from '@/domain/lifting/usualExercises';
import { useRecords, useToday } from '@/hooks/useAthlete';

import { goBack } from '../shell/goBack';
import { ExerciseSearch } from './ExerciseSearch';
import { OwnExerciseSheet } from './OwnExerciseSheet';

export function ExercisesScreen(): ReactElement {
  const { t } = useTranslation();
  const usual = usualExercises(useRecords(), useToday());
  const [newName, setNewName] = useState<string>();

  function open(id: string): void {
    setNewName(undefined);
    router.navigate({ pathname: '/exercise', params: { id } });
  }

  return (
    <Page title={t('gym.history.title')} onBack={goBack}>
      <ExerciseSearch usual={usual} onPick={open} onAdd={setNewName} />
      {newName !== undefined && (
        <OwnExerciseSheet name={newName} onSaved={open} onClose={() => setNewName(undefined)} />
      )}
    </Page>
  );
}
