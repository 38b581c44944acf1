import type { PlannedRun } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnRunFields, useOwnRunForm } from '@/components/running/OwnRunFields';
import { Button, Notice, Sheet } from '@/components/ui';
import type { Saved } from '@/domain/records/recordSet';
import { proposeChange } from '@/domain/schedule/moves';
import { useRecords, useToday, useUnits } from '@/hooks/useAthlete';
import { moveOutcomeText } from '@/i18n/phrases/moves';
import { requestChange, type MovePrompt } from '@/store/moves';

import { MoveConflictSheet } from './MoveConflictSheet';

interface Props {
  session: Saved<PlannedRun>;
  onClose: () => void;
}

/** Changes a planned run's type or distance, and says first what that would come to. */
export function EditRunSheet({ session, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [records, today] = [useRecords(), useToday()];
  const form = useOwnRunForm(session.detail, useUnits().distance);
  const [question, setQuestion] = useState<MovePrompt | null>(null);
  if (question) return <MoveConflictSheet question={question} onClose={onClose} />;

  const outcome =
    form.run && proposeChange(records, today, session.id, { kind: 'edit', ...form.run });
  const forecast = outcome && moveOutcomeText(outcome);
  const isRefused = outcome?.verdict === 'refused';
  const save = form.submit(async (run) => {
    const asked = await requestChange(session.id, { kind: 'edit', ...run });
    if (asked) setQuestion(asked);
    else onClose();
  });
  return (
    <Sheet
      title={t('calendar.edit.open')}
      onClose={onClose}
      actions={<Button label={t('common.save')} disabled={isRefused} onPress={save} />}
    >
      <OwnRunFields form={form} />
      {forecast ? <Notice tone={isRefused ? 'error' : 'warning'} message={forecast} /> : null}
    </Sheet>
  );
}
