import type { CivilDate } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExplainerSheet } from '@/components/recovery/ExplainerSheet';
import { RecoverySummary } from '@/components/recovery/RecoverySummary';
import { EmptyNotice, Card, Hero, IconButton, ListRow, Page } from '@/components/ui';
import { BASELINE_DAYS } from '@/domain/recovery/baseline';
import { historySpan, recoveryHistory } from '@/domain/recovery/history';
import { recoveryOn } from '@/domain/recovery/score';
import { plusDays } from '@/domain/time/civil';
import { useToday } from '@/hooks/useAthlete';
import { useLoadSpan } from '@/hooks/useLoadSpan';
import { useHealthAccess, useHealthDays } from '@/hooks/useRecovery';
import { dateText } from '@/i18n/phrases/dates';

import { AddReadingsButtons } from '../readings/AddReadingsButtons';
import { HealthAccessCard } from '../readings/HealthAccessCard';
import { DayListSheet } from './DayListSheet';
import { HistoryCharts } from './HistoryCharts';
import { HistoryHeader } from './HistoryHeader';
import { RecoveryDaySheet } from './RecoveryDaySheet';
import { TrendSheet } from './TrendSheet';

export function RecoveryScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const healthDays = useHealthDays();
  const access = useHealthAccess();
  const [page, setPage] = useState(0);
  const [picked, setPicked] = useState<CivilDate | null>(null);
  const [sheet, setSheet] = useState<'days' | 'trend' | 'explainer'>();
  const close = (): void => setSheet(undefined);
  function pick(date: CivilDate): void {
    close();
    setPicked(date);
  }

  const span = historySpan(today, page);
  const history = recoveryHistory(healthDays, span, access);
  const hasReadings = history.days.some(({ readings }) => readings);
  useLoadSpan({ from: plusDays(span.from, -BASELINE_DAYS), to: span.to });

  const recovery = recoveryOn(healthDays, today, access);
  const why =
    recovery.state === 'scored'
      ? {
          label: t('recovery.details.title', { score: recovery.score }),
          onPress: () => {
            setPage(0);
            setPicked(today);
          },
        }
      : undefined;
  const addReadings = access !== 'denied' && <AddReadingsButtons />;

  return (
    <Page
      title={t('recovery.title')}
      aside={
        <IconButton
          filled
          icon="help"
          label={t('recovery.explainer.title')}
          onPress={() => setSheet('explainer')}
        />
      }
    >
      <Hero label={dateText(today, 'long')} action={why}>
        <RecoverySummary recovery={recovery} />
      </Hero>
      {access === 'denied' || access === 'notAsked' ? <HealthAccessCard /> : null}
      {!why && addReadings}
      <Card>
        <HistoryHeader history={history} span={span} page={page} onPage={setPage} />
        {hasReadings ? (
          <HistoryCharts history={history} onPick={setPicked} />
        ) : (
          <EmptyNotice
            icon="pulse-outline"
            title={t('recovery.history.emptyTitle')}
            message={t('recovery.history.empty')}
          />
        )}
      </Card>
      {hasReadings && (
        <Card>
          <ListRow
            icon="list-outline"
            hue="blue"
            title={t('recovery.history.everyDay')}
            note={t('recovery.history.tapHint')}
            onPress={() => setSheet('days')}
          />
          <ListRow
            icon="trending-up-outline"
            hue="blue"
            title={t('recovery.history.trend')}
            note={t('recovery.history.trendNote')}
            onPress={() => setSheet('trend')}
          />
        </Card>
      )}
      {why && addReadings}
      {sheet === 'days' && <DayListSheet days={history.days} onPick={pick} onClose={close} />}
      {sheet === 'trend' && <TrendSheet span={span} onPick={pick} onClose={close} />}
      {sheet === 'explainer' && <ExplainerSheet onClose={close} />}
      {picked && <RecoveryDaySheet date={picked} span={span} onPick={setPicked} />}
    </Page>
  );
}
