import { enroll, type BuildOutcome } from '@/domain/builder/enroll';
import type { RecordSet } from '@/domain/records/recordSet';
import { undoPlanChange, type PlanChoices } from '@/domain/running/changePlan';
import { currentEnrollment } from '@/domain/schedule/timeline';
import { t } from '@/i18n';
import { buildProblemText } from '@/i18n/phrases/calendar';
import { useClock } from '@/store/clock';
import { saveEdits, useRecordStore } from '@/store/records';
import { showToast } from '@/store/toast';

const currentRecords = (): RecordSet => useRecordStore.getState().records;

const buildTime = (): { today: string; builtAt: string } => ({
  today: useClock.getState().today,
  builtAt: new Date().toISOString(),
});

/** The rebuild as it would be now. Nothing is saved. */
export const previewChange = (choices: PlanChoices): BuildOutcome =>
  enroll(currentRecords(), { ...choices, ...buildTime() });

async function saveBuild(built: BuildOutcome): Promise<boolean> {
  if (built.ok) return saveEdits(built.edits);
  showToast({ message: buildProblemText(built.problem), failure: true });
  return false;
}

/** Builds afresh, since a log or a sync may have arrived while the preview was open. */
export async function saveChange(choices: PlanChoices, old: PlanChoices): Promise<boolean> {
  const before = currentRecords();
  if (!(await saveBuild(previewChange(choices)))) return false;
  const changedTo = currentEnrollment(currentRecords())?.id;

  async function undo(): Promise<void> {
    // The toast can outlast this plan, or this sign-in.
    if (currentEnrollment(currentRecords())?.id !== changedTo) return;
    const built = undoPlanChange(before, currentRecords(), { ...old, ...buildTime() });
    if (await saveBuild(built)) showToast({ message: t('plans.change.undone') });
  }
  const action = { label: t('common.undo'), run: () => void undo() };
  showToast({ message: t('plans.change.applied'), action });
  return true;
}
