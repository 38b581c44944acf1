import type { Absence } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeList } from '@/components/day/ChangeList';
import { Card, Divider, Notice, Txt } from '@/components/ui';
import { rampDays } from '@/domain/day/absenceEffect';
import type { DayContext } from '@/domain/day/types';
import type { Saved } from '@/domain/records/recordSet';
import { previewAbsence } from '@/domain/offers/absence';
import type { SessionDiff } from '@/domain/offers/preview';
import { unitsOf } from '@/domain/units/units';
import { dateText } from '@/i18n/phrases/dates';
import { diffSummary } from '@/i18n/phrases/offers';

interface Props {
  context: DayContext;
  absence: Saved<Absence>;
}

/** Every session that an absence would change, before it is saved. */
export function AbsencePreview({ context, absence }: Props): ReactElement {
  const { t } = useTranslation();
  const { during, ramp, raceDate } = previewAbsence(context, absence);
  const units = unitsOf(context.records.User[0]);
  const days = rampDays(absence);
  const list = (diffs: SessionDiff[]): ReactElement => (
    <ChangeList lines={diffs.map((diff) => diffSummary(diff, units))} />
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
          icon="flag-outline"
          message={t('today.absence.raceStays', { date: dateText(raceDate) })}
        />
      )}
    </Card>
  );
}
