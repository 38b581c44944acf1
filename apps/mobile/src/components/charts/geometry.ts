const TICK_STEPS = [1, 2, 5, 10, 20, 25, 50, 100, 200];
const MAX_INTERVALS = 4;

/** Round, evenly spaced ticks that enclose the values, lowest first. */
export function ticksAround(values: readonly number[]): number[] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const step =
    TICK_STEPS.find((size) => Math.ceil(high / size) - Math.floor(low / size) <= MAX_INTERVALS) ??
    high;
  const [first, last] = [Math.floor(low / step), Math.ceil(high / step)];
  // Steady readings get a tick on each side, to sit in the middle.
  const from = first === last ? first - 1 : first;
  const to = first === last ? last + 1 : last;
  return Array.from({ length: to - from + 1 }, (_, index) => (from + index) * step);
}

/** Splits a series at its gaps, so that nothing is drawn across a missing day. */
export function splitAtGaps<Item>(items: readonly (Item | undefined)[]): Item[][] {
  const runs: Item[][] = [[]];
  for (const item of items) {
    if (item === undefined) runs.push([]);
    else runs[runs.length - 1]?.push(item);
  }
  return runs.filter((run) => run.length > 0);
}

export const pathThrough = (points: readonly (readonly [number, number])[]): string =>
  points.map(([x, y], index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');

/** Many dots as one path, since each shape is a view of its own on a phone. */
export const dotsPath = (points: readonly (readonly [number, number])[], r: number): string =>
  points
    .map(
      ([x, y]) =>
        `${pathThrough([[x - r, y]])}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`,
    )
    .join('');

const BAR_CORNER = 3;

/** A bar centred on `x`, from the height `base` to the height `tip`, upwards or downwards. */
export function barPath(
  x: number,
  width: number,
  base: number,
  tip: number,
  rounded = true,
): string {
  if (base === tip) return '';
  const r = rounded ? Math.min(BAR_CORNER, width / 2, Math.abs(tip - base)) : 0;
  const [left, right, shoulder] = [x - width / 2, x + width / 2, tip + Math.sign(base - tip) * r];
  const at = (...figures: number[]): string => figures.map((one) => one.toFixed(1)).join(' ');
  return `M${at(left, base)}V${at(shoulder)}Q${at(left, tip, left + r, tip)}H${at(right - r)}Q${at(right, tip, right, shoulder)}V${at(base)}Z`;
}
