import { HISTORY_FORMATS, PLAIN_RUNS, PLAIN_SETS } from './history';
import { PLAIN_READINGS, READING_FORMATS } from './readings';
import type { Format, Holds } from './types';

export const PLAIN_FORMATS: Record<Holds, Format> = {
  readings: PLAIN_READINGS,
  sets: PLAIN_SETS,
  runs: PLAIN_RUNS,
};

/** The first that fits a file is its format. */
export const FORMATS: Format[] = [
  ...HISTORY_FORMATS,
  ...READING_FORMATS,
  PLAIN_SETS,
  PLAIN_READINGS,
  PLAIN_RUNS,
];
