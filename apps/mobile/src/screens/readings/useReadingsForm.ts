import { zodResolver } from '@hookform/resolvers/zod';
import type { HealthDaily, HrvMethod } from '@rlt/records';
import { useEffect, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  readingsRules,
  readingsTexts,
  type ReadingsTexts,
  type TypedReadings,
} from './readingsForm';

const NAMES = ['hrvMs', 'restingHr', 'sleepMin', 'hrvMethod'] as const;

/**
 * The form over a day's typed readings. Once the athlete edits it, all that it then shows is theirs,
 * and stays when the day changes. Its other fields follow the day.
 */
export function useReadingsForm(
  typed: HealthDaily | undefined,
  usualMethod: HrvMethod | undefined,
): UseFormReturn<ReadingsTexts, unknown, TypedReadings> {
  const form = useForm({
    resolver: zodResolver(readingsRules()),
    defaultValues: readingsTexts(typed, usualMethod),
  });
  const { subscribe, getValues, reset } = form;
  const owned = useRef(new Set<keyof ReadingsTexts>());

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type, values }) => {
          if (type !== 'change') return;
          for (const each of NAMES) if (each === name || values[each]) owned.current.add(each);
        },
      }),
    [subscribe],
  );

  useEffect(() => {
    const stored = readingsTexts(typed, usualMethod);
    const kept = NAMES.filter((name) => owned.current.has(name)).map((name) => [
      name,
      getValues(name),
    ]);
    reset(stored);
    reset({ ...stored, ...Object.fromEntries(kept) }, { keepDefaultValues: true });
  }, [typed, usualMethod, getValues, reset]);

  return form;
}
