import QuickLRU from 'quick-lru';

/**
 * Keeps the most recently used answers of a pure function. An undefined answer is not kept, so bad
 * input cannot crowd out the good.
 */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const answers = new QuickLRU<Key, Value>({ maxSize: 10_000 });
  return (key) => {
    const known = answers.get(key);
    if (known !== undefined) return known;
    const answer = compute(key);
    if (answer !== undefined) answers.set(key, answer);
    return answer;
  };
}
