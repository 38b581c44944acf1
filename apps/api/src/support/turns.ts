import { setTimeout as sleep } from 'node:timers/promises';

/** Long enough for a small request to arrive and be answered. */
export const letOthersRun = (): Promise<void> => sleep(1);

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
