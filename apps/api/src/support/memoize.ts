/**
 * Keeps the answers of a pure function, and starts afresh once it holds `capacity` of them. An
 * undefined answer is not kept, so bad input cannot crowd out the good.
 */
export function memoize<Key, Value>(
  compute: (key: Key) => Value,
  capacity = 10_000,
): (key: Key) => Value {
  const answers = new Map<Key, Value>();
  return (key) => {
    const known = answers.get(key);
    if (known !== undefined) return known;
    const answer = compute(key);
    if (answers.size >= capacity) answers.clear();
    if (answer !== undefined) answers.set(key, answer);
    return answer;
  };
}
