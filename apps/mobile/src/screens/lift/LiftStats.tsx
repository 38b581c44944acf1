import type { LoggedSet } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Row, Txt } from '@/components/ui';
import { volumeKg } from '@/domain/logging/liftLog';
import { fromKg, type WeightUnit } from '@/domain/units/units';
import { useSecondsUntil } from '@/hooks/useWorkout';
import { clockText, thousandsText } from '@/i18n/phrases/measures';

/** As wide as its number, so that large text moves it to the next line and never breaks it. */
function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column gap="none" role="group" aria-label={label} style={styles.figure}>
      <Txt as="label">{label}</Txt>
      <Txt as="heading">{value}</Txt>
    </Column>
  );
}

function RunningTime({ since }: { since: number | null }): ReactElement {
  const { t } = useTranslation();
  const seconds = Math.max(0, -useSecondsUntil(since));
  return <Figure label={t('lifting.logger.time')} value={clockText(seconds)} />;
}

interface Props {
  sets: LoggedSet[];
  startedAt?: string;
  running: boolean;
  unit: WeightUnit;
}

export function LiftStats({ sets, startedAt, running, unit }: Props): ReactElement {
  const { t } = useTranslation();
  const start = Date.parse(startedAt ?? '');
  const tookSec = (Date.parse(sets.findLast((set) => set.at)?.at ?? '') - start) / 1000;
  return (
    <Card>
      <Row wrap gap="md">
        {running && <RunningTime since={startedAt ? start : null} />}
        {!running && tookSec > 0 && (
          <Figure label={t('lifting.logger.time')} value={clockText(tookSec)} />
        )}
        <Figure
          label={t('lifting.logger.volume', { unit: t(`common.unit.${unit}`) })}
          value={thousandsText(fromKg(volumeKg(sets), unit))}
        />
        <Figure label={t('lifting.logger.setsDone')} value={String(sets.length)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: 56 } });
