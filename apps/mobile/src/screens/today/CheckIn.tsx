import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, ToggleRow } from '@/components/ui';
import { noteOn } from '@/domain/day/choices';
import type { DayContext } from '@/domain/day/types';
import { currentAbsences, illnessJustEnded } from '@/domain/offers/absence';
import { reportSoreLegs, soreOffers } from '@/domain/offers/today';
import { isWithin } from '@/domain/time/civil';
import type { Units } from '@/domain/units/units';
import { absenceText } from '@/i18n/phrases/absence';
import { saveEdits } from '@/store/records';

import { OfferNotice } from './OfferNotice';
import { openAbsence } from './routes';

interface Props {
  context: DayContext;
  units: Units;
}

const ABSENCE_ICONS = {
  ill: 'thermometer-outline',
  injured: 'bandage-outline',
  away: 'airplane-outline',
  slump: 'trending-down-outline',
} as const;

export function CheckIn({ context, units }: Props): ReactElement {
  const { t } = useTranslation();
  const { records, today } = context;
  const sore = !!noteOn(records, today)?.soreLegs;
  const [offer] = soreOffers(context);
  const absences = currentAbsences(records, today);
  // An illness that is under way is extended from its own row, not reported again.
  const isIll = absences.some((each) => each.reason === 'ill' && isWithin(today, each));
  const lingering = isIll ? undefined : illnessJustEnded(records, today);
  const reasons =
    isIll || lingering ? (['injured', 'away'] as const) : (['ill', 'injured', 'away'] as const);
  return (
    <Card title={t('today.checkIn.title')}>
      <ToggleRow
        icon="body-outline"
        hue="grey"
        title={t('today.checkIn.sore')}
        note={t(sore && !offer ? 'today.checkIn.noted' : 'today.checkIn.soreNote')}
        on={sore}
        onChange={(on) => void saveEdits(reportSoreLegs(context, on))}
      />
      {offer && <OfferNotice context={context} offer={offer} units={units} />}
      {lingering && (
        <ListRow
          icon={ABSENCE_ICONS.ill}
          hue="grey"
          title={t('today.checkIn.stillIll')}
          note={t('today.checkIn.stillIllNote')}
          onPress={() => openAbsence({ id: lingering.id, longer: '1' })}
        />
      )}
      {reasons.map((reason) => (
        <ListRow
          key={reason}
          icon={ABSENCE_ICONS[reason]}
          hue="grey"
          title={t(`today.checkIn.${reason}`)}
          note={t(`today.checkIn.${reason}Note`)}
          onPress={() => openAbsence({ reason })}
        />
      ))}
      {absences.map((absence) => (
        <ListRow
          key={absence.id}
          icon={ABSENCE_ICONS[absence.reason]}
          hue="amber"
          title={t(`today.absence.row.${absence.reason}`)}
          note={absenceText(absence)}
          onPress={() => openAbsence({ id: absence.id })}
        />
      ))}
    </Card>
  );
}
