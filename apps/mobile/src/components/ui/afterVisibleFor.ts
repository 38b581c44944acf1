/** Runs `act` once what was just drawn has been on screen for `ms`. Returns the way to call it off. */
export function afterVisibleFor(ms: number, act: () => void): () => void {
  const timer = setTimeout(act, ms);
  return () => clearTimeout(timer);
}
