import type {HealthStore} from '../../src/device/HealthStore';
import {accessOf, canRead, canWrite} from '../../src/rules/health/access';
import type {HealthAccess, HealthSample} from '../../src/rules/health/types';
import type {Moment} from '../../src/rules/time/days';
import {Listeners} from './Listeners';

type State = {
  samples: (HealthSample & {weighInId?: string})[];
  lastId: number;
  askedToRead: boolean;
  askedToWrite: boolean;
  refusesRead: boolean;
  refusesWrite: boolean;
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
  settingsVisits = 0;
  state: State = {
    samples: [],
    lastId: 0,
    askedToRead: false,
    askedToWrite: false,
    refusesRead: false,
    refusesWrite: false,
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

  async querySamples(since: number | null): Promise<HealthSample[]> {
    if (!canRead(await this.access())) {
      throw new Error('Not allowed to read');
    }
    if (this.hangsReads) {
      await new Promise<void>(resolve => this.hungReads.push(resolve));
    }
    const visible = this.state.refusesRead
      ? this.state.samples.filter(({isOurs}) => isOurs)
      : this.state.samples;
    return visible.filter(({takenAt}) => takenAt >= (since ?? -Infinity));
  }

  async writeWeight(
    weightKg: number,
    at: Moment,
    weighInId: string,
  ): Promise<string> {
    const {takenAt, utcOffsetMinutes} = at;
    const id = this.newId();
    await this.replace(weighInId, [
      {id, weightKg, takenAt, utcOffsetMinutes, isOurs: true, weighInId},
    ]);
    return id;
  }

  deleteSample(weighInId: string): Promise<void> {
    return this.replace(weighInId, []);
  }

  onNewSample = this.hints.add;

  openSettings = (): void => {
    this.settingsVisits += 1;
  };

  /** Adds another app's sample, at any date, and tells no one. */
  addScaleReading(weightKg: number, takenAt: number): void {
    const id = this.newId();
    this.state.samples.push({
      id,
      weightKg,
      takenAt,
      utcOffsetMinutes: null,
      isOurs: false,
    });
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

  private newId(): string {
    return `sample-${++this.state.lastId}`;
  }

  private async replace(
    weighInId: string,
    samples: State['samples'],
  ): Promise<void> {
    if (!canWrite(await this.access()) || this.state.failsWrites) {
      throw new Error('The write failed');
    }
    this.state.samples = this.state.samples
      .filter(sample => sample.weighInId !== weighInId)
      .concat(samples);
    if (this.state.failsAfterWriting) {
      throw new Error('The answer was lost');
    }
  }
}
