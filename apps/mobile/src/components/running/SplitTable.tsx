import type { RaceDistance } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { splitsFor } from '@/domain/running/splits';
import type { DistanceUnit } from '@/domain/units/units';
import { clockText, distanceText } from '@/i18n/phrases/measures';

import { Column, Divider, Row, Txt } from '../ui';

interface Props {
  distance: RaceDistance;
  secPerKm: number;
  unit: DistanceUnit;
}

export function SplitTable({ distance, secPerKm, unit }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm" role="list">
      {splitsFor(distance, secPerKm, unit).map(({ kind, km, seconds }) => (
        <Column key={km} gap="sm" role="listitem" accessible>
          <Divider />
          <Row spread>
            <Txt as={kind === 'marker' ? 'plain' : 'strong'}>
              {kind === 'marker' ? distanceText(km, unit) : t(`plans.raceDay.${kind}`)}
            </Txt>
            <Txt as="strong" style={{ fontVariant: ['tabular-nums'] }}>
              {clockText(seconds)}
            </Txt>
          </Row>
        </Column>
      ))}
    </Column>
  );
}
