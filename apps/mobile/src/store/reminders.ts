import { create } from 'zustand';

import { t } from '@/i18n';
import { recordError } from '@/services/crash';
import { onForeground } from '@/services/lifecycle';
import { push, systemPages, type PushPermission } from '@/services/push';

import { readLocal, writeLocal } from './local';

export type ReminderKind = 'restAlert' | 'morning';
type Choices = Record<ReminderKind, boolean>;

/** A reminder is on only when the athlete wants it and the system allows it. */
export interface RemindersState extends Choices {
  permission: PushPermission;
}

const CHOICES_KEY = 'reminders';
const ASKED_KEY = 'askedForNotifications';
const REST_ALERT_ID = 'rest';

export const useReminders = create<RemindersState>(() => ({
  permission: 'notAsked',
  restAlert: false,
  morning: false,
}));

const choices = (): Choices => ({
  restAlert: true,
  morning: false,
  ...readLocal<Choices>(CHOICES_KEY),
});

function show(permission: PushPermission): void {
  const allowed = permission === 'granted';
  const { restAlert, morning } = choices();
  useReminders.setState({
    permission,
    restAlert: allowed && restAlert,
    morning: allowed && morning,
  });
}

/** Turning one on asks for permission if need be. Returns whether the reminder is now on. */
export async function setReminder(kind: ReminderKind, on: boolean): Promise<boolean> {
  await writeLocal(CHOICES_KEY, { ...choices(), [kind]: on });
  if (kind === 'restAlert' && !on) await push.cancel(REST_ALERT_ID);
  show(await (on ? push.requestPermission() : push.permission()));
  return useReminders.getState()[kind];
}

/** `at` is in ms; null cancels. The first rest asks for permission, since the reason is plain then. */
export async function scheduleRestAlert(at: number | null): Promise<void> {
  if (at === null || !choices().restAlert) return push.cancel(REST_ALERT_ID);
  if (!readLocal<boolean>(ASKED_KEY)) {
    void writeLocal(ASKED_KEY, true);
    void push.requestPermission().then(show);
  }
  await push.schedule({
    id: REST_ALERT_ID,
    channel: 'rest',
    title: t('companions.restOver.title'),
    body: t('companions.restOver.body'),
    at,
  });
}

const opener = (open?: () => Promise<void>): (() => void) | undefined =>
  open && (() => void open().catch(recordError));

/** Lets the athlete allow notifications after refusing them. Undefined in a browser. */
export const openNotificationSettings = opener(systemPages.notifications);

/** Undefined except on Android 12 and later, where alerts come late without this access. */
export const openExactAlarmSettings = opener(systemPages.exactAlarms);

export const readNotificationPermission = (): Promise<void> => push.permission().then(show);

/** Reads the permission again on each return, since it is changed in the system's settings. */
export function startPermissionChecks(): () => void {
  const refresh = (): void => void readNotificationPermission();
  void push.register();
  refresh();
  return onForeground(refresh);
}
