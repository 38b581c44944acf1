import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const folder = dirname(require.resolve('react-native-health/package.json'));
const source = (file: string) => readFileSync(join(folder, 'RCTAppleHealthKit', file), 'utf8');

describe('the installed react-native-health', () => {
  it('does not call setBridge, which this React Native compiles out', () => {
    const module = source('RCTAppleHealthKit.m');
    expect(module).toContain('emitEventInternal');
    expect(module).not.toContain('setBridge');
  });

  it('keeps a workout that has no metadata', () => {
    const queries = source('RCTAppleHealthKit+Queries.m');
    const workouts = queries.slice(queries.indexOf('fetchAnchoredWorkouts'));
    expect(/@"metadata" : (.*),/.exec(workouts)?.[1]).toBe('[sample metadata] ?: [NSNull null]');
  });
});
