import type { WidgetEntry } from '@/domain/widgets/content';

export interface HomeWidgets {
  show(timeline: WidgetEntry[]): Promise<void>;
  /** Only where the system asks the app to draw, which it may do with no screen open. */
  drawOnRequest?(loadTimeline: () => Promise<WidgetEntry[]>): void;
}
