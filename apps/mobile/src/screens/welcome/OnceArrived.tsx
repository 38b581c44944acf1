import type { CivilDate } from '@rlt/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyNotice } from '@/components/ui';
import { backlogSummary } from '@/store/records';
import { useSyncState } from '@/store/sync';

/** On a new phone, takes the place of what would show the days from `from` on as empty. */
export function OnceArrived({
  from,
  children,
}: {
  from: CivilDate;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const hasBacklog = useSyncState((sync) => sync.hasBacklog);
  if (!hasBacklog || from >= (backlogSummary()?.before ?? '')) return children;
  return (
    <Card>
      <EmptyNotice
        icon="cloud-download-outline"
        title={t('account.backlog.notHere')}
        message={t('account.backlog.stayOnline')}
      />
    </Card>
  );
}
