import type { PrescribedSet } from '@rlt/records';
import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import {
  draftOf,
  loadRule,
  readDraft,
  type SetDraft,
  type SetErrors,
} from '@/components/lifting/setDraft';
import {
  nextIndex,
  remainingSetIndexes,
  suggestedSet,
  type LiftSets,
} from '@/domain/logging/liftLog';
import type { LogTarget } from '@/domain/logging/logTarget';
import type { WeightUnit } from '@/domain/units/units';
import { useStableCallback } from '@/hooks/useStableCallback';
import { logTypedSet, skipSet } from '@/store/liftSession';
import { useTypedLoad } from '@/store/typedLoad';

type SaveStage = 'idle' | 'saving' | 'saved' | 'failed';

export interface SetEntry {
  /** The prescribed set that is being entered; none once all are done or skipped. */
  index?: number;
  draft?: SetDraft;
  /** The draft as figures, or as planned while it cannot be read. */
  set?: PrescribedSet;
  errors?: SetErrors;
  /** A store of its own, so that a save's stages do not draw the whole screen again. */
  storage: StoreApi<SaveStage>;
  type: (draft: SetDraft) => void;
  choose: (index: number) => void;
  /** Returns false if the set was refused. */
  complete: () => boolean;
  skip: () => void;
}

/** What was typed is kept by set, so it is still there after a failed save or an undo. */
export function useSetEntry(
  target: LogTarget,
  liftSets: LiftSets,
  unit: WeightUnit,
  showFields: () => void,
): SetEntry {
  const [chosen, setChosen] = useState<{ index: number; wasSkipped?: boolean }>();
  const [typed, setTyped] = useState<Record<number, SetDraft>>({});
  const [refused, setRefused] = useState<{ index: number; errors: SetErrors }>();
  const [storage] = useState(() => createStore<SaveStage>(() => 'idle'));

  // A skipped set can be chosen, but a chosen one that is then left out gives way.
  const stillOpen =
    !!chosen &&
    !liftSets.sets.some((set) => set.index === chosen.index) &&
    (chosen.wasSkipped || !liftSets.skipped?.includes(chosen.index));
  const index = stillOpen ? chosen.index : nextIndex(liftSets);
  const session = target.sessionId;
  const planned = suggestedSet(liftSets, index ?? -1);
  // A load that was typed before the logger was last left is still on the watch.
  const [left] = useState(() => useTypedLoad.getState().typed);
  const isLeft = left && left.session === session && left.index === index;
  const suggested = planned && isLeft ? { ...planned, kg: left.kg } : planned;
  const draft = typed[index ?? -1] ?? (suggested && draftOf(suggested, unit));
  const edited = typed[index ?? -1];
  const read = suggested && (edited ? readDraft(edited, suggested, unit) : { values: suggested });

  function complete(): boolean {
    if (index === undefined || !read) return false;
    if ('errors' in read) {
      setRefused({ index, errors: read.errors });
      showFields();
      return false;
    }
    storage.setState('saving');
    void logTypedSet(target, index, read.values).then((ok) =>
      storage.setState(ok ? 'saved' : 'failed'),
    );
    return true;
  }

  function type(next: SetDraft): void {
    if (index === undefined || !suggested) return;
    setTyped({ ...typed, [index]: next });
    setRefused(undefined);
    const kg = loadRule(suggested, unit).safeParse(next.kg).data;
    if (!session || next.kg === draft?.kg) return;
    useTypedLoad.setState({ typed: kg === undefined ? undefined : { session, index, kg } });
  }

  function choose(next: number): void {
    setChosen({ index: next, wasSkipped: liftSets.skipped?.includes(next) });
    showFields();
  }

  function skip(): void {
    if (index === undefined) return;
    // After a jump to another exercise, it goes on from there.
    const next = stillOpen ? remainingSetIndexes(liftSets).find((open) => open > index) : undefined;
    if (stillOpen) setChosen({ index, wasSkipped: true });
    void skipSet(target, index).then(
      (ok) => ok && setChosen(next === undefined ? undefined : { index: next }),
    );
  }

  return {
    index,
    draft,
    set: suggested && read && 'values' in read ? { ...suggested, ...read.values } : suggested,
    errors: refused?.index === index ? refused?.errors : undefined,
    storage,
    complete: useStableCallback(complete),
    choose: useStableCallback(choose),
    type: useStableCallback(type),
    skip: useStableCallback(skip),
  };
}
