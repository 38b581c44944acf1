import type { RunLog } from '@rlt/records';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page, Row, Tile } from '@/components/ui';
import { findRun, isLoggable } from '@/domain/logging/logTarget';
import { useUnits } from '@/hooks/useAthlete';
import { useDayContext } from '@/hooks/useDay';
import { dateText } from '@/i18n/phrases/dates';
import { clockText, distanceText, paceText } from '@/i18n/phrases/measures';
import { useWasEntitled } from '@/store/entitlement';

import { NotLoggable } from '../logging/NotLoggable';
import type { LogParams } from '../logging/route';
import { SubscriptionGate } from '../paywall/SubscriptionGate';
import { goBack } from '../shell/goBack';
import { RunEditor } from './RunEditor';

/** History stays readable without a subscription. */
function RunRecord({ log: { date, run } }: { log: RunLog }): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits().distance;
  return (
    <Page title={t('runLog.editTitle')} subtitle={dateText(date, 'long')} onBack={goBack}>
      <Row gap="md" align="stretch">
        <Tile label={t('runLog.distance')} value={distanceText(run.km, unit, 0.01)} />
        <Tile label={t('runLog.duration')} value={clockText(run.durationSec)} />
      </Row>
      <Row gap="md" align="stretch">
        <Tile
          label={t('runLog.pace')}
          value={run.km ? paceText(run.durationSec / run.km, unit) : '–'}
        />
        <Tile label={t('runLog.effort')} value={String(run.effort ?? '–')} />
      </Row>
      {run.avgHr ? (
        <Row>
          <Tile label={t('runLog.avgHrShort')} value={t('runLog.bpm', { bpm: run.avgHr })} />
        </Row>
      ) : null}
    </Page>
  );
}

function Logger({ session: sessionId, log: logId, date }: LogParams): ReactElement {
  const { t } = useTranslation();
  const context = useDayContext();
  const entitled = useWasEntitled();
  // Read once, so that the form stays as it is while a save or a deletion goes through.
  const [{ session, log }] = useState(() => findRun(context, { sessionId, logId }));
  const day = log?.date ?? session?.date ?? (sessionId || logId ? '' : (date ?? context.today));

  if (log && !entitled) return <RunRecord log={log} />;
  const message = session
    ? t('runLog.later', { date: dateText(session.date, 'long') })
    : t('runLog.missing');
  return (
    <SubscriptionGate open={entitled}>
      {log || isLoggable(day, context.today) ? (
        <RunEditor date={day} session={session} log={log} />
      ) : (
        <NotLoggable title={t('runLog.title')} message={message} plannedOn={session?.date} />
      )}
    </SubscriptionGate>
  );
}

export function RunScreen(): ReactElement {
  const params = useLocalSearchParams<LogParams>();
  return <Logger key={params.session ?? params.log ?? params.date} {...params} />;
}
