import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, ListRow } from '@/components/ui';
import { useProfile, useUnits } from '@/hooks/useAthlete';
import { equipmentText } from '@/i18n/phrases/gym';

import { EquipmentSheet } from './EquipmentSheet';

export function LiftingCard(): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits().weight;
  const equipment = useProfile()?.equipment;
  const [editing, setEditing] = useState(false);
  return (
    <Card title={t('gym.title')}>
      <ListRow
        icon="barbell-outline"
        title={t('gym.history.title')}
        note={t('gym.history.about')}
        onPress={() => router.navigate('/exercises')}
      />
      <Divider />
      <ListRow
        icon="disc-outline"
        title={t('gym.equipment.title')}
        note={equipmentText(equipment, unit)}
        onPress={() => setEditing(true)}
      />
      {editing && <EquipmentSheet onClose={() => setEditing(false)} />}
    </Card>
  );
}
