import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Heading, Txt } from '@/components/ui';

import { HistoryFields } from '../../import/HistoryFields';
import { WorkoutFields } from '../../workouts/WorkoutFields';
import type { FormContext } from '../form/answers';
import { DayFields } from '../form/DayFields';
import { MoreChoices } from '../form/MoreChoices';
import { PlanChooser } from '../form/PlanChooser';
import { LiftsPerWeekField, ProgramFields } from '../form/ProgramFields';
import { LivePrediction, RaceFields } from '../form/RaceFields';
import { CurrentVolumeFields } from '../form/CurrentVolumeFields';
import type { PlanSection } from './changeAnswers';

export function SectionFields({
  part,
  ...formContext
}: FormContext & { part: PlanSection }): ReactElement {
  const { t } = useTranslation();
  const on = (...parts: PlanSection[]): boolean => part === 'next' || parts.includes(part);
  return (
    <>
      {on('race') && <RaceFields {...formContext} />}
      {on('race') && <LivePrediction {...formContext} />}
      {on('running') && <HistoryFields holds="runs" />}
      {on('race', 'running') && <CurrentVolumeFields />}
      {on('race', 'running') && <PlanChooser {...formContext} />}
      {on('running', 'days') && <DayFields {...formContext} />}
      {on('race', 'running', 'days') && <MoreChoices {...formContext} hasNoRow={part === 'days'} />}
      {part === 'next' && <Heading title={t('plans.program')} />}
      {on('lifting') && <ProgramFields />}
      {part === 'workouts' && <WorkoutFields />}
      {on('lifting', 'workouts', 'days') && <LiftsPerWeekField {...formContext} />}
      {on('lifting') && <Txt ink="muted">{t('plans.change.carriesOver')}</Txt>}
    </>
  );
}
