import type { Import } from '@rlt/records';
import { useEffect, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { ImportChoices } from '@/domain/files/plan';
import type { FileAnswers } from '@/domain/files/types';
import type { Saved } from '@/domain/records/recordSet';
import {
  chooseFiles,
  previewImport,
  readDraft,
  readPicked,
  saveImport,
  takeBackImport,
  unreadable,
  type ImportStep,
  type Job,
} from '@/store/fileImport';

type Task = 'reading' | 'saving' | 'removing';

export interface ImportFlow {
  step: ImportStep | null;
  /** The share done is a store, so that each step draws only the bar. */
  progress: { task: Task; share: StoreApi<number> } | null;
  choose: () => Promise<void>;
  answer: (layout: string, answers: FileAnswers) => void;
  revise: (choices: ImportChoices) => void;
  save: () => Promise<Saved<Import> | undefined>;
  takeBack: (id: string) => Promise<boolean | undefined>;
  cancel: () => void;
}

/** One job at a time. Leaving the page stops a read, and lets a save finish. */
export function useImport(): ImportFlow {
  const [step, setStep] = useState<ImportStep | null>(null);
  const [progress, setProgress] = useState<ImportFlow['progress']>(null);
  const running = useRef<Job & { task: Task }>(undefined);
  useEffect(
    () => () => {
      if (running.current?.task === 'reading') running.current.cancelled = true;
    },
    [],
  );

  async function run<Result>(
    task: Task,
    work: (job: Job) => Promise<Result>,
  ): Promise<Result | undefined> {
    if (running.current) return undefined;
    const share = createStore(() => 0);
    running.current = { task, cancelled: false, onProgress: share.setState };
    setProgress({ task, share });
    try {
      return await work(running.current);
    } catch (error) {
      return void setStep(unreadable(error));
    } finally {
      running.current = undefined;
      setProgress(null);
    }
  }

  const read = (work: (job: Job) => Promise<ImportStep | null>): Promise<void> =>
    run('reading', async (job) => {
      const next = await work(job);
      if (next) setStep(next);
    });
  const preview = step && 'preview' in step ? step.preview : undefined;

  return {
    step,
    progress,
    async choose() {
      const picked = await chooseFiles().catch((error) => void setStep(unreadable(error)));
      if (picked?.length) await read((job) => readPicked(picked, job));
    },
    answer(layout, given) {
      if (!step) return;
      // Other columns make the earlier answers void.
      const before = given.columns ? {} : step.draft.answers.get(layout);
      const answers = new Map(step.draft.answers).set(layout, { ...before, ...given });
      void read((job) => readDraft({ ...step.draft, answers }, job));
    },
    revise(choices) {
      if (step && preview)
        void read((job) => previewImport({ ...step.draft, ...choices }, preview, job));
    },
    save: () =>
      run('saving', async (job) => {
        if (!step || !preview) return undefined;
        const saved = await saveImport(preview.plan, job);
        // After a failed save, what is left to import has changed.
        setStep(
          saved ? null : await previewImport(step.draft, preview, { ...job, cancelled: false }),
        );
        return saved;
      }),
    takeBack: (id) => run('removing', (job) => takeBackImport(id, job.onProgress)),
    cancel() {
      if (running.current) running.current.cancelled = true;
    },
  };
}
