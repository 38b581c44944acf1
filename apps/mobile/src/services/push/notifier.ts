import { recordError } from '../crash';
import type { LocalNotification, Notifier, PushPermission, SystemPages } from './types';

const timers = new Map<string, ReturnType<typeof setTimeout>>();

/** A longer delay overflows `setTimeout`, which then fires at once. */
const LONGEST_DELAY_MS = 2 ** 31 - 1;

function permission(): PushPermission {
  if (typeof Notification === 'undefined') return 'unavailable';
  return Notification.permission === 'default' ? 'notAsked' : Notification.permission;
}

function show({ id, title, body, channel }: LocalNotification): void {
  timers.delete(id);
  if (channel === 'rest' && document.visibilityState === 'visible') return;
  try {
    new Notification(title, { body, tag: id });
  } catch (error) {
    // Chrome on Android allows notifications only from a service worker.
    recordError(error);
  }
}

/** The browser's notifications. They fire only while the page is open. */
export const notifier: Notifier = {
  async prepare() {},
  permission: async () => permission(),
  async ask() {
    if (permission() === 'notAsked') await Notification.requestPermission();
    return permission();
  },
  async post(notification) {
    const delay = notification.at - Date.now();
    if (delay > LONGEST_DELAY_MS) throw new RangeError('A browser cannot schedule that far ahead.');
    timers.set(
      notification.id,
      setTimeout(() => show(notification), delay),
    );
  },
  async withdraw(id) {
    clearTimeout(timers.get(id));
    timers.delete(id);
  },
  async withdrawAll() {
    timers.forEach((timer) => clearTimeout(timer));
    timers.clear();
  },
};

/** Only a phone has these pages, and only Android the second. */
export const systemPages: SystemPages = {};
