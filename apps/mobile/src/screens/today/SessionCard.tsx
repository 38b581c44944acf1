import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SessionDetail } from '@/components/day/SessionDetail';
import { Button, Row } from '@/components/ui';
import { setSessionChoice, isChangeable, restoreSession } from '@/domain/day/choices';
import { nextSession } from '@/domain/day/state';
import type { DaySession } from '@/domain/day/types';
import { isMovable } from '@/domain/schedule/calendarIndex';
import { isRace } from '@/domain/schedule/sessionSpec';
import { sessionName } from '@/i18n/phrases/day';
import { saveWithUndo } from '@/store/records';
import { spacing } from '@/theme';

import { RunVerdictLine } from '../run/RunVerdictLine';
import { saveUndone } from './AdjustmentBar';
import type { DayProps } from './DayHero';
import { sessionAction } from './heroAction';
import { openLog } from './routes';

interface Props extends DayProps {
  session: DaySession;
  onMove: () => void;
}

/** The secondary actions for a session that has not begun. */
function SessionLinks({
  context,
  session,
  onMove,
}: Pick<Props, 'context' | 'session' | 'onMove'>): ReactElement {
  const { t } = useTranslation();
  const { records, today } = context;
  const { suggested, adjustment, reliefs, cleared } = session;
  const name = sessionName(session);
  const isOwnChoice =
    cleared === 'rest' || reliefs.some((relief) => ['cut', 'sore', 'capped'].includes(relief));
  const skip = (): void =>
    void saveWithUndo(
      [setSessionChoice(records, session, { relief: 'rest' })],
      t('today.saved.skipped', { name }),
    );
  const restore = (): void =>
    void saveWithUndo(restoreSession(records, session), t('today.saved.restored', { name }));

  return (
    <Row wrap gap="none" style={styles.links}>
      {suggested !== 'none' && (
        <Button
          kind="link"
          label={t(
            adjustment === 'none' ? `today.action.reapplyOne.${suggested}` : 'today.action.undoOne',
          )}
          onPress={() => saveUndone([session], adjustment !== 'none')}
        />
      )}
      {isOwnChoice && <Button kind="link" label={t('today.action.restore')} onPress={restore} />}
      {isMovable(records, today, session.id) && (
        <Button kind="link" label={t('today.action.move')} onPress={onMove} />
      )}
      {isChangeable(session) && (
        <Button kind="link" label={t('today.action.skip')} onPress={skip} />
      )}
    </Row>
  );
}

export function SessionCard({ context, day, session, paces, units, onMove }: Props): ReactElement {
  const { t } = useTranslation();
  const { log, kind, status } = session;
  // The hero's bar already starts the next session.
  const startsHere = status !== 'done' && !session.cleared && session !== nextSession(day);
  return (
    <SessionDetail session={session} records={context.records} paces={paces} units={units}>
      <RunVerdictLine records={context.records} session={session} />
      {startsHere && <Button kind="outline" {...sessionAction(session)} />}
      {log && status === 'done' && (
        <Row style={styles.links}>
          <Button
            kind="link"
            label={t(kind === 'run' ? 'today.action.editRun' : 'today.action.editLift')}
            onPress={() => openLog(log)}
          />
        </Row>
      )}
      {!log &&
        !isRace(session.planned) &&
        session.cleared !== 'ill' &&
        session.cleared !== 'injured' && (
          <SessionLinks context={context} session={session} onMove={onMove} />
        )}
    </SessionDetail>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: spacing.xl, marginVertical: -spacing.sm },
});
