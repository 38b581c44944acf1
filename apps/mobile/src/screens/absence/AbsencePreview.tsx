import type { Absence } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeList } from '@/components/day/ChangeList';
import { Card, Divider, Notice, Txt } from '@/components/ui';
import { rampDays } from '@/domain/day/disruption';
import type { DayContext } from '@/domain/day/types';
import type { Saved } from '@/domain/journal/journal';
import { previewAbsence } from '@/domain/offers/absence';
import type { Shift } from '@/domain/offers/preview';
import { unitsOf } from '@/domain/units/units';
import { dateText } from '@/i18n/phrases/dates';
import { shiftOutline } from '@/i18n/phrases/offers';

interface Props {
  context: DayContext;
  absence: Saved<Absence>;
}

/** Every session that an absence would change, before it is saved. */
export function AbsencePreview({ context, absence }: Props): ReactElement {
  const { t } = useTranslation();
  const { during, ramp, raceDate } = previewAbsence(context, absence);
  const units = unitsOf(context.journal.User[0]);
  const days = rampDays(absence);
  const list = (shifts: Shift[]): ReactElement => (
    <ChangeList lines={shifts.map((shift) => shiftOutline(shift, units))} />
  );
  return (
    <Card title={t('today.absence.preview')}>
      {during.length > 0 ? list(during) : <Txt ink="muted">{t('today.absence.nothing')}</Txt>}
      <Divider />
      <Txt as="strong">
        {t(days ? 'today.absence.rampTitle' : 'today.absence.noRamp', {
          days: t('common.days', { count: days }),
        })}
      </Txt>
      {ramp.length > 0 && list(ramp)}
      {raceDate && (
        <Notice
          glyph="flag-outline"
          message={t('today.absence.raceStays', { date: dateText(raceDate) })}
        />
      )}
    </Card>
  );
}
