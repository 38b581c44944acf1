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
 * The form over a day's typed readings. A field that the athlete has edited keeps its text whatever
 * the day, even if that equals what was stored. The others follow the day.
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
  const edited = useRef(new Set<string | undefined>());

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type }) => type === 'change' && edited.current.add(name),
      }),
    [subscribe],
  );

  useEffect(() => {
    const stored = readingsTexts(typed, usualMethod);
    const kept = NAMES.filter((name) => edited.current.has(name)).map((name) => [
      name,
      getValues(name),
    ]);
    reset(stored);
    reset({ ...stored, ...Object.fromEntries(kept) }, { keepDefaultValues: true });
  }, [typed, usualMethod, getValues, reset]);

  return form;
}
