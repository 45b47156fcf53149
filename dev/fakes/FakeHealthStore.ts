import type {HealthStore} from '../../src/device/HealthStore';
import {accessOf, canRead, canWrite} from '../../src/rules/health/access';
import {
  FEED_START,
  type HealthAccess,
  type HealthChanges,
  type HealthSample,
} from '../../src/rules/health/types';
import type {Moment} from '../../src/rules/time/days';
import {Listeners} from './Listeners';

/** `change` is its place in the feed. A marker is the last place that was read. */
type Entry = HealthSample & {change: number};

type State = {
  samples: Entry[];
  deleted: Entry[];
  lastChange: number;
  /** Markers before this place have expired. */
  oldestMarker: number;
  askedToRead: boolean;
  askedToWrite: boolean;
  refusesRead: boolean;
  refusesWrite: boolean;
  failsReads: boolean;
  failsWrites: boolean;
  /** A write or delete takes effect, and then reports failure. */
  failsAfterWriting: boolean;
};

export class FakeHealthStore implements HealthStore {
  name = 'Apple Health';
  hidesReadRefusal = false;
  unavailable: 'missing' | 'needs-update' | null = null;
  hangsReads = false;
  /** How many times the app has asked anything of the store. */
  calls = 0;
  samplesRead = 0;
  settingsVisits = 0;
  state: State = {
    samples: [],
    deleted: [],
    lastChange: 0,
    oldestMarker: 0,
    askedToRead: false,
    askedToWrite: false,
    refusesRead: false,
    refusesWrite: false,
    failsReads: false,
    failsWrites: false,
    failsAfterWriting: false,
  };
  private readonly hints = new Listeners();
  private readonly hungReads: (() => void)[] = [];

  async connect(read: boolean, write: boolean): Promise<HealthAccess> {
    this.state.askedToRead ||= read;
    this.state.askedToWrite ||= write;
    return this.access();
  }

  async access(): Promise<HealthAccess> {
    this.calls += 1;
    const {askedToRead, askedToWrite, refusesRead, refusesWrite} = this.state;
    const seemsToRead = askedToRead && (this.hidesReadRefusal || !refusesRead);
    return (
      this.unavailable ?? accessOf(seemsToRead, askedToWrite && !refusesWrite)
    );
  }

  async querySamples(since: number): Promise<HealthSample[]> {
    await this.startRead();
    return this.read(({takenAt}) => takenAt >= since);
  }

  async queryChanges(marker: string | null): Promise<HealthChanges> {
    await this.startRead();
    const {deleted, lastChange, oldestMarker} = this.state;
    const isFull = marker === null || Number(marker) < oldestMarker;
    const isNews = ({change, isOurs}: Entry): boolean =>
      !isOurs && change > Number(marker);
    const samples = this.read(entry => isFull || isNews(entry));
    const gone = isFull ? [] : this.visible(deleted).filter(isNews);
    const looksRefused =
      this.hidesReadRefusal &&
      [...samples, ...gone].every(({isOurs}) => isOurs);
    return {
      samples,
      deletedIds: gone.map(({id}) => id),
      marker: looksRefused ? (marker ?? FEED_START) : String(lastChange),
      isFull,
    };
  }

  async writeWeight(
    weightKg: number,
    {takenAt, utcOffsetMinutes}: Moment,
    weighInId: string,
  ): Promise<string> {
    await this.startWrite(weighInId);
    const id = this.add({
      weightKg,
      takenAt,
      utcOffsetMinutes,
      isOurs: true,
      weighInId,
    });
    this.finishWrite();
    return id;
  }

  async deleteSample(weighInId: string): Promise<void> {
    await this.startWrite(weighInId);
    this.finishWrite();
  }

  onNewSample = this.hints.add;

  openSettings = (): void => {
    this.settingsVisits += 1;
  };

  /** Adds another app's sample, at any date, and tells no one. Gives its id. */
  addScaleReading(weightKg: number, takenAt: number): string {
    return this.add({weightKg, takenAt, utcOffsetMinutes: null, isOurs: false});
  }

  /** As in HealthKit, a correction is a deletion and an addition at the same instant. */
  correctScaleReading(id: string, weightKg: number): void {
    const old = this.state.samples.find(sample => sample.id === id);
    if (old) {
      this.removeScaleReading(id);
      this.addScaleReading(weightKg, old.takenAt);
    }
  }

  removeScaleReading(id: string): void {
    this.remove(sample => sample.id === id);
  }

  expireMarkers(): void {
    this.state.oldestMarker = ++this.state.lastChange;
  }

  hint(): void {
    this.hints.tell();
  }

  revoke(): void {
    this.state.refusesRead = true;
    this.state.refusesWrite = true;
  }

  answerHungReads(): void {
    this.hangsReads = false;
    this.hungReads.splice(0).forEach(answer => answer());
  }

  private add(sample: Omit<HealthSample, 'id'>): string {
    const change = ++this.state.lastChange;
    const id = `reading-${change}`;
    this.state.samples.push({...sample, id, change});
    return id;
  }

  private remove(isUnwanted: (sample: Entry) => boolean): void {
    const {state} = this;
    for (const sample of state.samples.filter(isUnwanted)) {
      state.deleted.push({...sample, change: ++state.lastChange});
    }
    state.samples = state.samples.filter(sample => !isUnwanted(sample));
  }

  private visible(entries: Entry[]): Entry[] {
    const hidesOthers = this.hidesReadRefusal && this.state.refusesRead;
    return entries.filter(({isOurs}) => isOurs || !hidesOthers);
  }

  private read(isWanted: (sample: Entry) => boolean): Entry[] {
    const samples = this.visible(this.state.samples).filter(isWanted);
    this.samplesRead += samples.length;
    return samples;
  }

  private async startRead(): Promise<void> {
    if (!canRead(await this.access())) {
      throw new Error('Not allowed to read');
    }
    if (this.hangsReads) {
      await new Promise<void>(resolve => this.hungReads.push(resolve));
    }
    if (this.state.failsReads) {
      throw new Error('The read failed');
    }
  }

  /** Clears away any sample of that weigh-in. */
  private async startWrite(weighInId: string): Promise<void> {
    if (!canWrite(await this.access()) || this.state.failsWrites) {
      throw new Error('The write failed');
    }
    this.remove(sample => sample.weighInId === weighInId);
  }

  private finishWrite(): void {
    if (this.state.failsAfterWriting) {
      throw new Error('The answer was lost');
    }
  }
}
