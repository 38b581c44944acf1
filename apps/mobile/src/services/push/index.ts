import { createLocalPush } from './localPush';
import { notifier } from './notifier';
import type { PushService } from './types';

export { systemPages } from './notifier';
export type { LocalNotification, PushPermission, PushService } from './types';

export const push: PushService = createLocalPush(notifier);
