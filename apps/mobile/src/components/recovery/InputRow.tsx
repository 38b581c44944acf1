import type { ReadingSource } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReadingField, UncountedReading } from '@/domain/readings/types';
import { rangePositionOf } from '@/domain/recovery/trend';
import type { ScoreInput } from '@/domain/recovery/types';
import { t as phrase } from '@/i18n';
import { normalRangeText, readingText, signedText } from '@/i18n/phrases/recovery';
import type { HueName } from '@/theme';

import { Button, Column, IconBadge, Row, Txt } from '../ui';
import { FIELD_ICON } from './recoveryStyle';
import { RangeGauge } from './RangeGauge';

interface Props {
  field: ReadingField;
  value?: number;
  /** The reading as it was scored; missing when it did not count. */
  input?: ScoreInput;
  /** Whether the day has a score, so that a reading which did not count needs a reason. */
  scored: boolean;
  source?: ReadingSource;
  uncounted?: UncountedReading;
  /** Leaves the reading out, or counts one that is not counted. */
  onCount?: (counts: boolean) => void;
}

function noteOf({ field, value, input, scored, uncounted }: Props): string | null {
  if (uncounted) {
    return phrase(`recovery.details.${uncounted.highest ? 'held' : 'leftOut'}`, {
      value: readingText(field, uncounted.value),
    });
  }
  if (input) {
    const baseline = field === 'sleepMin' ? 'sleepGoal' : 'normal';
    return phrase(`recovery.details.${baseline}.${rangePositionOf(input.value, input.range)}`, {
      range: normalRangeText(field, input.range),
    });
  }
  return scored ? phrase(`recovery.details.${value ? 'tooFewDays' : 'sharedOut'}`) : null;
}

const hueOf = (points: number): HueName => (points > 0 ? 'green' : points < 0 ? 'red' : 'grey');

export function InputRow(props: Props): ReactElement {
  const { field, value, input, source, uncounted, onCount } = props;
  const { t } = useTranslation();
  const name = t(`recovery.field.${field}`);
  const verb = uncounted ? 'count' : 'leaveOut';
  const note = [noteOf(props), source && t(`recovery.source.${source}`)].filter(Boolean);
  return (
    <Row gap="md" align="flex-start" role="group" aria-label={name}>
      <IconBadge icon={FIELD_ICON[field]} hue="grey" />
      <Column grow gap="xs">
        <Row spread align="flex-start">
          <Row grow wrap align="baseline">
            <Txt as="strong" ink="muted">
              {name}
            </Txt>
            <Txt as="lead">{value ? readingText(field, value) : t('recovery.details.none')}</Txt>
          </Row>
          {input && (
            <Txt as="lead" ink={hueOf(input.points)}>
              {signedText(input.points)}
            </Txt>
          )}
        </Row>
        {input && (
          <RangeGauge
            offset={field === 'restingHr' ? -input.z : input.z}
            hue={hueOf(input.points)}
          />
        )}
        <Row spread>
          <Column grow>{note.length > 0 && <Txt as="note">{note.join(' · ')}</Txt>}</Column>
          {onCount && (value || uncounted) && (
            <Button
              kind="link"
              label={t(`recovery.details.${verb}`)}
              spokenLabel={t(`recovery.details.${verb}Named`, { field: name })}
              onPress={() => onCount(!!uncounted)}
            />
          )}
        </Row>
      </Column>
    </Row>
  );
}
