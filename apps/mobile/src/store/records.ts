import { RECORD_TYPES, type CivilDate, type RecordType, type Summary } from '@rlt/records';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { revisionBefore, yearsOf } from '@/data/storage/manifest';
import { EMPTY_RECORDS, type Edit, type RecordSet } from '@/domain/records/recordSet';
import { undoEditsOn } from '@/domain/records/merge';
import { withResultCopies } from '@/domain/running/resultCopies';
import { applyToDuplicates } from '@/domain/schedule/timeline';
import type { DateSpan } from '@/domain/time/civil';
import { t } from '@/i18n';
import { recordError } from '@/services/crash';
import { firstLoadedDayOn } from '@/sync/openAccount';
import { InvalidEditError, NewerRecordError } from '@/sync/parsedRecords';
import { StillArrivingError } from '@/sync/replica';

import { useClock } from './clock';
import { thisDevice } from './device';
import { hideToast, showToast, useToast, type Toast } from './toast';

export const useRecordStore = create<{ records: RecordSet }>(() => ({ records: EMPTY_RECORDS }));

/** The record set holds every daily record from this day on, and all records of the other types. */
export const firstLoadedDay = (): CivilDate => firstLoadedDayOn(useClock.getState().today);

/** The last toast that a save put up, and whether a later save makes it untrue. */
let saveToast: { toast: Toast; isOutdatedBy: (edits: readonly Edit[]) => boolean } | undefined;

function showSaveToast(toast: Toast, isOutdatedBy: (edits: readonly Edit[]) => boolean): void {
  saveToast = { toast, isOutdatedBy };
  showToast(toast);
}

function asStored(edits: readonly Edit[]): Edit[] {
  const { records } = useRecordStore.getState();
  return withResultCopies(records, applyToDuplicates(records, edits));
}

function whyNotSaved(error: unknown): string {
  if (error instanceof NewerRecordError) return t('account.update.notSaved');
  if (error instanceof StillArrivingError) return t('account.backlog.notSaved');
  return t(error instanceof InvalidEditError ? 'account.invalidEdit' : 'common.saveFailed');
}

async function save(edits: readonly Edit[], derived = false): Promise<Edit[] | undefined> {
  if (!derived && saveToast?.toast === useToast.getState().toast && saveToast.isOutdatedBy(edits)) {
    hideToast();
  }
  try {
    return await thisDevice.state.account?.save(edits, derived);
  } catch (error) {
    recordError(error);
    const message = whyNotSaved(error);
    // Left up after a retry that worked, it would invite a second one.
    showSaveToast({ message, failure: true }, (later) =>
      later.some(({ type }) => type === edits[0]?.type),
    );
    return undefined;
  }
}

/**
 * The one place where a change is saved and queued. It is stored whole or not at all, and shows
 * at once unless it holds a log. `derived` is for derived records, which any real edit beats.
 */
export async function saveEdits(
  edits: readonly Edit[],
  options?: { derived?: boolean },
): Promise<boolean> {
  return edits.length === 0 || (await save(asStored(edits), options?.derived)) !== undefined;
}

/** Takes a save back. False if nothing was saved. */
export type Undo = () => Promise<boolean>;

/**
 * Saves, and returns the one way to undo it, or null if saving failed. The undo restores the
 * replaced records and keeps what has changed since, unless the caller brings its own `revert`.
 */
export async function saveUndoable(edits: readonly Edit[], revert?: Undo): Promise<Undo | null> {
  const { account } = thisDevice.state;
  const stored = asStored(edits);
  const replaced = await save(stored);
  if (!replaced) return null;
  const restore: Undo = async () =>
    !!(await save(undoEditsOn(useRecordStore.getState().records, stored, replaced)));
  // An Undo button can outlast the sign-in.
  return async () => thisDevice.state.account === account && (revert ?? restore)();
}

/** Saves, and shows a toast with an Undo button. */
export async function saveWithUndo(
  edits: readonly Edit[],
  message: string,
  revert?: Undo,
): Promise<boolean> {
  const ids = new Set(asStored(edits).map(({ id }) => id));
  const undo = await saveUndoable(edits, revert);
  if (!undo) return false;
  const action = { label: t('common.undo'), run: () => void undo() };
  // After a later save to those records, it would be unclear what Undo takes back.
  showSaveToast({ message, action }, (later) => later.some(({ id }) => ids.has(id)));
  return true;
}

/** Brings older months into the record set, where they stay until the app restarts. */
export async function loadSpan(span: DateSpan): Promise<void> {
  await thisDevice.state.account?.replica.openSpan(span).catch(recordError);
}

/** On a new phone: what stands for the older months until they have all arrived. */
export const backlogSummary = (): Summary | undefined =>
  thisDevice.state.account?.replica.store.manifest.backlog;

const nextDeviceChange = (): Promise<void> =>
  new Promise((resolve) => {
    const stop = thisDevice.subscribe(() => resolve(stop()));
  });

/** Reads from storage without growing the record set. It waits for months that are still arriving. */
export async function readHistory<Type extends RecordType>(
  type: Type,
  span?: DateSpan,
): Promise<RecordSet[Type]> {
  const { account } = thisDevice.state;
  while ((span?.from ?? '') < (backlogSummary()?.before ?? '')) {
    await nextDeviceChange();
    if (thisDevice.state.account !== account) throw new StillArrivingError('Signed out meanwhile');
  }
  return account?.replica.history(type, span) ?? EMPTY_RECORDS[type];
}

export function storedYears(type: RecordType): string[] {
  const manifest = thisDevice.state.account?.replica.store.manifest;
  return manifest ? yearsOf(manifest, type) : [];
}

/** A fingerprint that changes when any record of the type does, in a month before that of `before`. */
export function historyRevision(type: RecordType, before: CivilDate): string {
  const manifest = thisDevice.state.account?.replica.store.manifest;
  return manifest ? revisionBefore(manifest, type, before.slice(0, 7)) : '';
}

/**
 * Calls back when a `historyRevision` may have changed or a backlog has ended, which the record set
 * alone would not show.
 */
export function onHistoryChange(listener: () => void): () => void {
  const state = () => [
    thisDevice.state.account?.replica.store.manifest.monthRevisions,
    backlogSummary()?.before,
  ];
  let seen = state();
  return thisDevice.subscribe(() => {
    if (shallow(seen, state())) return;
    seen = state();
    listener();
  });
}

/** Every record of the account, by type. */
export async function exportRecords(): Promise<RecordSet> {
  const tables = RECORD_TYPES.map(async (type) => [type, await readHistory(type)]);
  return Object.fromEntries(await Promise.all(tables));
}
