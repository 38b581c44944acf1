import { datesIn, plusDays } from '@/domain/time/civil';
import { unitsOf } from '@/domain/units/units';
import { DAYS_AHEAD, glancesOf, morningsOf } from '@/domain/widgets/glances';
import { morningWords } from '@/i18n/phrases/widgets';
import { push, type LocalNotification } from '@/services/push';

import { publishOnChange } from './companionsFeed';
import { dayContext } from './day';
import { entitledUntil } from './entitledUntil';
import { useReminders } from './reminders';

const DELAY_MS = 500;

const idFor = (date: string): string => `morning-${date}`;

function wantedReminders(): LocalNotification[] {
  if (!useReminders.getState().morning) return [];
  const context = dayContext();
  const units = unitsOf(context.journal.User[0]);
  return morningsOf(glancesOf(context, entitledUntil()))
    .filter(({ at }) => at > Date.now())
    .map(({ at, day }) => ({ id: idFor(day.date), at, ...morningWords(day, units) }));
}

/** Keeps one notification waiting for each training morning of the next two weeks. */
export function followMorningReminders(): () => void {
  /** What the system holds for each id: its text, or '' for nothing. Unknown at the start. */
  const held = new Map<string, string>();

  async function update(id: string, reminder?: LocalNotification): Promise<void> {
    const text = reminder ? JSON.stringify(reminder) : '';
    if (held.get(id) === text) return;
    held.set(id, text);
    if (!reminder) await push.cancel(id);
    else if (!(await push.schedule(reminder))) held.delete(id);
  }

  function publish(): Promise<unknown> {
    const wanted = new Map(wantedReminders().map((reminder) => [reminder.id, reminder]));
    const { today } = dayContext();
    const ids = datesIn({ from: today, to: plusDays(today, DAYS_AHEAD) }).map(idFor);
    return Promise.all(ids.map((id) => update(id, wanted.get(id))));
  }

  return publishOnChange(publish, DELAY_MS, [useReminders.subscribe]);
}
