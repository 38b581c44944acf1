import { LIMITS } from '@rlt/records';
import type { ReactElement, ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/forms/FieldRow';
import { FormField } from '@/components/forms/FormField';
import { Card, Chip, Column, DateField, Labelled, Row, Tile } from '@/components/ui';
import { EARLIEST_LOG } from '@/domain/logging/logTarget';
import { readDuration, readNumber } from '@/domain/units/parseInput';
import { toKm } from '@/domain/units/units';
import { useToday, useUnits } from '@/hooks/useAthlete';
import { paceText } from '@/i18n/phrases/measures';

import type { RunFields, RunValues } from './runForm';

interface Props {
  control: Control<RunFields, unknown, RunValues>;
}

const EFFORTS = Array.from({ length: LIMITS.effort.max }, (_, i) => String(i + 1));

function Effort({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'effort' });
  const chip = (effort: string): ReactElement => (
    <Column key={effort} grow>
      <Chip
        role="radio"
        label={effort}
        spokenLabel={t('runLog.effortValue', { effort })}
        chosen={field.value === effort}
        onPress={() => field.onChange(effort)}
      />
    </Column>
  );
  return (
    <Labelled
      label={t('runLog.effort')}
      hint={t('runLog.effortHint')}
      error={fieldState.error?.message}
    >
      <Column gap="sm" role="radiogroup" aria-label={t('runLog.effort')}>
        <Row>{EFFORTS.slice(0, 5).map(chip)}</Row>
        <Row>{EFFORTS.slice(5).map(chip)}</Row>
      </Column>
    </Labelled>
  );
}

export function RunInputs({ control, children }: Props & { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits().distance;
  const today = useToday();
  const date = useController({ control, name: 'date' });
  const [distance, duration] = useWatch({ control, name: ['km', 'durationSec'] });
  const km = toKm(readNumber(distance) ?? 0, unit);
  const seconds = readDuration(duration);
  return (
    <Card>
      <FieldRow>
        <FormField
          control={control}
          name="km"
          label={t('runLog.distance')}
          end={t(`common.unit.${unit}`)}
          inputMode="decimal"
          selectTextOnFocus
        />
        <FormField
          control={control}
          name="durationSec"
          label={t('runLog.duration')}
          hint={t('runLog.durationHint')}
          // The numeric keypads have no colon.
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
      </FieldRow>
      <Row>
        <Tile
          bare
          label={t('runLog.pace')}
          value={km > 0 && seconds ? paceText(seconds / km, unit) : '–'}
        />
      </Row>
      {children}
      <Effort control={control} />
      <FormField
        control={control}
        name="avgHr"
        label={t('runLog.avgHr')}
        end={t('runLog.bpmUnit')}
        inputMode="numeric"
      />
      <DateField
        label={t('runLog.date')}
        value={date.field.value}
        min={EARLIEST_LOG}
        max={today}
        error={date.fieldState.error?.message}
        onChange={date.field.onChange}
      />
    </Card>
  );
}
