import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Labelled, ListRow, Row, SegmentedButtons } from '@/components/ui';
import { putRecord } from '@/domain/records/recordSet';
import { unitFields, type Units } from '@/domain/units/units';
import { useProfile, useUnits } from '@/hooks/useAthlete';
import { weightText } from '@/i18n/phrases/measures';
import { saveEdits } from '@/store/records';

export function ProfileCard(): ReactElement | null {
  const { t } = useTranslation();
  const profile = useProfile();
  const units = useUnits();
  if (!profile) return null;

  const change = (part: Partial<Units>): void =>
    void saveEdits([putRecord('User', { ...profile, ...unitFields({ ...units, ...part }) })]);
  const option = <Unit extends Units[keyof Units]>(value: Unit) => ({
    value,
    label: t(`common.unit.${value as Units[keyof Units]}`),
  });

  return (
    <Card title={t('settings.you')}>
      <ListRow
        icon="body-outline"
        title={t('settings.profile')}
        note={t('settings.profileNote')}
        end={weightText(profile.weightKg, units.weight)}
        onPress={() => router.push('/profile')}
      />
      <Row gap="md">
        <Labelled grow label={t('settings.distanceUnit')}>
          <SegmentedButtons
            label={t('settings.distanceUnit')}
            options={[option('km'), option('mi')]}
            value={units.distance}
            onChange={(distance) => change({ distance })}
          />
        </Labelled>
        <Labelled grow label={t('settings.weightUnit')}>
          <SegmentedButtons
            label={t('settings.weightUnit')}
            options={[option('kg'), option('lb')]}
            value={units.weight}
            onChange={(weight) => change({ weight })}
          />
        </Labelled>
      </Row>
    </Card>
  );
}
