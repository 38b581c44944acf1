import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row } from '@/components/ui';
import {
  adjustableSessions,
  isChangeable,
  isRestorable,
  restoreSession,
  setSessionChoice,
} from '@/domain/day/choices';
import type { DayContext, DaySession } from '@/domain/day/types';
import { isMovable } from '@/domain/schedule/calendarIndex';
import { isChanged, isRace } from '@/domain/schedule/sessionSpec';
import { sessionName } from '@/i18n/phrases/day';
import { requestChange } from '@/store/moves';
import { saveWithUndo } from '@/store/records';
import { spacing } from '@/theme';

import { EditRunSheet } from '../move/EditRunSheet';
import { saveUndone } from '../today/AdjustmentBar';
import type { MoveHandlers } from './useMoveSheets';

interface Props extends Pick<MoveHandlers, 'onQuestion'> {
  context: DayContext;
  session: DaySession;
}

/** The rarer changes to a session that has not begun. */
export function SessionLinks({ context, session, onQuestion }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  const { records, today } = context;
  const { id, planned, suggested, adjustment } = session;
  const name = sessionName(session);
  const canMove = isMovable(records, today, id);
  const canEdit = canMove && today <= planned.date && planned.kind === 'run';
  const canAdjust = suggested !== 'none' && adjustableSessions([session]).length > 0;

  const links = [
    canAdjust && {
      label: t(
        adjustment === 'none' ? `today.action.reapplyOne.${suggested}` : 'today.action.undoOne',
      ),
      onPress: () => saveUndone([session], adjustment !== 'none'),
    },
    isRestorable(session, today) && {
      label: t('today.action.restore'),
      onPress: () =>
        void saveWithUndo(restoreSession(records, session), t('today.saved.restored', { name })),
    },
    canEdit && { label: t('calendar.edit.open'), onPress: () => setEditing(true) },
    canMove &&
      isChanged(planned) && {
        label: t('calendar.move.putBack'),
        onPress: () => void requestChange(id, { kind: 'putBack' }).then(onQuestion),
      },
    isChangeable(session) &&
      !isRace(planned) && {
        label: t('today.action.skip'),
        onPress: () =>
          void saveWithUndo(
            [setSessionChoice(records, session, { relief: 'rest' })],
            t('today.saved.skipped', { name }),
          ),
      },
  ].filter((link) => link !== false);
  if (links.length === 0) return null;

  return (
    <Row wrap gap="none" style={styles.links}>
      {links.map((link) => (
        <Button key={link.label} kind="link" {...link} />
      ))}
      {canEdit && isEditing && <EditRunSheet session={planned} onClose={() => setEditing(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: spacing.xl, marginVertical: -spacing.sm },
});
