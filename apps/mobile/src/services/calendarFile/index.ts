import type { CivilDate } from '@rlt/records';
import { createEvents, type DateArray } from 'ics';

import { plusDays } from '@/domain/time/civil';
import type { CalendarEvent } from '@/i18n/phrases/calendarEvents';

import { provideRandomValues } from '../device/randomValues';

const PRODUCT_ID = 'running-lifting-training';

const dateParts = (date: CivilDate): DateArray => date.split('-').map(Number) as DateArray;

/** The text of an .ics file. */
export function calendarFile(name: string, events: readonly CalendarEvent[]): string {
  // It draws a random id for every event, even for one that has its own.
  provideRandomValues();
  const { error, value } = createEvents(
    events.map(({ id, date, title, lines }) => ({
      uid: `${id}@${PRODUCT_ID}`,
      start: dateParts(date),
      end: dateParts(plusDays(date, 1)),
      title,
      description: lines.join('\n'),
      transp: 'TRANSPARENT',
    })),
    { calName: name, productId: PRODUCT_ID },
  );
  if (!value) throw error ?? new Error('The calendar file came out empty');
  return value;
}
