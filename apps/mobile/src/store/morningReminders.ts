import { datesIn, plusDays } from '@/domain/time/civil';
import { unitsOf } from '@/domain/units/units';
import { DAYS_AHEAD, daySnapshotsOf, trainingMorningsOf } from '@/domain/widgets/snapshots';
import { morningReminderText } from '@/i18n/phrases/widgets';
import { push, type LocalNotification } from '@/services/push';

import { publishOnChange } from './publishOnChange';
import { dayContext } from './day';
import { entitledUntil } from './entitledUntil';
import { useReminders } from './reminders';

const DELAY_MS = 500;

const idFor = (date: string): string => `morning-${date}`;

function wantedReminders(): LocalNotification[] {
  if (!useReminders.getState().morning) return [];
  const context = dayContext();
  const units = unitsOf(context.records.User[0]);
  return trainingMorningsOf(daySnapshotsOf(context, entitledUntil()))
    .filter(({ at }) => at > Date.now())
    .map(({ at, day }) => ({ id: idFor(day.date), at, ...morningReminderText(day, units) }));
}

/** Keeps one notification waiting for each training morning of the next two weeks. */
export function startMorningReminders(): () => void {
  /** What the system holds for each id: its text, or '' for nothing. Unknown at the start. */
  const scheduledText = new Map<string, string>();

  async function update(id: string, reminder?: LocalNotification): Promise<void> {
    const text = reminder ? JSON.stringify(reminder) : '';
    if (scheduledText.get(id) === text) return;
    scheduledText.set(id, text);
    if (!reminder) await push.cancel(id);
    else if (!(await push.schedule(reminder))) scheduledText.delete(id);
  }

  function publish(): Promise<unknown> {
    const wanted = new Map(wantedReminders().map((reminder) => [reminder.id, reminder]));
    const { today } = dayContext();
    const ids = datesIn({ from: today, to: plusDays(today, DAYS_AHEAD) }).map(idFor);
    return Promise.all(ids.map((id) => update(id, wanted.get(id))));
  }

  return publishOnChange(publish, DELAY_MS, [useReminders.subscribe]);
}
