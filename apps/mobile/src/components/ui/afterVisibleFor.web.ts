/** An empty animation counts from the next painted frame, and runs on when the clock is stopped. */
export function afterVisibleFor(ms: number, act: () => void): () => void {
  const wait = document.body.animate(null, ms);
  wait.onfinish = act;
  return () => {
    wait.onfinish = null;
  };
}
