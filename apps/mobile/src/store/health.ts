export function followHealthStore(): () => void {
  return () => {};
}
