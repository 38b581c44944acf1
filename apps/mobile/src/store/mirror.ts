export function mirrorDerivedRecords(): () => void {
  return () => {};
}
