import type { CivilDate } from '@rlt/records';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExplainerSheet } from '@/components/recovery/ExplainerSheet';
import { RecoverySummary } from '@/components/recovery/RecoverySummary';
import { EmptyNotice, Card, Hero, IconButton, Page } from '@/components/ui';
import { historySpan, recoveryHistory } from '@/domain/recovery/history';
import { recoveryOn } from '@/domain/recovery/score';
import { TREND_DAYS } from '@/domain/recovery/trend';
import { plusDays } from '@/domain/time/civil';
import { useToday } from '@/hooks/useAthlete';
import { useHealthAccess, useHealthDays } from '@/hooks/useRecovery';
import { dateText } from '@/i18n/phrases/dates';
import { loadSpan } from '@/store/records';

import { AddReadingsButtons } from '../readings/AddReadingsButtons';
import { HealthAccessCard } from '../readings/HealthAccessCard';
import { DayList } from './DayList';
import { HistoryCharts } from './HistoryCharts';
import { HistoryStats } from './HistoryStats';
import { RecoveryDaySheet } from './RecoveryDaySheet';

export function RecoveryScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const healthDays = useHealthDays();
  const access = useHealthAccess();
  const [page, setPage] = useState(0);
  const [picked, setPicked] = useState<CivilDate | null>(null);
  const [explaining, setExplaining] = useState(false);

  const span = historySpan(today, page);
  const history = recoveryHistory(healthDays, span, access);
  useEffect(() => {
    void loadSpan({ from: plusDays(span.from, -TREND_DAYS), to: span.to });
  }, [span.from, span.to]);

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

  return (
    <Page
      title={t('recovery.title')}
      aside={
        <IconButton
          filled
          icon="help"
          label={t('recovery.explainer.title')}
          onPress={() => setExplaining(true)}
        />
      }
    >
      <Hero label={dateText(today, 'long')} action={why}>
        <RecoverySummary recovery={recovery} />
      </Hero>
      {access === 'denied' || access === 'notAsked' ? <HealthAccessCard /> : null}
      {access !== 'denied' && <AddReadingsButtons />}
      <HistoryStats history={history} span={span} page={page} onPage={setPage} />
      {history.days.some(({ readings }) => readings) ? (
        <>
          <HistoryCharts history={history} onPick={setPicked} />
          <DayList days={history.days} onPick={setPicked} />
        </>
      ) : (
        <Card>
          <EmptyNotice
            icon="pulse-outline"
            title={t('recovery.history.emptyTitle')}
            message={t('recovery.history.empty')}
          />
        </Card>
      )}
      {picked && <RecoveryDaySheet date={picked} span={span} onPick={setPicked} />}
      {explaining && <ExplainerSheet onClose={() => setExplaining(false)} />}
    </Page>
  );
}
