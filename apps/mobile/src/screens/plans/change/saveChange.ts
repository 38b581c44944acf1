import { enroll, type BuildOutcome } from '@/domain/builder/enroll';
import type { Edit, RecordSet } from '@/domain/records/recordSet';
import { undoPlanChange, type PlanChoices } from '@/domain/running/changePlan';
import { currentEnrollment } from '@/domain/schedule/timeline';
import { t } from '@/i18n';
import { buildProblemText } from '@/i18n/phrases/calendar';
import { useClock } from '@/store/clock';
import { saveEdits, saveWithUndo, useRecordStore } from '@/store/records';
import { showToast } from '@/store/toast';

const currentRecords = (): RecordSet => useRecordStore.getState().records;

const buildTime = (): { today: string; builtAt: string } => ({
  today: useClock.getState().today,
  builtAt: new Date().toISOString(),
});

/** The rebuild as it would be now. Nothing is saved. */
export const previewChange = (choices: PlanChoices): BuildOutcome =>
  enroll(currentRecords(), { ...choices, ...buildTime() });

/** The build's edits, or null after telling the athlete why there are none. */
function editsOf(built: BuildOutcome): Edit[] | null {
  if (built.ok) return built.edits;
  showToast({ message: buildProblemText(built.problem), failure: true });
  return null;
}

/** Builds afresh, since a log or a sync may have arrived while the preview was open. */
export async function saveChange(choices: PlanChoices, old: PlanChoices): Promise<boolean> {
  const before = currentRecords();
  const edits = editsOf(previewChange(choices));
  if (!edits || !(await saveWithUndo(edits, t('plans.change.applied'), rebuildOldPlan)))
    return false;
  const changedTo = currentEnrollment(currentRecords())?.id;
  return true;

  // Restoring the old records is not enough: the newest build wins on every phone.
  async function rebuildOldPlan(): Promise<boolean> {
    // Another phone may have changed the plan since.
    if (currentEnrollment(currentRecords())?.id !== changedTo) return false;
    const back = editsOf(undoPlanChange(before, currentRecords(), { ...old, ...buildTime() }));
    const saved = !!back && (await saveEdits(back));
    if (saved) showToast({ message: t('plans.change.undone') });
    return saved;
  }
}
