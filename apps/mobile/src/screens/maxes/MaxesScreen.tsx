import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Divider, ListRow, Page, Pill, Txt } from '@/components/ui';
import type { LoadOrigin } from '@/domain/lifting/loadOrigins';
import { useUnits } from '@/hooks/useAthlete';
import { useCurrentLoads } from '@/hooks/useCurrentLoads';
import { exerciseName, originText, programName } from '@/i18n/phrases/lifting';
import { weightText } from '@/i18n/phrases/measures';

import { goBack } from '../shell/goBack';
import { kindOf, MaxSheet } from './MaxSheet';
import { ProgressOffers } from './ProgressOffers';

export function MaxesScreen(): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits().weight;
  const loads = useCurrentLoads();
  const [editing, setEditing] = useState<LoadOrigin>();
  const program = loads[0]?.program ?? '5/3/1';
  const noteOf = (lift: LoadOrigin): string =>
    program === '5/3/1'
      ? t(lift.deload ? 'lifting.maxes.deload' : 'lifting.maxes.week', {
          cycle: lift.cycle,
          week: lift.week,
        })
      : originText(lift, unit);
  return (
    <Page
      title={t(`lifting.maxes.title.${kindOf(program)}`)}
      subtitle={programName(program)}
      onBack={goBack}
    >
      <Txt ink="muted">{t(`lifting.maxes.about.${kindOf(program)}`)}</Txt>
      <ProgressOffers />
      <Card>
        {loads.map((lift, index) => (
          <Fragment key={lift.exercise}>
            {index > 0 && <Divider />}
            <ListRow
              title={exerciseName(lift.exercise)}
              note={noteOf(lift)}
              end={
                <Column gap="xs">
                  <Txt as="heading">{weightText(lift.kg, unit)}</Txt>
                  {lift.hold && <Pill hue="amber" icon="pause" label={t('lifting.maxes.held')} />}
                </Column>
              }
              onPress={() => setEditing(lift)}
            />
          </Fragment>
        ))}
      </Card>
      {editing && <MaxSheet lift={editing} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}
