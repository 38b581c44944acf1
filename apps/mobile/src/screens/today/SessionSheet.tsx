import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui';
import type { DayContext, DaySession } from '@/domain/day/types';

import { PlannedEntry } from '../day/DayEntries';
import type { MoveHandlers } from '../day/useMoveSheets';
import { WatchExport } from '../run/WatchExport';

interface Props extends MoveHandlers {
  context: DayContext;
  session: DaySession;
  onClose: () => void;
}

/** One of today's sessions in full, as its day in the Calendar shows it. */
export function SessionSheet({ onClose, onMove, ...entry }: Props): ReactElement {
  const { t } = useTranslation();
  const { context, session } = entry;
  function move(id: string): void {
    onClose();
    onMove(id);
  }
  return (
    <Sheet title={t(`today.session.sheet.${session.kind}`)} onClose={onClose}>
      <PlannedEntry {...entry} onMove={move} />
      {session.kind === 'run' && <WatchExport context={context} date={session.date} />}
    </Sheet>
  );
}
