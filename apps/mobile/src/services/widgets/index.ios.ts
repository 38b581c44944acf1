import { createWidget } from 'expo-widgets';

import { IosWidget, type IosWidgetProps } from './IosWidget';
import { COLOURS, todayLink } from './style';
import type { HomeWidgets } from './types';

/** iOS is handed the whole timeline, and turns the day over by itself. */
export const homeWidgets: HomeWidgets | null = {
  async show(timeline) {
    const look = { ...COLOURS, link: todayLink() };
    createWidget<IosWidgetProps>('TodayWidget', IosWidget).updateTimeline(
      timeline.map(({ from, content }) => ({ date: new Date(from), props: { content, look } })),
    );
  },
};
