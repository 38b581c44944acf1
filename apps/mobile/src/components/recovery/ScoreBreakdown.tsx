import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { READING_FIELDS, type DayReadings, type ReadingField } from '@/domain/readings/types';
import { STARTING_SCORE } from '@/domain/recovery/score';
import type { Recovery } from '@/domain/recovery/types';
import { signedText } from '@/i18n/phrases/recovery';

import { Column, Divider, Row, Txt } from '../ui';
import { InputRow } from './InputRow';

interface LineProps {
  label: string;
  figure: string | number;
  total?: boolean;
}

function SumLine({ label, figure, total }: LineProps): ReactElement {
  return (
    <Row spread role="group" aria-label={label}>
      <Column grow>
        <Txt as={total ? 'lead' : 'plain'} ink={total ? 'ink' : 'muted'}>
          {label}
        </Txt>
      </Column>
      <Txt as={total ? 'heading' : 'lead'} ink={total ? 'ink' : 'muted'}>
        {figure}
      </Txt>
    </Row>
  );
}

interface Props {
  recovery: Recovery;
  readings: DayReadings | undefined;
  showSources?: boolean;
  onCount?: (field: ReadingField, counts: boolean) => void;
}

/** The right-hand column adds up to the score. */
export function ScoreBreakdown({ recovery, readings, showSources, onCount }: Props): ReactElement {
  const { t } = useTranslation();
  const scored = recovery.state === 'scored' ? recovery : null;
  return (
    <Column>
      {scored && <SumLine label={t('recovery.details.start')} figure={STARTING_SCORE} />}
      {READING_FIELDS.map((field) => (
        <InputRow
          key={field}
          field={field}
          value={readings?.[field]}
          input={scored?.inputs.find((input) => input.field === field)}
          scored={!!scored}
          uncounted={readings?.uncounted[field]}
          onCount={onCount && ((counts) => onCount(field, counts))}
          source={showSources ? readings?.sources[field] : undefined}
        />
      ))}
      {scored && scored.capped !== 0 && (
        <SumLine label={t('recovery.details.capped')} figure={signedText(scored.capped)} />
      )}
      {scored && (
        <>
          <Divider />
          <SumLine total label={t('recovery.details.total')} figure={scored.score} />
        </>
      )}
    </Column>
  );
}
