import type {Tombstone, WeighIn} from '../records/records';
import {shareApart} from '../weighIns/people';
import {areTwins, TwinIndex, type KnownWeighIns} from '../weighIns/twins';
import type {HealthRead} from './types';

/** Pairs the samples of one read with the weigh-ins that they stand for. Each is taken once at most. */
export class SampleMatcher {
  private readonly byId: Map<string | null, WeighIn>;
  private readonly deletedIds: Set<string>;
  private readonly completeFrom: number;
  /** The samples that no weigh-in or tombstone has claimed. */
  private readonly free: Set<WeighIn>;
  private readonly byInstant = new Map<number, WeighIn[]>();

  constructor(
    samples: WeighIn[],
    read: HealthRead,
    {weighIns, heldWeighIns, tombstones}: KnownWeighIns,
  ) {
    const claimedIds = new Set(
      tombstones.concat(weighIns, heldWeighIns).map(row => row.healthSampleId),
    );
    const buried = new TwinIndex(tombstones);
    this.byId = new Map(samples.map(sample => [sample.healthSampleId, sample]));
    this.deletedIds = new Set(read.deletedIds);
    this.completeFrom = read.completeFrom;
    this.free = new Set(
      samples.filter(
        sample =>
          !claimedIds.has(sample.healthSampleId) && !buried.hasTwinOf(sample),
      ),
    );
    for (const sample of this.free) {
      this.byInstant.set(sample.takenAt, [...this.at(sample.takenAt), sample]);
    }
  }

  /** A weigh-in's own sample or, if that has left the store, the one that took its place. */
  takeCurrent(row: WeighIn): WeighIn | undefined {
    const id = row.healthSampleId;
    if (this.byId.has(id)) {
      return this.byId.get(id);
    }
    const hasLeft =
      id === null ||
      this.deletedIds.has(id) ||
      row.takenAt >= this.completeFrom;
    return hasLeft ? this.takeReplacement(row) : undefined;
  }

  /** Of the free samples at the same instant, the nearest in weight. */
  takeReplacement(row: Tombstone): WeighIn | undefined {
    return this.take(
      this.at(row.takenAt)
        .filter(sample => this.free.has(sample))
        .sort((a, b) => shareApart(row, a) - shareApart(row, b))
        .at(0),
    );
  }

  takeTwin(row: WeighIn): WeighIn | undefined {
    return this.take(this.unmatched().find(sample => areTwins(row, sample)));
  }

  unmatched(): WeighIn[] {
    return [...this.free];
  }

  private at(instant: number): WeighIn[] {
    return this.byInstant.get(instant) ?? [];
  }

  private take(sample: WeighIn | undefined): WeighIn | undefined {
    if (sample) {
      this.free.delete(sample);
    }
    return sample;
  }
}
