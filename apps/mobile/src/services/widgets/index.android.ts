import type { ReactElement } from 'react';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { entryAt, type WidgetEntry } from '@/domain/widgets/content';

import { androidWidget } from './AndroidWidget';
import type { HomeWidgets } from './types';

const SMALL = 'TodaySmall';
const MEDIUM = 'TodayMedium';

function drawingOf(timeline: WidgetEntry[], widgetName: string): ReactElement | undefined {
  const entry = entryAt(timeline, Date.now());
  return entry && androidWidget(entry.content, widgetName === MEDIUM);
}

/** Android asks about twice an hour, and is given the entry for that moment. */
export const homeWidgets: HomeWidgets | null = {
  async show(timeline) {
    for (const widgetName of [SMALL, MEDIUM]) {
      const drawing = drawingOf(timeline, widgetName);
      if (drawing) await requestWidgetUpdate({ widgetName, renderWidget: () => drawing });
    }
  },
  drawOnRequest(loadTimeline) {
    registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
      const drawing = drawingOf(await loadTimeline(), widgetInfo.widgetName);
      if (drawing) renderWidget(drawing);
    });
  },
};
