import { RECORD_TYPES, type CivilDate, type RecordType } from '@rlt/records';
import { create } from 'zustand';

import { markBefore } from '@/data/storage/head';
import { EMPTY_JOURNAL, type Edit, type Journal } from '@/domain/journal/journal';
import { undoneIn } from '@/domain/journal/merge';
import { onEveryCopy } from '@/domain/schedule/timeline';
import type { DateSpan } from '@/domain/time/civil';
import { t } from '@/i18n';
import { recordError } from '@/services/crash';
import { journalStartOn } from '@/sync/openAccount';
import { InvalidEditError, NewerRecordError } from '@/sync/readable';

import { useClock } from './clock';
import { thisDevice } from './device';
import { hideToast, showToast, useToast, type Toast } from './toast';

export const useJournalStore = create<{ journal: Journal }>(() => ({ journal: EMPTY_JOURNAL }));

/** The journal holds every daily record from this day on, and all records of the other types. */
export const journalStart = (): CivilDate => journalStartOn(useClock.getState().today);

/** The last toast that a save put up, and whether a later save makes it untrue. */
let raised: { toast: Toast; isOutdatedBy: (edits: readonly Edit[]) => boolean } | undefined;

function raise(toast: Toast, isOutdatedBy: (edits: readonly Edit[]) => boolean): void {
  raised = { toast, isOutdatedBy };
  showToast(toast);
}

const asStored = (edits: readonly Edit[]): Edit[] =>
  onEveryCopy(useJournalStore.getState().journal, edits);

function whyNotSaved(error: unknown): string {
  if (error instanceof NewerRecordError) return t('account.update.notSaved');
  return t(error instanceof InvalidEditError ? 'account.invalidEdit' : 'common.saveFailed');
}

async function save(edits: readonly Edit[], derived = false): Promise<Edit[] | undefined> {
  if (!derived && raised?.toast === useToast.getState().toast && raised.isOutdatedBy(edits)) {
    hideToast();
  }
  try {
    return await thisDevice.state.account?.save(edits, derived);
  } catch (error) {
    recordError(error);
    const message = whyNotSaved(error);
    // Left up after a retry that worked, it would invite a second one.
    raise({ message, failure: true }, (later) => later.some(({ type }) => type === edits[0]?.type));
    return undefined;
  }
}

/**
 * The one place where a change is saved and queued. It is stored whole or not at all, and shows
 * at once unless it holds a log. `derived` is for mirrors of computed values, which any real edit beats.
 */
export async function saveEdits(
  edits: readonly Edit[],
  options?: { derived?: boolean },
): Promise<boolean> {
  return edits.length === 0 || (await save(asStored(edits), options?.derived)) !== undefined;
}

export async function saveWithUndo(edits: readonly Edit[], message: string): Promise<boolean> {
  const { account } = thisDevice.state;
  const stored = asStored(edits);
  const undo = await save(stored);
  if (!undo) return false;
  const run = (): void => {
    // The toast can outlast the sign-in.
    if (thisDevice.state.account !== account) return;
    void save(undoneIn(useJournalStore.getState().journal, stored, undo));
  };
  const ids = new Set(undo.map(({ id }) => id));
  // After a later save to those records, it would be unclear what Undo takes back.
  raise({ message, action: { label: t('common.undo'), run } }, (later) =>
    later.some(({ id }) => ids.has(id)),
  );
  return true;
}

/** Brings older months into the journal, where they stay until the app restarts. */
export async function loadSpan(span: DateSpan): Promise<void> {
  await thisDevice.state.account?.replica.openSpan(span).catch(recordError);
}

/** Reads from storage without growing the journal. */
export async function readHistory<Type extends RecordType>(
  type: Type,
  span?: DateSpan,
): Promise<Journal[Type]> {
  return thisDevice.state.account?.replica.history(type, span) ?? EMPTY_JOURNAL[type];
}

/** A fingerprint that changes when any record of the type does, in a month before that of `before`. */
export function historyMark(type: RecordType, before: CivilDate): string {
  const head = thisDevice.state.account?.replica.store.head;
  return head ? markBefore(head, type, before.slice(0, 7)) : '';
}

/** Calls back when a `historyMark` may have changed, which the journal alone would not show. */
export function onHistoryChange(listener: () => void): () => void {
  const marks = () => thisDevice.state.account?.replica.store.head.marks;
  let seen = marks();
  return thisDevice.subscribe(() => {
    if (seen === marks()) return;
    seen = marks();
    listener();
  });
}

/** Every record of the account, by type. */
export async function exportRecords(): Promise<Journal> {
  const tables = RECORD_TYPES.map(async (type) => [type, await readHistory(type)]);
  return Object.fromEntries(await Promise.all(tables));
}
