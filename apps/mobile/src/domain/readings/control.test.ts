import { offerText } from '@/i18n/phrases/offerTexts';

import type { DayContext } from '../day/types';
import { declineOffer, offersFor } from '../offers/offers';
import { withEdits } from '../offers/preview';
import { EMPTY_RECORDS } from '../records/recordSet';
import { recoveryOn } from '../recovery/score';
import { dayAgo, morning, scored, TODAY, usualDays } from '../recovery/testing/healthDays';
import { plusDays } from '../time/civil';
import { unitsOf } from '../units/units';
import { countReading, setLeftOut } from './control';
import { addReadings, setTypedReadings } from './edits';

function athleteWith(table): DayContext {
  const HealthDaily = table.map((record, index) => ({ ...record, id: `day ${index}` }));
  return { records: { ...EMPTY_RECORDS, HealthDaily }, today: TODAY, healthAccess: 'granted' };
}
const tableOf = ({ records }) => [...records.HealthDaily];
const recovery = (context, date = TODAY) => recoveryOn(tableOf(context), date, 'granted');
const near = (hrvMs: number, fields = {}, newest = 1) =>
  usualDays(14, fields, newest).map((day, index) => ({ ...day, hrvMs: hrvMs + (index % 5) - 2 }));

describe('a glitch of 255 ms among readings of 45', () => {
  const glitch = athleteWith([...near(45), dayAgo(0, { hrvMs: 255, restingHr: 50 })]);

  it('is held out and questioned', () => {
    expect(recovery(glitch)).toMatchObject({ state: 'building', cause: { kind: 'hrvUncounted' } });
    const [offer] = offersFor(glitch);
    expect(offerText(offer, TODAY, unitsOf(undefined)).title).toBe('Was your HRV really 255 ms?');
  });

  it('does not hide the next red day', () => {
    const low = dayAgo(-1, { hrvMs: 38, restingHr: 50, sleepMin: 480 });
    const score = (table) => scored([...table, low], low.date);
    expect(score(tableOf(glitch)).band).toBe('red');
    expect(score(tableOf(glitch)).inputs[0]).toEqual(score(near(45)).inputs[0]);
  });

  it('counts once it is confirmed, until the value changes', () => {
    const real = withEdits(glitch, offersFor(glitch)[0].actions[0].edits);
    expect([recovery(real).score, offersFor(real)]).toEqual([100, []]);
    const reread = addReadings(tableOf(real), [{ date: TODAY, hrvMs: 300 }], 'file');
    expect(recovery(withEdits(real, reread)).state).toBe('building');
  });

  it('is not asked about again once it is left out', () => {
    const out = withEdits(glitch, declineOffer(glitch, offersFor(glitch)[0]));
    expect([recovery(out).state, offersFor(out)]).toEqual(['building', []]);
  });

  it('gives way to the day’s reading from another source', () => {
    const store = dayAgo(0, { source: 'ios', hrvMs: 45 });
    expect(scored([...tableOf(glitch), store]).inputs[0].value).toBe(45);
  });

  it('counts on its second day, as a lasting change', () => {
    const next = dayAgo(-1, { hrvMs: 250 });
    expect(scored([...tableOf(glitch), next], next.date).inputs[0].value).toBe(250);
  });
});

it.each([
  ['exactly twice the highest', near(45), 94],
  ['very low', near(45), 5],
])('counts an HRV that is %s', (_, baseline, hrvMs) => {
  expect(scored([...baseline, dayAgo(0, { hrvMs })]).inputs[0].value).toBe(hrvMs);
});

it.each([
  ['four readings', near(45).slice(0, 4)],
  ['readings over 14 days old', near(45, {}, 15)],
  ['another method’s readings', near(45, { hrvMethod: 'sdnn' })],
])('questions nothing against %s', (_, before) => {
  const table = [...before, dayAgo(0, { hrvMs: 255, hrvMethod: 'rmssd' })];
  expect(offersFor(athleteWith(table))).toEqual([]);
});

describe('a reading that is left out', () => {
  const both = athleteWith([
    ...morning({ sleepMin: 120 }),
    dayAgo(0, { source: 'ios', sleepMin: 125 }),
  ]);
  const out = withEdits(both, setLeftOut(tableOf(both), TODAY, 'sleepMin', true));

  it('is missing from every source, and can count again', () => {
    expect(recovery(out)).toMatchObject({ score: 50, inputsUsed: 2 });
    const back = withEdits(out, countReading(tableOf(out), TODAY, 'sleepMin'));
    expect(recovery(back)).toEqual(recovery(both));
  });

  it('stays out when it is read again, and yields to one that is typed', () => {
    const reread = addReadings(tableOf(out), [{ date: TODAY, sleepMin: 130 }], 'ios');
    expect(recovery(withEdits(out, reread)).inputsUsed).toBe(2);
    const typed = setTypedReadings(tableOf(out), { date: TODAY, sleepMin: 540 });
    expect(recovery(withEdits(out, typed)).score).toBe(54);
  });

  it('leaves later baselines too', () => {
    const edits = setLeftOut(tableOf(both), plusDays(TODAY, -1), 'hrvMs', true);
    const without = tableOf(both).filter(({ date }) => date !== plusDays(TODAY, -1));
    expect(recovery(withEdits(both, edits)).inputs[0]).toEqual(scored(without).inputs[0]);
  });
});

describe('Whoop at 90 ms after Oura near 135', () => {
  const oura = near(135, { hrvMethod: 'rmssd', wearable: 'oura', restingHr: 42 });
  const whoop = [0, -1, -2, -3, -4, -5].map((ago) =>
    dayAgo(ago, { hrvMs: 90, restingHr: 50, hrvMethod: 'rmssd', wearable: 'whoop' }),
  );
  const changed = athleteWith([...oura, ...whoop]);

  it('starts a new baseline, for resting HR too, and gives no red day', () => {
    const days = whoop.map(({ date }) => recovery(changed, date));
    expect(days.map((day) => day.score ?? day.cause.kind)).toEqual([
      ...Array(5).fill('newWearable'),
      50,
    ]);
  });

  it('carries on if the athlete says that it is the same one', () => {
    const [offer] = offersFor(changed);
    expect(offer).toMatchObject({ kind: 'newWearable', from: 'oura', to: 'whoop' });
    expect(recovery(withEdits(changed, offer.actions[0].edits)).band).toBe('red');
  });

  it('finds the first baseline again on going back', () => {
    const back = dayAgo(-2, { hrvMs: 135, hrvMethod: 'rmssd', wearable: 'oura' });
    expect(scored([...oura, ...whoop.slice(0, 2), back], back.date).band).toBe('yellow');
  });
});
