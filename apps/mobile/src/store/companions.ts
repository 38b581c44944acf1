export function followCompanions(): () => void {
  return () => {};
}
