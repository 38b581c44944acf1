import type { HrvMethod } from '@rlt/records';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, Notice, Txt } from '@/components/ui';
import type { ImportPlan } from '@/domain/files/plan';
import { changeToToday } from '@/domain/files/readings/today';
import { useDayContext } from '@/hooks/useDay';
import { dateText } from '@/i18n/phrases/dates';
import { readingText } from '@/i18n/phrases/recovery';
import type { ImportPreview } from '@/store/fileImport';

import { HrvMethodRow } from '../readings/HrvMethodRow';
import { ReadingsTable } from './ReadingsTable';
import { ShowMore } from './ShowMore';

const DAYS_SHOWN = 5;

export function TodayNotice({ plan }: { plan: ImportPlan }): ReactElement | null {
  const { t } = useTranslation();
  const context = useDayContext();
  const change = useMemo(() => changeToToday(context, plan.readings.edits), [context, plan]);
  if (!change) return null;
  const { before, after, adjustment } = change;
  const score =
    after === undefined
      ? t('files.todayScoreGoes')
      : t(before === undefined ? 'files.todayScore' : 'files.todayScoreChanges', { before, after });
  return (
    <Notice message={adjustment ? `${score} ${t(`files.todaySessions.${adjustment}`)}` : score} />
  );
}

interface Props {
  preview: ImportPreview;
  method: HrvMethod | undefined;
  onMethod: (method: HrvMethod | undefined) => void;
}

export function ReadingCards({
  preview: { files, plan },
  method,
  onMethod,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { days, readings } = plan;
  if (days.length === 0) return null;
  return (
    <>
      {!days.some((day) => day.hrvMs) && <Notice tone="warning" message={t('files.noHrv')} />}
      {readings.changes.length > 0 && (
        <Card title={t('files.changes', { count: readings.changes.length })}>
          <ShowMore items={readings.changes}>
            {({ date, field, before, after }) => (
              <Txt key={date + field}>
                {t('files.change', {
                  date: dateText(date, 'full'),
                  field: t(`files.role.${field}`),
                  before: readingText(field, before),
                  after: readingText(field, after),
                })}
              </Txt>
            )}
          </ShowMore>
        </Card>
      )}
      <Card title={t('files.newest')}>
        <ReadingsTable label={t('files.newest')} days={days.slice(-DAYS_SHOWN).reverse()} />
        {files.some((file) => file.days.some((day) => day.hrvMs && !day.hrvMethod)) && (
          <>
            <Divider />
            <HrvMethodRow method={method} onChange={onMethod} />
          </>
        )}
      </Card>
    </>
  );
}
