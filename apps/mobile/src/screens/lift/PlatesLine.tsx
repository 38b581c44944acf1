import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { barLoadOf } from '@/domain/exercises/loads';
import { unitsOf } from '@/domain/units/units';
import { useProfile } from '@/hooks/useAthlete';
import { useExercise } from '@/hooks/useExercises';
import { barLoadText } from '@/i18n/phrases/gym';

import { EquipmentSheet } from '../exercises/EquipmentSheet';

/** How to load the bar. It opens the athlete's own bar and plates. */
export function PlatesLine({ exercise, kg }: { exercise: string; kg: number }): ReactElement {
  const { t } = useTranslation();
  const user = useProfile();
  const [editing, setEditing] = useState(false);
  const info = useExercise(exercise);
  const load = barLoadOf(kg, info, user);
  return (
    <>
      {info.equipment === 'barbell' && (
        <Button
          kind="outline"
          icon="disc-outline"
          label={load ? barLoadText(load, kg, unitsOf(user).weight) : t('gym.equipment.title')}
          onPress={() => setEditing(true)}
        />
      )}
      {editing && <EquipmentSheet onClose={() => setEditing(false)} />}
    </>
  );
}
