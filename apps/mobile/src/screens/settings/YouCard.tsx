import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Labelled, ListRow, Row, Segments } from '@/components/ui';
import { put } from '@/domain/journal/journal';
import { unitFields, type Units } from '@/domain/units/units';
import { useProfile, useUnits } from '@/hooks/useAthlete';
import { weightText } from '@/i18n/phrases/measures';
import { saveEdits } from '@/store/journal';

export function YouCard(): ReactElement | null {
  const { t } = useTranslation();
  const profile = useProfile();
  const units = useUnits();
  if (!profile) return null;

  const change = (part: Partial<Units>): void =>
    void saveEdits([put('User', { ...profile, ...unitFields({ ...units, ...part }) })]);
  const option = <Unit extends Units[keyof Units]>(value: Unit) => ({
    value,
    label: t(`common.unit.${value as Units[keyof Units]}`),
  });

  return (
    <Card title={t('settings.you')}>
      <ListRow
        glyph="body-outline"
        title={t('settings.profile')}
        note={t('settings.profileNote')}
        end={weightText(profile.weightKg, units.weight)}
        onPress={() => router.push('/profile')}
      />
      <Row gap="snug">
        <Labelled grow label={t('settings.distanceUnit')}>
          <Segments
            label={t('settings.distanceUnit')}
            options={[option('km'), option('mi')]}
            value={units.distance}
            onChange={(distance) => change({ distance })}
          />
        </Labelled>
        <Labelled grow label={t('settings.weightUnit')}>
          <Segments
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
