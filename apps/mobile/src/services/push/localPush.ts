import { recordError } from '../crash';
import type { LocalNotification, Notifier, PushService } from './types';

const SENT_KEPT = 100;

export function createLocalPush(notifier: Notifier): PushService {
  let sent: LocalNotification[] = [];
  let queue: Promise<unknown> = Promise.resolve();
  let prepared = false;

  /** One call at a time, so that a cancel never overtakes the schedule before it. */
  function inTurn<Result>(work: () => Promise<Result>, onFailure: Result): Promise<Result> {
    const result = queue
      .then(async () => {
        if (!prepared) await notifier.prepare();
        prepared = true;
        return work();
      })
      .catch((error: unknown) => {
        recordError(error);
        return onFailure;
      });
    queue = result;
    return result;
  }

  async function withdraw(id: string): Promise<void> {
    await notifier.withdraw(id);
    sent = sent.filter((earlier) => earlier.id !== id || earlier.at <= Date.now());
  }

  async function post(notification: LocalNotification): Promise<boolean> {
    await withdraw(notification.id);
    if ((await notifier.permission()) !== 'granted') return false;
    if (!(notification.at > Date.now())) return false;
    await notifier.post(notification);
    sent = [...sent, notification].slice(-SENT_KEPT);
    return true;
  }

  async function withdrawAll(): Promise<void> {
    sent = [];
    await notifier.withdrawAll();
  }

  return {
    register: () => inTurn(async () => {}, undefined),
    permission: () => inTurn(() => notifier.permission(), 'unavailable'),
    requestPermission: () => inTurn(() => notifier.ask(), 'unavailable'),
    schedule: (notification) => inTurn(() => post(notification), false),
    cancel: (id) => inTurn(() => withdraw(id), undefined),
    cancelAll: () => inTurn(withdrawAll, undefined),
    sent: () => sent,
  };
}
