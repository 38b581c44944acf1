type Permission = { accessType: string; recordType: string };
type Filter = { timeRangeFilter: { startTime: string; endTime: string } };
type Stored = { time?: string; startTime?: string; metadata: { id: string; dataOrigin: string } };

const iso = (time: string) => new Date(time).toISOString();

const PAUSE = 39;
const secondsIn = (spans) =>
  spans.reduce(
    (sum, span) => sum + (Date.parse(span.endTime) - Date.parse(span.startTime)) / 1000,
    0,
  );

/**
 * The native module under react-native-health-connect, so that the library's own JavaScript runs.
 * It keeps the order of calls, a permission for each type, paging, and 0 for a missing total.
 */
export class FakeHealthConnect {
  sdkStatus = 3;
  pageSize = 1000;
  /** What the athlete ticks in the dialog. */
  accepts: (recordType: string) => boolean = () => true;
  granted: Permission[] = [];
  asked: Permission[] = [];
  reads: { recordType: string; pageToken?: string }[] = [];
  settingsOpened = 0;
  overQuota = false;
  private ready = false;
  private records: Record<string, (Stored & Record<string, unknown>)[]> = {};

  /** Times may be local; they come back as instants. */
  add(recordType: string, fields: Record<string, unknown>, dataOrigin = 'app.a') {
    const list = (this.records[recordType] ??= []);
    const inUtc = JSON.parse(JSON.stringify(fields), (key, value) =>
      /time$/i.test(key) ? iso(value) : value,
    );
    list.push({ ...inUtc, metadata: { id: `${recordType}-${list.length}`, dataOrigin } });
  }

  private within(recordType: string, { timeRangeFilter: { startTime, endTime } }: Filter) {
    if (!this.ready) throw new Error('Health Connect client is not initialized');
    if (this.overQuota) throw new Error('API call quota exceeded');
    if (!this.granted.some((permission) => permission.recordType === recordType)) {
      throw new Error(`SecurityException: no permission to read ${recordType}`);
    }
    return (this.records[recordType] ?? []).filter((record) => {
      const at = record.time ?? record.startTime!;
      return at >= startTime && at < endTime;
    });
  }

  async getSdkStatus() {
    return this.sdkStatus;
  }

  async initialize() {
    if (this.sdkStatus !== 3) throw new Error('Service not available');
    return (this.ready = true);
  }

  async requestPermission(permissions: Permission[]) {
    if (!this.ready) throw new Error('Health Connect client is not initialized');
    this.asked = [...this.asked, ...permissions];
    const accepted = permissions.filter(({ recordType }) => this.accepts(recordType));
    this.granted = [...this.granted, ...accepted];
    return accepted;
  }

  async getGrantedPermissions() {
    if (!this.ready) throw new Error('Health Connect client is not initialized');
    return this.granted;
  }

  openHealthConnectSettings() {
    this.settingsOpened++;
  }

  async readRecords(recordType: string, options: Filter & { pageToken?: string }) {
    this.reads.push({ recordType, pageToken: options.pageToken });
    const all = this.within(recordType, options);
    const from = Number(options.pageToken ?? 0);
    const to = from + this.pageSize;
    return { records: all.slice(from, to), pageToken: to < all.length ? String(to) : '' };
  }

  async aggregateRecord(request: Filter & { recordType: string; dataOriginFilter?: string[] }) {
    const origins = request.dataOriginFilter ?? [];
    const found = this.within(request.recordType, request).filter(
      ({ metadata }) => origins.length === 0 || origins.includes(metadata.dataOrigin),
    );
    const sum = (field: string) => found.reduce((total, item) => total + Number(item[field]), 0);
    if (request.recordType === 'ExerciseSession') {
      const pauses = found
        .flatMap(({ segments = [] }) => segments)
        .filter(({ segmentType }) => segmentType === PAUSE);
      return { EXERCISE_DURATION_TOTAL: { inSeconds: secondsIn(found) - secondsIn(pauses) } };
    }
    return request.recordType === 'Distance'
      ? { DISTANCE: { inMeters: sum('meters'), inKilometers: sum('meters') / 1000 } }
      : { BPM_AVG: found.length ? Math.floor(sum('bpm') / found.length) : 0 };
  }
}
