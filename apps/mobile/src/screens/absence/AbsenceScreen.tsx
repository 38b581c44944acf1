import type { Absence } from '@rlt/records';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChoiceCard,
  Column,
  DateField,
  Notice,
  Page,
  SegmentedButtons,
} from '@/components/ui';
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
} from '@/domain/offers/absence';
import { plusDays } from '@/domain/time/civil';
import { useDayContext } from '@/hooks/useDay';
import { useNewId } from '@/hooks/useNewId';
import { useEditBase } from '@/hooks/useEditBase';
import { saveWithUndo } from '@/store/records';

import { goBack } from '../shell/goBack';
import { AbsencePreview } from './AbsencePreview';

const REASONS = ['ill', 'away'] as const;
const MODES = ['clear', 'lighten'] as const;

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
    return newAbsence(id, params.reason === 'away' ? 'away' : 'ill', today);
  });
  const [saving, setSaving] = useState(false);
  const change = (part: Partial<Absence>): void => setDraft({ ...draft, ...part });
  const problem = absenceProblem(draft, today, saved?.from);
  const errorOf = (field: 'from' | 'to'): string | undefined =>
    problem?.field === field
      ? t(`today.absence.problem.${problem.code}`, ABSENCE_LIMITS)
      : undefined;

  async function finish(edits: Edit[], message: string): Promise<void> {
    setSaving(true);
    if (await saveWithUndo(edits, message)) goBack();
    else setSaving(false);
  }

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
      title={t('today.absence.title')}
      subtitle={t('today.absence.subtitle')}
      onBack={goBack}
      bottomBar={save}
    >
      <SegmentedButtons
        label={t('today.absence.reason')}
        options={REASONS.map((value) => ({ value, label: t(`today.checkIn.${value}`) }))}
        value={draft.reason}
        onChange={(reason) => change({ reason })}
      />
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
      <Column gap="sm" role="radiogroup" aria-label={t('today.absence.mode')}>
        {MODES.map((mode) => (
          <ChoiceCard
            key={mode}
            label={t(`today.absence.${mode}`)}
            note={t(`today.absence.${mode}Note`)}
            chosen={draft.mode === mode}
            onPress={() => change({ mode })}
          />
        ))}
      </Column>
      {draft.reason === 'ill' && draft.mode === 'lighten' && (
        <Notice tone="warning" message={t('today.absence.illLighten')} />
      )}
      {!problem && <AbsencePreview context={context} absence={draft} />}
      {saved && saved.to < today && draft.to < today && (
        <Button
          kind="outline"
          label={t('today.absence.endRamp')}
          onPress={() =>
            void finish(endAbsence(records, overNow(saved), today), t('today.saved.normal'))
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
