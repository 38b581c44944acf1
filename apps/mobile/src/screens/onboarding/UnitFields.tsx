import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Labelled, Row, SegmentedButtons } from '@/components/ui';
import type { Units } from '@/domain/units/units';

import { inUnits, type SignUpAnswers } from './signUpAnswers';

const CHOICES = { distance: ['km', 'mi'], weight: ['kg', 'lb'] } as const;

export function UnitFields(): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, reset } = useFormContext<SignUpAnswers>();
  const units = useWatch({ control, name: 'units' });
  const pick = (picked: Partial<Units>): void =>
    reset(inUnits(getValues(), { ...units, ...picked }));
  return (
    <Card>
      <Row gap="md">
        {(['distance', 'weight'] as const).map((kind) => (
          <Labelled key={kind} grow label={t(`onboarding.profile.${kind}Unit`)}>
            <SegmentedButtons
              label={t(`onboarding.profile.${kind}Unit`)}
              options={CHOICES[kind].map((value) => ({ value, label: t(`common.unit.${value}`) }))}
              value={units[kind]}
              onChange={(unit) => pick({ [kind]: unit })}
            />
          </Labelled>
        ))}
      </Row>
    </Card>
  );
}
