import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/ui';
import type { DaySession } from '@/domain/day/types';
import { isChanged } from '@/domain/schedule/sessionSpec';
import { useToday } from '@/hooks/useAthlete';
import { requestChange, type MovePrompt } from '@/store/moves';

import { EditRunSheet } from '../move/EditRunSheet';

interface Props {
  session: DaySession;
  /** The page asks, since a session that was put back has left it. */
  onQuestion: (question: MovePrompt | null) => void;
}

/** The rarer changes to a session that is still to do. */
export function ChangeButtons({ session: { planned }, onQuestion }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  const canEdit = useToday() <= planned.date && planned.kind === 'run';
  if (!canEdit && !isChanged(planned)) return null;
  const putBack = (): void => void requestChange(planned.id, { kind: 'putBack' }).then(onQuestion);
  return (
    <Row>
      {canEdit && (
        <Button grow kind="link" label={t('calendar.edit.open')} onPress={() => setEditing(true)} />
      )}
      {isChanged(planned) && (
        <Button grow kind="link" label={t('calendar.move.putBack')} onPress={putBack} />
      )}
      {canEdit && isEditing && <EditRunSheet session={planned} onClose={() => setEditing(false)} />}
    </Row>
  );
}
