import { deviceStorage } from '@/data/storage/deviceStorage';
import { parseStored } from '@/data/storage/keyValue';
import { METRIC, unitsOf } from '@/domain/units/units';
import type { WidgetEntry } from '@/domain/widgets/content';
import { daySnapshotsOf, SIGNED_OUT } from '@/domain/widgets/snapshots';
import { widgetTimeline } from '@/i18n/phrases/widgets';
import { homeWidgets } from '@/services/widgets';

import { publishOnChange } from './publishOnChange';
import { dayContext } from './day';
import { entitledUntil } from './entitledUntil';

const KEY = 'widgets';
const DELAY_MS = 500;

let shown = '';

/** One update at a time, so that a slow update cannot land on top of the sign-out after it. */
function show(timeline: WidgetEntry[]): Promise<void> {
  return deviceStorage.exclusive(KEY, async () => {
    const text = JSON.stringify(timeline);
    if (!homeWidgets || text === shown) return;
    await homeWidgets.show(timeline);
    if (homeWidgets.drawOnRequest) await deviceStorage.write([[KEY, text]]);
    shown = text;
  });
}

export const clearWidgets = (): Promise<void> => show(widgetTimeline(SIGNED_OUT, METRIC));

/** Android asks with no screen and no account open, so it is answered from what was last stored. */
export function answerWidgetRequests(): void {
  homeWidgets?.drawOnRequest?.(async () => {
    const stored = parseStored((await deviceStorage.read([KEY]))[0]);
    return Array.isArray(stored) ? stored : widgetTimeline(SIGNED_OUT, METRIC);
  });
}

export function startWidgetUpdates(): () => void {
  if (!homeWidgets) return () => {};
  return publishOnChange(() => {
    const context = dayContext();
    const units = unitsOf(context.records.User[0]);
    return show(widgetTimeline(daySnapshotsOf(context, entitledUntil()), units));
  }, DELAY_MS);
}
