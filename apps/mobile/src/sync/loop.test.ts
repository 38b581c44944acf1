import { POLL_MS, SyncLoop } from './loop';

function loopWith(phone = { isForeground: true }, hasWorkLeft = () => false) {
  const round = jest.fn(async () => true);
  const later = (run: () => void, ms: number) => {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  };
  const ports = { later, random: () => 0, isForeground: () => phone.isForeground };
  return { round, loop: new SyncLoop(ports, round, hasWorkLeft) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a held sync loop', () => {
  it('syncs once after many saves, even if the last fails, and then polls again', async () => {
    const { loop, round } = loopWith();
    void loop.now();
    const held = loop.heldDuring(async () => {
      for (let save = 0; save < 3; save++) {
        loop.afterSave();
        await jest.advanceTimersByTimeAsync(POLL_MS);
      }
      throw new Error('The disk is full');
    });
    await expect(held).rejects.toThrow('The disk is full');
    expect(round).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1000);
    expect(round).toHaveBeenCalledTimes(2);
    await jest.advanceTimersByTimeAsync(POLL_MS);
    expect(round).toHaveBeenCalledTimes(3);
  });

  it('carries on with a backlog, which the work may be waiting for', async () => {
    const { loop, round } = loopWith(undefined, (): boolean => round.mock.calls.length < 3);
    await loop.now();
    await loop.heldDuring(async () => {
      await jest.advanceTimersByTimeAsync(3 * POLL_MS);
      expect(round).toHaveBeenCalledTimes(3);
    });
  });

  it('still sends a save that is made in the background', async () => {
    const { loop, round } = loopWith({ isForeground: false });
    await loop.heldDuring(async () => {
      loop.afterSave();
      expect(round).toHaveBeenCalledTimes(1);
    });
  });
});
