import { startTransition, useEffect, useState } from 'react';

/** Returns one more of the items each frame, so that no frame has to lay them all out. */
export function useIncrementalList<Item>(
  items: readonly Item[],
  allAtOnce: boolean,
): readonly Item[] {
  const [count, setCount] = useState(0);
  if (allAtOnce && count < items.length) setCount(items.length);
  useEffect(() => {
    if (count >= items.length) return;
    const frame = requestAnimationFrame(() =>
      startTransition(() => setCount((drawn) => Math.max(drawn, count + 1))),
    );
    return () => cancelAnimationFrame(frame);
  }, [count, items.length]);
  return items.slice(0, count);
}
