import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseList } from '@/components/lifting/ExerciseList';
import { Card } from '@/components/ui';
import { findLift, isLoggable, liftLogAt, type LogTarget } from '@/domain/logging/logTarget';
import { useUnits } from '@/hooks/useAthlete';
import { useDayContext } from '@/hooks/useDay';
import { useNewId } from '@/hooks/useNewId';
import { dateText } from '@/i18n/phrases/dates';

import { NotLoggable } from '../logging/NotLoggable';
import type { LogParams } from '../logging/route';
import { SubscriptionGate } from '../paywall/SubscriptionGate';
import { FinishedLift } from './FinishedLift';
import { LiveLift } from './LiveLift';

function Logger({ session: sessionId, log: logId, date }: LogParams): ReactElement {
  const { t } = useTranslation();
  const context = useDayContext();
  const units = useUnits();
  const freeId = useNewId();
  // The log's session and day are kept, so that the screen outlives the removal of its last set.
  const [target] = useState((): LogTarget => {
    if (sessionId) return { sessionId };
    if (!logId) return { logId: freeId, date: date ?? context.today };
    const named = liftLogAt(context.records, { logId });
    return { logId, sessionId: named?.plannedSessionId ?? undefined, date: named?.date };
  });
  const log = liftLogAt(context.records, target);
  // A log holds its own sets, so a lift under way does not wait for the day to be worked out.
  const session = log ? undefined : findLift(context, target).session;
  const day = log?.date ?? session?.date ?? target.date;

  function page(): ReactElement {
    if (day && (log ? log.inProgress : session && day <= context.today)) {
      // A figure that was typed for one unit or exercise must not be read for another.
      const held = new Set((log?.prescribed ?? session?.sets)?.map((set) => set.exercise));
      return (
        <LiveLift
          key={[units.weight, ...held].join()}
          context={context}
          target={target}
          session={session}
          log={log}
          date={day}
        />
      );
    }
    if (day && (log || isLoggable(day, context.today))) {
      return <FinishedLift target={target} log={log} date={day} />;
    }
    const message = session
      ? t('lifting.logger.later', { date: dateText(session.date, 'long') })
      : t('lifting.logger.missing');
    return (
      <NotLoggable title={t('lifting.lift')} message={message} plannedOn={session?.date}>
        {session && (
          <Card>
            <ExerciseList sets={session.sets} units={units} records={context.records} />
          </Card>
        )}
      </NotLoggable>
    );
  }
  return <SubscriptionGate open={!!log}>{page()}</SubscriptionGate>;
}

export function LiftScreen(): ReactElement {
  const params = useLocalSearchParams<LogParams>();
  return <Logger key={params.session ?? params.log ?? params.date} {...params} />;
}
