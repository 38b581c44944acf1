// How fast running may grow.

/** A run is compared with the longest of this many days before it. */
export const SPIKE_DAYS = 30;

/** The longest run that is no spike after one of `km`. */
export const longestAfter = (km: number): number => Math.max(km * 1.1, km + 1.5);

/** The biggest week that may follow a highest one of `km`. */
export const biggestWeekAfter = (km: number): number => km + Math.min(10, Math.max(3, km * 0.15));
