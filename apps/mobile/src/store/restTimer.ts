export function followRestTimer(): () => void {
  return () => {};
}
