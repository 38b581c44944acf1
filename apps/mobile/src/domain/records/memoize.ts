/** Remembers the answer for as long as the arguments stay the same objects. */
export function memoizeLast<Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  let last: { args: Args; result: Result } | undefined;
  return (...args) => {
    const same = last?.args.length === args.length && last.args.every((a, i) => a === args[i]);
    if (!last || !same) last = { args, result: compute(...args) };
    return last.result;
  };
}
