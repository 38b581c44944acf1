import type { WatchLink } from '@rlt/watch';

/** What the watch app needs from the thing that it runs on. */
export interface WatchDevice {
  link: WatchLink;
  load(): Promise<string | null>;
  save(text: string): Promise<void>;
  newId(): string;
  buzz(): void;
  /** Told when a rest starts, changes or ends, to cover a screen that goes dark meanwhile. */
  keepAwakeUntil(endsAt: number | null): void;
  /** Only where exact alarms are off until the owner allows them. */
  openAlarmSettings?(): void;
}

export const MEMORY_KEY = 'run-lift-watch';

/** In ms: on, off, on. */
export const REST_OVER_PATTERN = [300, 150, 300];
