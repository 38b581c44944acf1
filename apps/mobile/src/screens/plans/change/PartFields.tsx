import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Heading, Txt } from '@/components/ui';

import type { Backdrop } from '../form/answers';
import { DayFields } from '../form/DayFields';
import { PlanChooser } from '../form/PlanChooser';
import { LiftsPerWeekField, ProgramFields } from '../form/ProgramFields';
import { LiveOutlook, RaceFields } from '../form/RaceFields';
import { RunningNowFields } from '../form/RunningNowFields';
import type { Part } from './changeAnswers';

export function PartFields({ part, ...backdrop }: Backdrop & { part: Part }): ReactElement {
  const { t } = useTranslation();
  const on = (...parts: Part[]): boolean => part === 'next' || parts.includes(part);
  return (
    <>
      {on('race') && <RaceFields {...backdrop} />}
      {on('race') && <LiveOutlook {...backdrop} />}
      {on('race', 'running') && <RunningNowFields />}
      {on('race', 'running') && <PlanChooser {...backdrop} />}
      {on('running', 'days') && <DayFields {...backdrop} />}
      {part === 'next' && <Heading title={t('plans.program')} />}
      {on('lifting') && <ProgramFields />}
      {on('lifting', 'days') && <LiftsPerWeekField {...backdrop} />}
      {on('lifting') && <Txt ink="muted">{t('plans.change.carriesOver')}</Txt>}
    </>
  );
}
