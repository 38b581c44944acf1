import { enroll, type BuildOutcome } from '@/domain/builder/enroll';
import type { Journal } from '@/domain/journal/journal';
import { enrollAsBefore, type Choices } from '@/domain/running/change';
import { currentEnrollment } from '@/domain/schedule/timeline';
import { t } from '@/i18n';
import { buildProblemText } from '@/i18n/phrases/calendar';
import { useClock } from '@/store/clock';
import { saveEdits, useJournalStore } from '@/store/journal';
import { showToast } from '@/store/toast';

const journalNow = (): Journal => useJournalStore.getState().journal;

const moment = (): { today: string; builtAt: string } => ({
  today: useClock.getState().today,
  builtAt: new Date().toISOString(),
});

/** The rebuild as it would be now. Nothing is saved. */
export const tryChange = (choices: Choices): BuildOutcome =>
  enroll(journalNow(), { ...choices, ...moment() });

async function saveBuild(built: BuildOutcome): Promise<boolean> {
  if (built.ok) return saveEdits(built.edits);
  showToast({ message: buildProblemText(built.problem), failure: true });
  return false;
}

/** Builds afresh, since a log or a sync may have arrived while the preview was open. */
export async function saveChange(choices: Choices, old: Choices): Promise<boolean> {
  const before = journalNow();
  if (!(await saveBuild(tryChange(choices)))) return false;
  const changedTo = currentEnrollment(journalNow())?.id;

  async function undo(): Promise<void> {
    // The toast can outlast this plan, or this sign-in.
    if (currentEnrollment(journalNow())?.id !== changedTo) return;
    const built = enrollAsBefore(before, journalNow(), { ...old, ...moment() });
    if (await saveBuild(built)) showToast({ message: t('plans.change.undone') });
  }
  const action = { label: t('common.undo'), run: () => void undo() };
  showToast({ message: t('plans.change.applied'), action });
  return true;
}
