/** `unavailable` is a browser that has no notifications. */
export type PushPermission = 'notAsked' | 'granted' | 'denied' | 'unavailable';

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** In ms since the epoch. */
  at: number;
  /** `rest` is urgent, and stays silent while the app is in front and sounds the alert itself. */
  channel?: 'rest' | 'plan';
}

/** The platform's side of notifications. */
export interface Notifier {
  prepare(): Promise<void>;
  permission(): Promise<PushPermission>;
  ask(): Promise<PushPermission>;
  post(notification: LocalNotification): Promise<void>;
  withdraw(id: string): Promise<void>;
  withdrawAll(): Promise<void>;
}

/** Notifications on this device only. No call rejects, and calls take effect in the order made. */
export interface PushService {
  register(): Promise<void>;
  permission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** False when it was not scheduled: no permission, a time that is past, or a system failure. */
  schedule(notification: LocalNotification): Promise<boolean>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** What was handed to the system since launch and not cancelled before its time, oldest first. */
  sent(): readonly LocalNotification[];
}

/** Opens the system settings pages that this platform has. */
export interface SystemPages {
  notifications?: () => Promise<void>;
  exactAlarms?: () => Promise<void>;
}
