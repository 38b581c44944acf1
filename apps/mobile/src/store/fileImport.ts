import type { Import } from '@rlt/records';

import {
  batchesOf,
  planImport,
  spanOfFiles,
  takeBack,
  type ImportChoices,
  type ImportPlan,
  type StoredHistory,
} from '@/domain/files/plan';
import { readFiles } from '@/domain/files/read';
import { asPart, type Steps } from '@/domain/files/steps';
import type { FileAnswers, FileRefusal, InputFile, ParsedFile } from '@/domain/files/types';
import { sizeProblem } from '@/domain/files/unpack';
import type { Saved } from '@/domain/records/recordSet';
import { plusDays, type DateSpan } from '@/domain/time/civil';
import { exerciseName } from '@/i18n/phrases/exercises';
import { recordError } from '@/services/crash';
import { pickFiles } from '@/services/files';
import type { PickedFile } from '@/services/files/types';

import { useClock } from './clock';
import { thisDevice } from './device';
import { useHealth } from './health';
import { withCheckpointHeld } from './liftCheckpoint';
import { readHistory, saveEdits, useRecordStore } from './records';

/** How long work goes on before the screen gets a turn. */
const SLICE_MS = 30;
const DELETIONS_A_BATCH = 100;

/** Lets long work show how far it is, and be stopped. */
export interface Job {
  cancelled: boolean;
  onProgress: (share: number) => void;
}

/** The chosen files, with the answers given about them so far. */
export interface ImportDraft extends ImportChoices {
  files: InputFile[];
  answers: ReadonlyMap<string, FileAnswers>;
}

export interface ImportPreview {
  files: ParsedFile[];
  plan: ImportPlan;
  /** The files hold readings, which are of no use while health access is refused. */
  needsAccess: boolean;
}

export type ImportStep = { draft: ImportDraft } & (
  { refusal: FileRefusal } | { preview: ImportPreview }
);

const NO_FILES: ImportDraft = { files: [], answers: new Map() };

const nextTurn = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** Null once the job is cancelled. */
async function inSlices<Result>(steps: Steps<Result>, job: Job): Promise<Result | null> {
  let pauseAt = 0;
  while (!job.cancelled) {
    const step = steps.next();
    if (step.done) return step.value;
    if (Date.now() < pauseAt) continue;
    job.onProgress(step.value);
    await nextTurn();
    pauseAt = Date.now() + SLICE_MS;
  }
  return null;
}

export function unreadable(error: unknown): ImportStep {
  recordError(error);
  return { draft: NO_FILES, refusal: { name: '', layout: '', problem: { kind: 'unreadable' } } };
}

/** From storage, not the record set, since a file can reach back further. A year at a time keeps each read short. */
async function storedIn(span: DateSpan | undefined): Promise<StoredHistory> {
  const { Exercise, Import } = useRecordStore.getState().records;
  const stored: StoredHistory = { Exercise, Import, SessionLog: [], HealthDaily: [] };
  let [SessionLog, HealthDaily] = [stored.SessionLog, stored.HealthDaily];
  for (let from = span && plusDays(span.from, -1); from && span && from <= plusDays(span.to, 1);) {
    const year = { from, to: plusDays(from, 365) };
    SessionLog = SessionLog.concat(await readHistory('SessionLog', year));
    HealthDaily = HealthDaily.concat(await readHistory('HealthDaily', year));
    from = plusDays(year.to, 1);
  }
  return { ...stored, SessionLog, HealthDaily };
}

/** Plans again, for files that are already read. Nothing is saved. Null once cancelled. */
export async function previewImport(
  draft: ImportDraft,
  read: Omit<ImportPreview, 'plan'>,
  job: Job,
): Promise<ImportStep | null> {
  const stored = await storedIn(spanOfFiles(read.files));
  const plan = await inSlices(
    asPart(0.7, 1, planImport(read.files, stored, exerciseName, draft)),
    job,
  );
  return plan && { draft, preview: { ...read, plan } };
}

export async function readDraft(draft: ImportDraft, job: Job): Promise<ImportStep | null> {
  const { today } = useClock.getState();
  const steps = readFiles(draft.files, {
    today,
    answersFor: (layout) => draft.answers.get(layout),
  });
  const outcome = await inSlices(asPart(0, 0.7, steps), job);
  if (!outcome?.ok) return outcome && { draft, refusal: outcome };
  const needsAccess =
    useHealth.getState().access === 'denied' && outcome.files.some(({ days }) => days.length > 0);
  const files = outcome.files.map((file) => (needsAccess ? { ...file, days: [] } : file));
  return previewImport(draft, { files, needsAccess }, job);
}

/** Empty when the athlete cancels. */
export const chooseFiles = (): Promise<PickedFile[]> => pickFiles();

export async function readPicked(picked: PickedFile[], job: Job): Promise<ImportStep | null> {
  const problem = sizeProblem(picked.reduce((sum, { size }) => sum + size, 0));
  if (problem) return { draft: NO_FILES, refusal: { name: '', layout: '', problem } };
  const files: InputFile[] = [];
  for (const file of picked) files.push({ name: file.name, bytes: await file.bytes() });
  return readDraft({ ...NO_FILES, files }, job);
}

const importOf = (id: string): Saved<Import> | undefined =>
  useRecordStore.getState().records.Import.find((record) => record.id === id);

async function removeInBatches(id: string, onProgress?: Job['onProgress']): Promise<boolean> {
  const { account } = thisDevice.state;
  const taken = importOf(id);
  if (!taken) return true;
  const to = useClock.getState().today;
  const edits = takeBack(
    taken,
    await storedIn({ from: taken.from, to: to > taken.to ? to : taken.to }),
  );
  for (let start = 0; start < edits.length; start += DELETIONS_A_BATCH) {
    if (thisDevice.state.account !== account) return false;
    if (!(await saveEdits(edits.slice(start, start + DELETIONS_A_BATCH)))) return false;
    onProgress?.(start / edits.length);
    await nextTurn();
  }
  return true;
}

async function saveInBatches(plan: ImportPlan, job: Job): Promise<Saved<Import> | undefined> {
  const { account } = thisDevice.state;
  const batches = [...batchesOf(plan, new Date().toISOString())];
  for (const [index, batch] of batches.entries()) {
    // A long import can outlast the sign-in.
    if (thisDevice.state.account !== account || !(await saveEdits(batch))) return undefined;
    job.onProgress((index + 1) / batches.length);
    await nextTurn();
    if (job.cancelled) return void (await removeInBatches(plan.record.id));
  }
  return importOf(plan.record.id);
}

/** Syncing and folding old lifts happen once, after the last batch. */
function asOneChange<Result>(work: () => Promise<Result>): Promise<Result> {
  const loop = thisDevice.state.account?.loop;
  return withCheckpointHeld(() => loop?.heldDuring(work) ?? work());
}

export const takeBackImport = (id: string, onProgress?: Job['onProgress']): Promise<boolean> =>
  asOneChange(() => removeInBatches(id, onProgress));

/** Undefined unless all of it was saved. Cancelling takes back what was saved so far. */
export const saveImport = (plan: ImportPlan, job: Job): Promise<Saved<Import> | undefined> =>
  asOneChange(() => saveInBatches(plan, job));
