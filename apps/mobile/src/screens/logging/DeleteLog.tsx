import type { SessionLog } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components/ui';
import { deleteRecord, type Saved } from '@/domain/records/recordSet';
import { saveWithUndo } from '@/store/records';

const WORDS = { run: 'runLog', lift: 'lifting.logger' } as const;

export function DeleteLog({
  log,
  onDeleted,
}: {
  log: Saved<SessionLog>;
  onDeleted: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const words = WORDS[log.kind];

  async function remove(): Promise<void> {
    setAsking(false);
    if (await saveWithUndo([deleteRecord('SessionLog', log.id)], t(`${words}.deleted`)))
      onDeleted();
  }

  return (
    <>
      <Button kind="destructive" label={t(`${words}.deleteLog`)} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          destructive
          title={t(`${words}.deleteTitle`)}
          message={t(`${words}.deleteBody`)}
          confirmLabel={t('common.delete')}
          onConfirm={() => void remove()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
