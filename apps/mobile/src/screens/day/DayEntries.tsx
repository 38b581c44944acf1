import type { SessionLog } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionDetail } from '@/components/day/SessionDetail';
import { Button, Card, Column, ListRow, Notice, Row, Txt } from '@/components/ui';
import { trainingDayOn } from '@/domain/day/day';
import { nextSession } from '@/domain/day/state';
import type { DayContext, DaySession } from '@/domain/day/types';
import type { Saved } from '@/domain/records/recordSet';
import { byExercise } from '@/domain/lifting/sets';
import { pacesOn } from '@/domain/running/paces';
import { isMovable } from '@/domain/schedule/calendarIndex';
import { conflictingRun } from '@/domain/schedule/overview';
import { useUnits } from '@/hooks/useAthlete';
import { joinWithDots, logSummary, sessionTitle } from '@/i18n/phrases/day';
import { exerciseName, setLines } from '@/i18n/phrases/lifting';

import { RunVerdictLine } from '../run/RunVerdictLine';
import { openLog, openSession } from '../today/routes';
import { SessionLinks } from './SessionLinks';
import type { MoveHandlers } from './useMoveSheets';

/** What a log holds beyond its one-line summary. */
function LogFacts({ log }: { log: SessionLog }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  if (log.kind === 'run') {
    const { effort, avgHr } = log.run;
    const heartRate = avgHr ? t('calendar.day.heartRate', { bpm: avgHr }) : null;
    const felt = effort ? t('calendar.day.effort', { effort }) : null;
    return <Txt ink="muted">{joinWithDots(felt, heartRate)}</Txt>;
  }
  return (
    <Column gap="sm">
      {byExercise(log.sets).map(([exercise, sets]) => (
        <Column key={exercise} gap="none">
          <Txt as="strong">{exerciseName(exercise)}</Txt>
          <Txt ink="muted">{setLines(sets, units.weight).join(', ')}</Txt>
        </Column>
      ))}
    </Column>
  );
}

function EditLog({ log }: { log: Saved<SessionLog> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      grow
      kind="outline"
      icon="create-outline"
      label={t(`calendar.day.edit.${log.kind}`)}
      onPress={() => openLog(log)}
    />
  );
}

interface PlannedProps extends MoveHandlers {
  context: DayContext;
  session: DaySession;
}

export function PlannedEntry({ context, session, onMove, onQuestion }: PlannedProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { records, today } = context;
  const { id, kind, date, log, status } = session;
  const run = conflictingRun(context, session);
  const canMove = isMovable(records, today, id);
  const canLog = date <= today && status !== 'done';
  const isNext = id === nextSession(trainingDayOn(context, today))?.id;
  const step = status === 'started' ? 'resume' : kind === 'lift' && date === today ? 'start' : kind;

  return (
    <SessionDetail
      records={records}
      session={session}
      paces={pacesOn(records, session.date)}
      units={units}
    >
      {run && (
        <Notice
          tone="warning"
          message={t('calendar.day.conflict', { run: sessionTitle(run, units) })}
        />
      )}
      <RunVerdictLine records={records} session={session} />
      {log && status === 'done' && <LogFacts log={log} />}
      {(log || canLog || canMove) && (
        <Row>
          {log && status === 'done' && <EditLog log={log} />}
          {canLog && (
            <Button
              grow
              kind={isNext ? 'main' : 'outline'}
              label={t(`calendar.day.log.${step}`)}
              onPress={() => openSession(session)}
            />
          )}
          {canMove && (
            <Button
              grow
              kind="outline"
              label={t('calendar.move.open')}
              onPress={() => onMove(id)}
            />
          )}
        </Row>
      )}
      <SessionLinks context={context} session={session} onQuestion={onQuestion} />
    </SessionDetail>
  );
}

/** A log that belongs to no planned session. */
export function ExtraEntry({ log }: { log: Saved<SessionLog> }): ReactElement {
  const { t } = useTranslation();
  const title = t(log.kind === 'run' ? 'today.session.extraRun' : 'today.session.extraLift');
  return (
    <Card role="group" aria-label={title}>
      <ListRow icon="checkmark" hue="green" title={title} note={logSummary(log, useUnits())} />
      <LogFacts log={log} />
      <Row>
        <EditLog log={log} />
      </Row>
    </Card>
  );
}
