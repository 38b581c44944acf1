import type { Absence } from '@rlt/records';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DateField, Page, SegmentedButtons } from '@/components/ui';
import type { Edit } from '@/domain/records/recordSet';
import {
  ABSENCE_LIMITS,
  absenceProblem,
  endAbsence,
  extendAbsence,
  newAbsence,
  removeAbsence,
  saveAbsence,
  withFirstDay,
  withReason,
} from '@/domain/offers/absence';
import { plusDays } from '@/domain/time/civil';
import { useDayContext } from '@/hooks/useDay';
import { useNewId } from '@/hooks/useNewId';
import { useEditBase } from '@/hooks/useEditBase';
import { saveWithUndo } from '@/store/records';

import { goBack } from '../shell/goBack';
import { AbsenceKind } from './AbsenceKind';
import { AbsencePreview } from './AbsencePreview';

const REASONS = ['ill', 'injured', 'away'] as const;

/** `/absence?reason=ill` starts one, `?id=…` edits one, and `&longer=1` adds days to it. */
export function AbsenceScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id?: string; reason?: string; longer?: string }>();
  const context = useDayContext();
  const { records, today } = context;
  const id = useNewId();
  const [saved, overNow] = useEditBase(
    'Absence',
    records.Absence.find((each) => each.id === params.id),
  );
  const [draft, setDraft] = useState(() => {
    if (saved) return params.longer ? extendAbsence(saved) : saved;
    return newAbsence(id, REASONS.find((each) => each === params.reason) ?? 'ill', today);
  });
  const [saving, setSaving] = useState(false);
  const change = (part: Partial<Absence>): void => setDraft({ ...draft, ...part });
  const problem = absenceProblem(draft, today, saved?.from);
  const errorOf = (field: 'from' | 'to' | 'stops'): string | undefined =>
    problem?.field === field
      ? t(`today.absence.problem.${problem.code}`, ABSENCE_LIMITS)
      : undefined;

  async function finish(edits: Edit[], message: string): Promise<void> {
    setSaving(true);
    if (await saveWithUndo(edits, message)) goBack();
    else setSaving(false);
  }

  const isLighterWeek = draft.reason === 'slump';
  const save = (
    <Button
      label={t('today.absence.save')}
      busy={saving}
      disabled={!!problem}
      onPress={() => void finish(saveAbsence(records, overNow(draft)), t('today.absence.saved'))}
    />
  );
  return (
    <Page
      title={t(isLighterWeek ? 'today.absence.row.slump' : 'today.absence.title')}
      onBack={goBack}
      bottomBar={save}
    >
      {!isLighterWeek && (
        <SegmentedButtons
          label={t('today.absence.reason')}
          options={REASONS.map((value) => ({ value, label: t(`today.absence.reasons.${value}`) }))}
          value={draft.reason}
          onChange={(reason) => setDraft(withReason(draft, reason))}
        />
      )}
      <DateField
        label={t('today.absence.from')}
        value={draft.from}
        min={saved ? undefined : plusDays(today, -ABSENCE_LIMITS.daysBack)}
        error={errorOf('from')}
        onChange={(from) => setDraft(withFirstDay(draft, from))}
      />
      <DateField
        label={t('today.absence.to')}
        value={draft.to}
        min={draft.from}
        error={errorOf('to')}
        onChange={(to) => change({ to })}
      />
      <AbsenceKind absence={draft} error={errorOf('stops')} onChange={change} />
      {!problem && <AbsencePreview context={context} absence={draft} />}
      {saved && saved.from < today && draft.to === saved.to && (
        <Button
          kind="outline"
          label={t(saved.to < today ? 'today.absence.endRamp' : 'today.absence.end')}
          onPress={() =>
            void finish(
              endAbsence(records, overNow(saved), today),
              t(saved.to < today ? 'today.saved.normal' : 'today.absence.saved'),
            )
          }
        />
      )}
      {saved && (
        <Button
          kind="destructive"
          label={t('today.absence.remove')}
          onPress={() => void finish(removeAbsence(records, saved), t('today.absence.removed'))}
        />
      )}
    </Page>
  );
}
