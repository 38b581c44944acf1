import type { RunDetail } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { runMinutes, type Paces } from '@/domain/running/paces';
import type { Units } from '@/domain/units/units';
import { distanceText, minutesText } from '@/i18n/phrases/measures';
import {
  fuelText,
  isAtRacePace,
  runPaceText,
  runPurposeText,
  runStepLines,
  type StepLine,
} from '@/i18n/phrases/running';
import { radius, spacing, themedStyles } from '@/theme';

import { Column, Pill, Row, Tile, Txt } from '../ui';

interface Props {
  run: RunDetail;
  paces: Paces | null;
  units: Units;
}

function Steps({ lines }: { lines: StepLine[] }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.steps}>
      {lines.length > 1 && (
        <Row aria-hidden gap="xs" align="flex-end">
          {lines.flatMap(({ zone, share, repeats }, index) =>
            Array.from({ length: repeats }, (_, repeat) => (
              <View
                key={`${index}.${repeat}`}
                style={[
                  styles.block,
                  zone > 2 && styles.fast,
                  { flex: share / repeats, height: zone * 5 },
                ]}
              />
            )),
          )}
        </Row>
      )}
      {lines.map(({ label, text, zone }, index) => (
        <Row key={index} align="baseline">
          <Txt as="label" style={styles.label}>
            {label}
          </Txt>
          <Txt as={zone > 2 ? 'strong' : 'plain'} style={styles.words}>
            {text}
          </Txt>
        </Row>
      ))}
    </Column>
  );
}

/** One run in full: how far, how long, how fast, its steps, and what it is for. */
export function RunBreakdown({ run, paces, units }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const minutes = runMinutes(run, paces);
  const isRace = run.type === 'race';
  const zone = `${t('running.zoneNumber', { zone: run.zone })} · ${t(`running.zone.z${run.zone}`)}`;
  return (
    <Column>
      <Row align="flex-start">
        <Tile bare label={t('running.distance')} value={distanceText(run.km, units.distance)} />
        {(paces || !isRace) && <Tile bare label={t('running.time')} value={minutesText(minutes)} />}
      </Row>
      <Row wrap>
        <Pill hue="blue" label={isAtRacePace(run) ? t('running.racePace') : zone} />
        <Txt as="strong" style={styles.pace}>
          {runPaceText(run, paces, units)}
        </Txt>
      </Row>
      {run.steps?.length ? <Steps lines={runStepLines(run, paces, units)} /> : null}
      <Txt ink="muted">{`${runPurposeText(run)} ${fuelText(run, minutes)}`.trim()}</Txt>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  steps: { padding: spacing.md, borderRadius: radius.control, backgroundColor: palette.inset },
  block: { borderRadius: 3, backgroundColor: palette.blue.mark, opacity: 0.35 },
  fast: { opacity: 1 },
  label: { minWidth: 68 },
  words: { flex: 1 },
  pace: { flexShrink: 1 },
}));
