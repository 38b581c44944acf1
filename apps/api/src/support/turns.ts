import { setImmediate, setTimeout } from 'node:timers/promises';

/** Long enough for a small request to be answered. Timers alone could keep sockets from being read. */
export const letOthersRun = (ms = 1): Promise<void> => setTimeout(ms).then(() => setImmediate());

/** Makes a lock: the work that is given to it runs one piece at a time, in order. */
export function createLock(): <Result>(work: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const turn = last.then(work);
    // Neither the result nor the failure is kept for the next in line.
    last = Promise.allSettled([turn]).then(() => {});
    return turn;
  };
}

interface Share {
  used: number;
  waiting: (() => void)[];
}

/**
 * Lets each owner hold only so much at once. Whoever asks for more waits until some is given back.
 * `take` returns the function that gives it back.
 */
export function createAllowance(
  limit: number,
): (owner: string, amount: number) => Promise<() => void> {
  const shares = new Map<string, Share>();
  return async function take(owner, amount) {
    for (let full; (full = shares.get(owner)) && full.used + amount > limit;) {
      const { waiting } = full;
      await new Promise<void>((wake) => waiting.push(wake));
    }
    const share = shares.get(owner) ?? { used: 0, waiting: [] };
    shares.set(owner, share);
    share.used += amount;
    return () => {
      share.used -= amount;
      if (share.used === 0) shares.delete(owner);
      share.waiting.splice(0).forEach((wake) => wake());
    };
  };
}
