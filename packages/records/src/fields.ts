import { z } from 'zod';

import type { Limit } from './limits';

/**
 * An object that keeps fields it does not know, so an older phone never drops a newer one's data.
 * It is typed as a closed object, so that a misspelt field is still a compile error.
 */
export function extensibleObject<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape> {
  return z.looseObject(shape) as unknown as z.ZodObject<Shape>;
}

export const within = ({ min, max }: Limit): z.ZodNumber => z.number().min(min).max(max);

/** `YYYY-MM-DD` in the phone's zone; sorts as text. */
export type CivilDate = string;
export const civilDate = z.iso.date();
export const instant = z.iso.datetime({ offset: true });
export const uuid = z.guid();
export const shortText = z.string().min(1).max(100);

/** 0 is Monday. */
export const weekday = z.int().min(0).max(6);
