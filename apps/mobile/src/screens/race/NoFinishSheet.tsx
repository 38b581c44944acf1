import type { Race } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components/ui';
import type { Saved } from '@/domain/records/recordSet';
import { endWithoutResult } from '@/domain/running/results';
import { useRecords } from '@/hooks/useAthlete';
import { saveWithUndo } from '@/store/records';

const OUTCOMES = ['notFinished', 'notStarted'] as const;

interface Props {
  race: Saved<Race>;
  onClose: () => void;
}

export function NoFinishSheet({ race, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  async function save(outcome: (typeof OUTCOMES)[number]): Promise<void> {
    const edits = endWithoutResult(records, race, outcome);
    if (await saveWithUndo(edits, t('paces.noFinish.saved'))) onClose();
  }
  return (
    <Sheet title={t('paces.noFinish.title')} onClose={onClose}>
      {OUTCOMES.map((outcome) => (
        <Button
          key={outcome}
          kind="outline"
          label={t(`paces.noFinish.${outcome}`)}
          onPress={() => void save(outcome)}
        />
      ))}
    </Sheet>
  );
}
