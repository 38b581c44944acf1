import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Divider, ListRow, Page, Pill, Txt } from '@/components/ui';
import { loadOffers } from '@/domain/lifting/loadOffers';
import type { LoadOrigin } from '@/domain/lifting/loadOrigins';
import { DEFAULT_PROGRAM, programOf } from '@/domain/lifting/programs';
import { loadKey } from '@/domain/lifting/workouts';
import { isDeclined } from '@/domain/offers/offers';
import { useUnits } from '@/hooks/useAthlete';
import { useCurrentLoads } from '@/hooks/useCurrentLoads';
import { useDayContext } from '@/hooks/useDay';
import { exerciseName, programName } from '@/i18n/phrases/lifting';
import { loadText, originText } from '@/i18n/phrases/loads';

import { goBack } from '../shell/goBack';
import { OfferNotice } from '../today/OfferNotice';
import { MaxSheet } from './MaxSheet';

export function MaxesScreen(): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const unit = units.weight;
  const context = useDayContext();
  const loads = useCurrentLoads();
  const [editing, setEditing] = useState<LoadOrigin>();
  const program = loads[0]?.program ?? DEFAULT_PROGRAM;
  const { progression } = programOf(program);
  const noteOf = (lift: LoadOrigin): string =>
    progression === 'cycle'
      ? t(lift.deload ? 'programs.maxes.deload' : 'programs.maxes.week', {
          week: lift.week,
        })
      : originText(lift, unit);
  return (
    <Page
      title={t(`programs.maxes.title.${progression}`)}
      subtitle={programName(program)}
      onBack={goBack}
    >
      {loadOffers(context)
        .filter((offer) => !isDeclined(context, offer))
        .map((offer) => (
          <OfferNotice key={offer.key} context={context} offer={offer} units={units} />
        ))}
      <Card>
        {loads.map((lift, index) => (
          <Fragment key={loadKey(lift)}>
            {index > 0 && <Divider />}
            <ListRow
              title={exerciseName(lift.exercise)}
              note={noteOf(lift)}
              end={
                <Column gap="xs">
                  <Txt as="heading">{loadText(lift, unit)}</Txt>
                  {lift.hold && <Pill hue="amber" icon="pause" label={t('programs.maxes.held')} />}
                </Column>
              }
              onPress={() => setEditing(lift)}
            />
          </Fragment>
        ))}
      </Card>
      <Txt as="note">{t(`programs.maxes.about.${progression}`)}</Txt>
      {editing && <MaxSheet lift={editing} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}
