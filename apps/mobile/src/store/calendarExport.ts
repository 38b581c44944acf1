import { currentEnrollment, raceOf } from '@/domain/schedule/timeline';
import { t } from '@/i18n';
import { calendarEvents } from '@/i18n/phrases/calendarEvents';
import { recordError } from '@/services/crash';
import { shareFile } from '@/services/files';

import { dayContext } from './day';
import { showToast } from './toast';

/** Hands the rest of the plan to the system as an .ics file. */
export async function exportCalendar(): Promise<void> {
  const context = dayContext();
  const race = raceOf(context.records, currentEnrollment(context.records, context.today));
  const events = calendarEvents(context);
  if (!race || events.length === 0) return showToast({ message: t('calendar.export.nothing') });
  try {
    const name = t('calendar.export.name', { race: t(`common.race.${race.distance}`) });
    // The library is large, so it stays out of start-up.
    const { calendarFile } = await import('@/services/calendarFile');
    const text = calendarFile(name, events);
    await shareFile({ name: `training-plan-${race.date}.ics`, mimeType: 'text/calendar', text });
  } catch (error) {
    recordError(error);
    showToast({ message: t('calendar.export.failed'), failure: true });
  }
}
