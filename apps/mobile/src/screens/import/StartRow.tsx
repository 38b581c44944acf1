import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, Pill } from '@/components/ui';
import type { StartingPoint } from '@/domain/files/history/startingPoint';
import type { DistanceUnit } from '@/domain/units/units';
import { t as phrase } from '@/i18n';
import { dateText } from '@/i18n/phrases/dates';
import { clockText, distanceText } from '@/i18n/phrases/measures';

export const volumeText = (
  { weeklyKm, longestKm }: NonNullable<StartingPoint['running']>,
  unit: DistanceUnit,
): string =>
  phrase('files.start.volume', {
    weekly: distanceText(weeklyKm, unit, 1),
    longest: distanceText(longestKm, unit, 1),
  });

export const resultText = ({
  distance,
  timeSec,
  date,
}: NonNullable<StartingPoint['result']>): string =>
  phrase('files.start.resultLine', {
    distance: phrase(`common.race.${distance}`),
    time: clockText(timeSec),
    date: dateText(date, 'dayMonth'),
  });

interface Props {
  what: 'maxes' | 'loads' | 'running' | 'result';
  note: string;
  isUsed: boolean;
  onUse: () => void;
}

/** A figure from the history, which changes nothing until it is tapped. */
export function StartRow({ what, note, isUsed, onUse }: Props): ReactElement {
  const { t } = useTranslation();
  const title = t(`files.start.${what}`);
  const end = isUsed ? (
    <Pill hue="blue" label={t('files.start.used')} />
  ) : (
    <Button
      kind="link"
      label={t('files.start.use')}
      spokenLabel={t('files.start.useLabel', { what: title })}
      onPress={onUse}
    />
  );
  return <ListRow title={title} note={note} end={end} />;
}
