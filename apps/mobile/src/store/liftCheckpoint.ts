export function followLiftCheckpoint(): () => void {
  return () => {};
}
