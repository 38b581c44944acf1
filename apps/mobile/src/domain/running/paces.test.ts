import type { Race } from '@rlt/records';

import { applyEdits, EMPTY_RECORDS, putRecord } from '../records/recordSet';
import { readDuration } from '../units/parseInput';
import { pacesFor, pacesFrom, pacesOn, runMinutes, zonesAt } from './paces';
import { easyRun, RACE_KM, raceRun, withWalkBreaks } from './runs';
import { splitsFor } from './splits';
import { predictedSec, vdotOf } from './vdot';
import { hardRun } from './workouts';

const sec = (clock: string): number => readDuration(clock)!;
const marathon: Race = { distance: 'M', date: '2027-05-16' };
const tenK = { km: 10, timeSec: sec('50:03') };

describe('Daniels’ published tables', () => {
  it.each([
    [30, '30:40 63:46 2:21:04 4:49:17', '7:27 8:14 6:24 5:55'],
    [40, '24:08 50:03 1:50:59 3:49:45', '5:56 6:38 5:06 4:42'],
    [50, '19:57 41:21 1:31:35 3:10:49', '4:56 5:34 4:15 3:55'],
    [60, '17:03 35:22 1:18:09 2:43:25', '4:15 4:49 3:40 3:23'],
    [70, '14:55 31:00 1:08:21 2:23:10', '3:44 4:15 3:14 2:59'],
  ])('are met at VDOT %d', (vdot, races, paces) => {
    const times = races.split(' ').map(sec);
    Object.values(RACE_KM).forEach((km, i) => {
      expect(Math.abs(predictedSec(vdot, km) / times[i]! - 1)).toBeLessThan(0.0025);
      expect(vdotOf(km, times[i]!)).toBeCloseTo(vdot, 0);
    });
    const zones = zonesAt(vdot);
    const ours = [zones[2].fast, zones[2].slow, zones[4].fast, zones[5].fast];
    paces.split(' ').forEach((pace, i) => expect(Math.abs(ours[i]! - sec(pace))).toBeLessThan(4));
  });
});

describe('paces', () => {
  it('come from a result, else the target, else nothing', () => {
    const hopeful = { ...marathon, targetTimeSec: sec('3:10:49') };
    expect(pacesFrom(tenK, hopeful)).toMatchObject({ source: 'result' });
    expect(pacesFrom(tenK, hopeful)?.vdot).toBeCloseTo(40, 0);
    expect(pacesFrom(undefined, hopeful)?.vdot).toBeCloseTo(50, 0);
    expect(pacesFrom(undefined, marathon)).toBeNull();
  });

  it('follow the newest result, faster or not, and older ones less', () => {
    const records = applyEdits(EMPTY_RECORDS, [
      putRecord('RaceResult', { id: 'b', date: '2027-02-01', km: 5, timeSec: sec('30:40') }),
      putRecord('RaceResult', { id: 'c', date: '2027-01-01', ...tenK }),
    ]);
    expect(pacesFor(records)?.vdot).toBeCloseTo(32.6, 0);
    const longAgo = putRecord('RaceResult', { id: 'c', date: '2026-09-01', ...tenK });
    expect(pacesFor(applyEdits(records, [longAgo]))?.vdot).toBeCloseTo(30, 0);
    expect(pacesOn(records, '2027-01-31')?.vdot).toBeCloseTo(40, 0);
  });

  it('get faster zone by zone for every finish time, and are rough below the tables', () => {
    for (let minutes = 13; minutes <= 75; minutes++) {
      const { zones, rough } = pacesFrom({ km: 5, timeSec: minutes * 60 }, undefined)!;
      const order = [zones[1].fast, zones[2].fast, zones[3].fast, zones[4].fast, zones[5].fast];
      expect(order).toEqual([...order].sort((a, b) => b - a));
      expect(rough).toBe(minutes > 30);
    }
  });

  it('time a run with its jogs and its walk breaks', () => {
    const paces = pacesFrom(tenK, { ...marathon, targetTimeSec: sec('4:00:00') }, 55);
    const repeats = hardRun({ kind: 'repeats', count: 5, km: 1, zone: 5, jogSec: 120 }, 9);
    expect(runMinutes(easyRun(10), paces)).toBe(63);
    expect(runMinutes(repeats, paces)).toBe(57);
    expect(runMinutes(raceRun('M'), paces)).toBe(240);
    expect(runMinutes(withWalkBreaks(easyRun(3), [60, 90]), null)).toBeGreaterThan(
      runMinutes(easyRun(3), null),
    );
  });
});

describe('a target', () => {
  it.each([
    ['4:30:00', 'soft', 'target', 'predicted'],
    ['4:00:00', 'withinReach', 'target', 'target'],
    ['3:55:00', 'ambitious', 'predicted', 'predicted'],
    ['3:30:00', 'unrealistic', 'predicted', 'predicted'],
  ])('of %s is %s for a 50-minute 10K runner', (target, verdict, raceAt, workAt) => {
    const paces = pacesFrom(tenK, { ...marathon, targetTimeSec: sec(target) }, 55)!;
    const times = { target: sec(target), predicted: paces.outlook.predicted.timeSec };
    expect(paces.outlook.verdict).toBe(verdict);
    expect(paces.race * RACE_KM.M).toBeCloseTo(times[raceAt]);
    expect(paces.zones[3].fast * RACE_KM.M).toBeCloseTo(times[workAt]);
  });

  it('does not set the pace of a tune-up', () => {
    const paces = pacesFrom(tenK, { ...marathon, targetTimeSec: sec('4:00:00') });
    expect(runMinutes({ ...raceRun('10K'), tuneUp: true }, paces)).toBe(50);
  });
});

describe('splits', () => {
  it('are even, at the markers of the athlete’s unit, and end at the finish', () => {
    const fiveK = splitsFor('5K', 300, 'km');
    expect(fiveK.map((split) => split.seconds)).toEqual([300, 600, 900, 1200, 1500]);
    expect(fiveK.at(-1)?.kind).toBe('finish');

    const miles = splitsFor('M', sec('4:00:00') / RACE_KM.M, 'mi');
    expect(miles[0]?.km).toBeCloseTo(6.437, 3);
    expect(miles.find((split) => split.kind === 'halfway')?.seconds).toBeCloseTo(sec('2:00:00'));
    expect(miles.at(-1)?.seconds).toBeCloseTo(sec('4:00:00'));
  });
});
