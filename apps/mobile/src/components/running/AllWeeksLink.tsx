import type { Race } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanPreview } from '@/domain/builder/preview';
import type { Paces } from '@/domain/running/paces';
import { raceRun } from '@/domain/running/runs';
import { runsInWeek, weeklyKmOf } from '@/domain/running/volume';
import type { Units } from '@/domain/units/units';
import { distanceText } from '@/i18n/phrases/measures';
import { methodText, planTitle } from '@/i18n/phrases/plans';
import { runStepsText, runTitle } from '@/i18n/phrases/running';

import { Button, Card, Column, Pill, Row, Sheet, Txt } from '../ui';

interface Props {
  preview: PlanPreview;
  race: Race | undefined;
  paces: Paces | null;
  units: Units;
}

function Weeks({ preview, race, paces, units }: Props): ReactElement[] {
  const { t } = useTranslation();
  const { weeks: plan, leadIn, fit } = preview;
  const weeks = weeklyKmOf(plan);
  return plan.phases.map((phase, index) => {
    const km = weeks[index] ?? 0;
    const isCutback = fit.stages[index]?.isCutback;
    const title =
      index < leadIn
        ? t('plans.leadIn', { week: index + 1 })
        : t('plans.week', { week: index + 1 - leadIn });
    const tags = (
      <Row>
        <Pill label={isCutback ? t('plans.cutback') : t(`common.phase.${phase}`)} />
        {km > 0 && <Txt as="strong">{distanceText(km, units.distance)}</Txt>}
      </Row>
    );
    return (
      <Card key={index} title={title} aside={tags}>
        {runsInWeek(plan, index + 1).map((run) => (
          <Column key={run.dayIndex} gap="none">
            <Txt>{runTitle(run, units)}</Txt>
            {run.steps && <Txt as="note">{runStepsText(run, paces, units)}</Txt>}
          </Column>
        ))}
        {race && index === plan.weeks - 1 && (
          <Txt as="strong">{runTitle(raceRun(race.distance), units)}</Txt>
        )}
      </Card>
    );
  });
}

/** A link that opens every run of a plan, week by week. */
export function AllWeeksLink(props: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="link" label={t('plans.choose.everyWeek')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={planTitle(props.preview.weeks, props.race)} onClose={() => setOpen(false)}>
          {props.race && <Txt ink="muted">{methodText(props.preview.weeks)}</Txt>}
          <Weeks {...props} />
        </Sheet>
      )}
    </>
  );
}
