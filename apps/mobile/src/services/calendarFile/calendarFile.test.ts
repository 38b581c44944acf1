import { build } from '@/domain/builder/testing/athletes';
import { athleteOn, START } from '@/domain/day/testing/scenes';
import { calendarEvents, withCancelled } from '@/i18n/phrases/calendarEvents';

import { calendarFile } from '.';

jest.mock('../device/randomValues', () => ({ provideRandomValues() {} }));

const NOW = Date.UTC(2027, 1, 1);
const unfolded = (text) => text.replaceAll('\r\n ', '').split('\r\n');
const eventsIn = (text) =>
  unfolded(text)
    .join('\n')
    .split('BEGIN:VEVENT\n')
    .slice(1)
    .map((event) => Object.fromEntries(event.split('\n').map((line) => line.split(/:(.*)/))));

test('lines fold at 75 octets, and never inside a character', () => {
  const title = 'Kniebeuge · 深蹲 🏋️ × '.repeat(12).trim();
  const text = calendarFile('Plan', [{ id: 'a', date: START, title, lines: [title] }], NOW);
  const lines = text.split('\r\n');
  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBe(75);
  expect(lines.map((line) => Buffer.from(line).toString())).toEqual(lines);
  expect(eventsIn(text)).toMatchObject([{ SUMMARY: title, DESCRIPTION: title }]);
});

test('a name that the athlete typed stays text', () => {
  const title = 'Row; wide, slow\\\rEND:VEVENT\r\nBEGIN:VEVENT\u0000';
  const text = calendarFile('Plan', [{ id: 'a', date: START, title, lines: [title, 'b'] }], NOW);
  const escaped = String.raw`Row\; wide\, slow\\ END:VEVENT BEGIN:VEVENT `;
  expect(eventsIn(text)).toMatchObject([{ SUMMARY: escaped, DESCRIPTION: `${escaped}\\nb` }]);
});

test('an export after a change of date updates or cancels every event of the one before', () => {
  const athlete = athleteOn(START);
  const first = calendarEvents(athlete);
  const wish = { raceDate: '2027-05-23', preferences: { longRunDay: 5 } };
  const later = { ...athlete, today: '2027-02-10' };
  const { records } = build({ ...wish, today: later.today }, athlete.records);
  const planned = calendarEvents({ ...later, records });
  const second = eventsIn(
    calendarFile('Plan', withCancelled(planned, first, later.today), NOW + 5000),
  );

  const ahead = first.filter(({ date }) => date >= later.today);
  const before = eventsIn(calendarFile('Plan', ahead, NOW));
  expect(second.map(({ UID }) => UID)).toEqual(
    expect.arrayContaining(before.map(({ UID }) => UID)),
  );
  expect(new Set(second.map(({ UID }) => UID)).size).toBe(second.length);
  expect(second.filter(({ STATUS }) => STATUS === 'CONFIRMED')).toHaveLength(planned.length);
  expect(second.filter(({ SUMMARY }) => SUMMARY === 'Marathon')).toHaveLength(1);
  expect(Number(second[0].SEQUENCE)).toBeGreaterThan(Number(before[0].SEQUENCE));
});
