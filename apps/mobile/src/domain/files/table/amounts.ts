import { readNumber } from '../../units/parseInput';
import { isPlausibleReading } from '../../readings/types';
import { SLEEP_UNITS, type Cell, type FileQuestion, type SleepUnit } from '../types';

export const MINUTES_PER: Record<SleepUnit, number> = { hours: 60, minutes: 1, seconds: 1 / 60 };
const USUAL_NIGHT_MIN = { min: 120, max: 960 };

/** The ways in which people and spreadsheets write "no reading". */
export const isBlank = (text: string): boolean => /^([-–—]*|#?n\/?a|nan|null|none)$/i.test(text);

/** Takes a decimal point or comma, an exponent, and marks between thousands before the decimals. */
export function readDecimal(text: string): number | null {
  if (/^\d+(\.\d+)?$/.test(text)) return Number(text);
  const plain = text.replace(/(\d)[ '’](?=\d{3})/g, '$1').replace(/[.,](?=\d{3}[.,]\d+$)/, '');
  const [, digits = plain, exponent = 0] = /^(.+)e([+-]?\d+)$/i.exec(plain) ?? [];
  const value = readNumber(digits);
  return value === null ? null : Number(`${digits.replace(',', '.').trim()}e${exponent}`);
}

/** For metres and seconds, where 6,270 is thousands. */
export const readLargeNumber = (text: string): number | null =>
  readDecimal(text.replace(/^([1-9]\d{0,2})[.,](\d{3})$/, '$1$2'));

/** The unit of time that a heading's letters end or start with. */
export function statedTimeUnit(heading: string): SleepUnit | undefined {
  if (/mm(ss)?$/.test(heading)) return undefined;
  if (/^minutes|(m|mins?|minutes)$/.test(heading)) return 'minutes';
  if (/^hours|(h|hrs?|hours)$/.test(heading)) return 'hours';
  return /[^s]s$|sec$/.test(heading) ? 'seconds' : undefined;
}

export const isDecimal = (text: string): boolean => !!readDecimal(text);

/** HRV or resting HR, with or without its unit. */
export const readVital = (text: string): number | null =>
  readDecimal(text.replace(/\s*(ms|bpm)$/i, ''));

/** Minutes from "7:27", "7:27:00", "7h 27m", "7.5 h" or "447 min", whatever the column's unit. */
export function readSpelledTime(text: string): number | null {
  const parts =
    /^(\d\d?):([0-5]\d)(?::([0-5]\d(?:[.,]\d+)?))?$/.exec(text) ??
    /^(?:([\d.,]+) ?h(?:ours?|rs?)? ?)?(?:([\d.,]+) ?(?:m(?:inutes?|ins?)?|$) ?)?(?:(\d+) ?s(?:econds?|ecs?)?)?$/i.exec(
      text,
    );
  if (!parts || !/[:a-z]/i.test(text)) return null;
  const [hours, minutes, seconds] = [1, 2, 3].map((i) => readNumber(parts[i] ?? '0') ?? NaN);
  const total = hours! * 60 + minutes! + seconds! / 60;
  return Number.isNaN(total) ? null : total;
}

/** In minutes. */
export function readSleep(text: string, unit: SleepUnit): number | null {
  // 26,820 or 26.820 is thousands if that many can be a night's sleep.
  const grouped = /^[1-9]\d?[.,]\d{3}$/.test(text) && +text.replace(/\D/, '') * MINUTES_PER[unit];
  if (grouped && isPlausibleReading('sleepMin', grouped)) return grouped;
  const figure = readDecimal(text);
  return figure === null ? readSpelledTime(text) : figure * MINUTES_PER[unit];
}

/** In minutes. A bare number is hours when a night can be that long, and otherwise minutes. */
export function readTypedSleep(typed: string): number | null {
  const text = typed.trim();
  const minutes = readSleep(text, (readDecimal(text) ?? 0) <= 24 ? 'hours' : 'minutes');
  return minutes === null ? null : Math.round(minutes);
}

/** The unit in which most of the column reads as nights. If the heading says otherwise, we ask. */
export function sleepUnitOf(
  cells: readonly Cell[],
  heading: string,
  stated: SleepUnit | undefined,
): SleepUnit | FileQuestion {
  const figures = cells.filter(({ text }) => isDecimal(text));
  const nightsIn = (unit: SleepUnit): Cell[] =>
    figures.filter(({ text }) => {
      const minutes = readSleep(text, unit) ?? 0;
      return minutes >= USUAL_NIGHT_MIN.min && minutes <= USUAL_NIGHT_MIN.max;
    });
  const fits = (unit: SleepUnit): boolean => nightsIn(unit).length > figures.length / 2;
  if (stated && fits(stated)) return stated;
  const likely = SLEEP_UNITS.find(fits);
  const example = likely && nightsIn(likely)[0];
  if (!stated || !example) return likely ?? stated ?? 'minutes';
  return { kind: 'sleepUnit', ...example, heading, options: [likely, stated] };
}
