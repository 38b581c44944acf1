import type { Absence } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, Sheet, ToggleRow } from '@/components/ui';
import { noteOn } from '@/domain/day/choices';
import { currentAbsences, illnessJustEnded } from '@/domain/offers/absence';
import { reportSoreLegs, soreOffers } from '@/domain/offers/today';
import { isWithin } from '@/domain/time/civil';
import { saveEdits } from '@/store/records';

import type { DayProps } from './DayHero';
import { OfferNotice } from './OfferNotice';
import { openAbsence } from './routes';

interface Props extends Pick<DayProps, 'context' | 'units'> {
  onClose: () => void;
}

export const ABSENCE_ICONS = {
  ill: 'thermometer-outline',
  injured: 'bandage-outline',
  away: 'airplane-outline',
  slump: 'trending-down-outline',
} as const satisfies Record<Absence['reason'], string>;

export function CheckInSheet({ context, units, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { records, today } = context;
  const sore = !!noteOn(records, today)?.soreLegs;
  const [offer] = soreOffers(context);
  // An illness that is under way is extended from its own row, not reported again.
  const isIll = currentAbsences(records, today).some(
    (each) => each.reason === 'ill' && isWithin(today, each),
  );
  const lingering = isIll ? undefined : illnessJustEnded(records, today);
  const reasons =
    isIll || lingering ? (['injured', 'away'] as const) : (['ill', 'injured', 'away'] as const);
  return (
    <Sheet title={t('today.checkIn.title')} onClose={onClose}>
      <Card>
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
      </Card>
    </Sheet>
  );
}
