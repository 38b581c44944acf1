type Callback = (error: { message: string } | null, result?: unknown) => void;
type Query = { startDate: string; endDate: string };
type Entry = { start: string; end: string };
type Quantity = Entry & { value: number | string; source?: string };
type Workout = Entry & { id: string; miles: number; activity?: string };

/** As the library writes a date: local time with an offset like -0400. */
const written = (time: string) =>
  new Date(new Date(time).getTime() - 4 * 3_600_000).toISOString().replace('Z', '-0400');

/** A sample matches only if it starts inside the window. */
const matching = <Item extends Entry>(items: Item[], { startDate, endDate }: Query) =>
  items.filter(
    ({ start }) => new Date(start) >= new Date(startDate) && new Date(start) < new Date(endDate),
  );

/**
 * The native module of react-native-health, with its shapes and units: HRV in seconds, distance in
 * miles. As on a phone, its methods are on the prototype, where a copy of the object loses them.
 */
export class FakeHealthKit {
  hrv: Quantity[] = [];
  restingHr: Quantity[] = [];
  heartRate: Quantity[] = [];
  sleep: Quantity[] = [];
  workouts: Workout[] = [];
  prompts: unknown[] = [];
  /** The store cannot be read while the phone is locked. */
  locked = false;

  private answer(callback: Callback, result: unknown) {
    if (this.locked) callback({ message: 'Protected health data is inaccessible' });
    else callback(null, result);
  }

  private samples(items: Quantity[], query: Query, callback: Callback) {
    const found = matching(items, query).map(({ start, end, value, source = 'Watch' }, index) => ({
      id: `sample-${index}`,
      value,
      startDate: written(start),
      endDate: written(end),
      sourceName: source,
      sourceId: `com.example.${source}`,
    }));
    this.answer(callback, found.reverse());
  }

  isAvailable(callback: Callback) {
    callback(null, true);
  }

  initHealthKit(options: unknown, callback: Callback) {
    this.prompts.push(options);
    callback(null, true);
  }

  getHeartRateVariabilitySamples(query: Query, callback: Callback) {
    this.samples(this.hrv, query, callback);
  }

  getRestingHeartRateSamples(query: Query, callback: Callback) {
    this.samples(this.restingHr, query, callback);
  }

  getHeartRateSamples(query: Query, callback: Callback) {
    this.samples(this.heartRate, query, callback);
  }

  getSleepSamples(query: Query, callback: Callback) {
    this.samples(this.sleep, query, callback);
  }

  getAnchoredWorkouts(query: Query, callback: Callback) {
    const data = matching(this.workouts, query).map(({ id, start, end, miles, activity }) => ({
      id,
      activityName: activity ?? 'Running',
      distance: miles,
      duration: (+new Date(end) - +new Date(start)) / 1000,
      start: written(start),
      end: written(end),
      metadata: null,
      tracked: true,
      workoutEvents: [],
    }));
    this.answer(callback, { anchor: 'YnBsaXN0', data });
  }
}
