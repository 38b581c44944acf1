/** Each wearable, by the id of the app through which it writes to a health store. */
const WRITERS: Record<string, RegExp> = {
  apple: /^com\.apple\.health\./,
  coros: /coros/i,
  fitbit: /fitbit/i,
  garmin: /garmin/i,
  oura: /ouraring/i,
  polar: /^fi\.polar\./i,
  samsung: /\.shealth$/i,
  suunto: /suunto/i,
  whoop: /whoop/i,
};

/** Undefined unless every one of the apps belongs to the same known wearable. */
export function wearableBehind(appIds: readonly (string | undefined)[]): string | undefined {
  const names = new Set(
    appIds.map((id = '') => Object.keys(WRITERS).find((name) => WRITERS[name]?.test(id))),
  );
  return names.size === 1 ? [...names][0] : undefined;
}
