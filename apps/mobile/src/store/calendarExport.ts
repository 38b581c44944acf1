import { currentEnrollment, raceOf } from '@/domain/schedule/timeline';
import { t } from '@/i18n';
import { calendarEvents, withCancelled, type ExportedEvent } from '@/i18n/phrases/calendarEvents';
import { recordError } from '@/services/crash';
import { shareFile } from '@/services/files';

import { dayContext } from './day';
import { readLocal, writeLocal } from './local';
import { showToast } from './toast';

const EXPORTED_KEY = 'exportedEvents';

/** Hands the rest of the plan to the system as an .ics file. */
export async function exportCalendar(): Promise<void> {
  const context = dayContext();
  const { records, today } = context;
  const race = raceOf(records, currentEnrollment(records, today));
  const exported = readLocal<ExportedEvent[]>(EXPORTED_KEY) ?? [];
  const events = withCancelled(calendarEvents(context), exported, today);
  if (events.length === 0) return showToast({ message: t('calendar.export.nothing') });
  try {
    // The library is large, so it stays out of start-up.
    const { calendarFile } = await import('@/services/calendarFile');
    const text = calendarFile(t('calendar.export.name'), events, Date.now());
    const name = `training-plan-${race?.date ?? today}.ics`;
    await shareFile({ name, mimeType: 'text/calendar', text });
    await writeLocal(
      EXPORTED_KEY,
      events.map(({ id, date }) => ({ id, date })),
    );
  } catch (error) {
    recordError(error);
    showToast({ message: t('calendar.export.failed'), failure: true });
  }
}
