import { TRAINING_PARTS, type Absence, type TrainingPart } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChoiceCard, Column, Labelled, Notice, Row } from '@/components/ui';

interface Props {
  absence: Absence;
  /** Of what an injury stops. */
  error?: string;
  onChange: (part: Partial<Absence>) => void;
}

const MODES = ['clear', 'lighten'] as const;

/** What an absence does to training: the parts that an injury stops, or else clear or lighten. */
export function AbsenceKind({ absence, error, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { reason, mode, stops = [] } = absence;
  if (reason === 'slump') return null;
  if (reason === 'injured') {
    const toggle = (part: TrainingPart): void =>
      onChange({
        stops: TRAINING_PARTS.filter((each) => stops.includes(each) !== (each === part)),
      });
    return (
      <Labelled label={t('today.absence.stops')} error={error}>
        <Row wrap gap="sm" role="group" aria-label={t('today.absence.stops')}>
          {TRAINING_PARTS.map((part) => (
            <Chip
              key={part}
              label={t(`today.absence.part.${part}`)}
              chosen={stops.includes(part)}
              onPress={() => toggle(part)}
            />
          ))}
        </Row>
      </Labelled>
    );
  }
  return (
    <>
      <Column gap="sm" role="radiogroup" aria-label={t('today.absence.mode')}>
        {MODES.map((each) => (
          <ChoiceCard
            key={each}
            label={t(`today.absence.${each}`)}
            note={t(`today.absence.${each}Note`)}
            chosen={mode === each}
            onPress={() => onChange({ mode: each })}
          />
        ))}
      </Column>
      {reason === 'ill' && mode === 'lighten' && (
        <Notice tone="warning" message={t('today.absence.illLighten')} />
      )}
    </>
  );
}
