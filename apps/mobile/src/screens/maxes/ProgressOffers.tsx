import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import {
  answeredLoad,
  changeMax,
  progressOffers,
  type OfferAnswer,
  type ProgressOffer,
} from '@/domain/lifting/currentLoads';
import { useToday, useUnits } from '@/hooks/useAthlete';
import { useDayContext } from '@/hooks/useDay';
import { useCurrentLoads } from '@/hooks/useCurrentLoads';
import { liftTitle } from '@/i18n/phrases/lifting';
import { weightText } from '@/i18n/phrases/measures';
import { saveWithUndo } from '@/store/records';

function Offer({ reason, lifts }: ProgressOffer): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits().weight;
  const { records, today } = useDayContext();

  function answer(choice: OfferAnswer): void {
    const edits = lifts.map((lift) =>
      changeMax(records, today, answeredLoad(records, lift, choice)),
    );
    void saveWithUndo(edits, t(`lifting.offer.answered.${choice}`));
  }

  const words = {
    lift: liftTitle(lifts),
    load: lifts.map((lift) => weightText(lift.kg, unit)).join(', '),
    cut: lifts.map((lift) => weightText(answeredLoad(records, lift, 'cut').kg, unit)).join(', '),
  };
  // Only in 5/3/1 does holding differ from carrying on.
  const answers: OfferAnswer[] =
    lifts[0]?.program === '5/3/1' ? ['hold', 'cut', 'continue'] : ['hold', 'cut'];
  return (
    <Notice
      tone="warning"
      icon="barbell-outline"
      title={t(`lifting.offer.${reason}`, words)}
      message={t(`lifting.offer.${reason}Body`, words)}
    >
      {answers.map((choice) => (
        <Button
          key={choice}
          kind="link"
          label={t(`lifting.offer.${choice}`)}
          onPress={() => answer(choice)}
        />
      ))}
    </Notice>
  );
}

/** After missed reps or a layoff: hold the load, or cut it by 10%. */
export function ProgressOffers(): ReactElement {
  const offers = progressOffers(useCurrentLoads(), useToday());
  return (
    <>
      {offers.map((offer) => (
        <Offer key={`${offer.reason}${offer.lifts[0]?.exercise}`} {...offer} />
      ))}
    </>
  );
}
