import type { CivilDate } from '@rlt/records';
import { createEvents, type DateArray } from 'ics';

import { plusDays } from '@/domain/time/civil';
import type { CalendarEvent } from '@/i18n/phrases/calendarEvents';

import { provideRandomValues } from '../device/randomValues';

const PRODUCT_ID = 'running-lifting-training';
const LINE_OCTETS = 75;
/** A calendar takes an event's new version only if its sequence number, a 32-bit one, is higher. */
const SEQUENCE_EPOCH = Date.UTC(2025, 0, 1);

const dateParts = (date: CivilDate): DateArray => date.split('-').map(Number) as DateArray;

/** The format has no way to write a control character, and a stray return would end the line. */
const asText = (text: string): string => text.replace(/\p{Cc}+/gu, ' ');

/** The library folds by characters, where the format counts octets. */
function foldedByOctets(line: string): string {
  const encoder = new TextEncoder();
  let octets = 0;
  return Array.from(line, (character) => {
    const size = character < '\x80' ? 1 : encoder.encode(character).length;
    octets += size;
    if (octets <= LINE_OCTETS) return character;
    octets = 1 + size;
    return `\r\n ${character}`;
  }).join('');
}

/** The text of an .ics file. */
export function calendarFile(name: string, events: readonly CalendarEvent[], now: number): string {
  // It draws a random id for every event, even for one that has its own.
  provideRandomValues();
  const { error, value } = createEvents(
    events.map(({ id, date, title, lines, isCancelled }) => ({
      uid: `${id}@${PRODUCT_ID}`,
      sequence: Math.max(0, Math.floor((now - SEQUENCE_EPOCH) / 1000)),
      status: isCancelled ? 'CANCELLED' : 'CONFIRMED',
      start: dateParts(date),
      end: dateParts(plusDays(date, 1)),
      title: asText(title),
      description: lines.map(asText).join('\n'),
      transp: 'TRANSPARENT',
    })),
    { calName: name, productId: PRODUCT_ID },
  );
  if (!value) throw error ?? new Error('The calendar file came out empty');
  return value.replaceAll('\r\n\t', '').split('\r\n').map(foldedByOctets).join('\r\n');
}
