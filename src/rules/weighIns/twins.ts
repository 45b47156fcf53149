import type {Records, WeighIn} from '../records/records';
import {dayOf, MINUTE_MS, type Moment} from '../time/days';
import {HEAVIEST_KG} from '../weights/weights';
import {hasTime} from './hasTime';

type Weighing = Moment & Pick<WeighIn, 'weightKg' | 'source'>;

/** 0.05 kg, and a hair more so that binary fractions don't decide the edge. */
const TWIN_KG = 0.05 + 1e-9;
const TWIN_MS = 10 * MINUTE_MS;

/** Whether two records, from any sources, are one step on the scale. */
export const areTwins = (a: Weighing, b: Weighing): boolean => {
  if (Math.abs(a.weightKg - b.weightKg) > TWIN_KG) {
    return false;
  }
  const apartMs = a.takenAt - b.takenAt;
  if (Math.abs(apartMs) <= TWIN_MS) {
    return true;
  }
  if (!hasTime(a) || !hasTime(b)) {
    return dayOf(a) === dayOf(b);
  }
  // A file's local times are read in the phone's zone, which may not be where they were taken.
  const zonesApartMs = (a.utcOffsetMinutes - b.utcOffsetMinutes) * MINUTE_MS;
  return (
    (a.source === 'import' || b.source === 'import') &&
    Math.abs(apartMs + zonesApartMs) <= TWIN_MS
  );
};

const bucketKey = (day: number, wholeKg: number): number =>
  day * (HEAVIEST_KG + 1) + wholeKg;

/** Finds a twin without walking the history, by filing records under their day and whole kilogram. */
export class TwinIndex {
  private readonly buckets = new Map<number, Weighing[]>();

  constructor(...lists: Weighing[][]) {
    lists.forEach(list => list.forEach(weighing => this.add(weighing)));
  }

  hasTwinOf(weighing: Weighing): boolean {
    const ownDay = dayOf(weighing);
    const lightest = Math.floor(weighing.weightKg - TWIN_KG);
    const isTwin = (other: Weighing): boolean => areTwins(weighing, other);
    for (let day = ownDay - 1; day <= ownDay + 1; day++) {
      for (let kg = lightest; kg <= weighing.weightKg + TWIN_KG; kg++) {
        if (this.buckets.get(bucketKey(day, kg))?.some(isTwin)) {
          return true;
        }
      }
    }
    return false;
  }

  /** Adds a record unless it has a twin, and tells whether it did. */
  addIfNew(weighing: Weighing): boolean {
    const isNew = !this.hasTwinOf(weighing);
    if (isNew) {
      this.add(weighing);
    }
    return isNew;
  }

  private add(weighing: Weighing): void {
    const key = bucketKey(dayOf(weighing), Math.floor(weighing.weightKg));
    const bucket = this.buckets.get(key) ?? [];
    bucket.push(weighing);
    this.buckets.set(key, bucket);
  }
}

/** Every weigh-in that the app has, or has had. */
export type KnownWeighIns = Pick<
  Records,
  'weighIns' | 'heldWeighIns' | 'tombstones'
>;

export const indexKnown = (known: KnownWeighIns): TwinIndex =>
  new TwinIndex(known.weighIns, known.heldWeighIns, known.tombstones);

/** Which of a file's rows an import would add, and which it would leave out, each in the file's order. */
export const splitNewRows = <Row extends Moment & {weightKg: number}>(
  rows: Row[],
  known: KnownWeighIns,
): {fresh: Row[]; repeats: Row[]} => {
  const index = indexKnown(known);
  const fresh: Row[] = [];
  const repeats: Row[] = [];
  for (const row of rows) {
    const {takenAt, utcOffsetMinutes, weightKg} = row;
    const isNew = index.addIfNew({
      takenAt,
      utcOffsetMinutes,
      weightKg,
      source: 'import',
    });
    (isNew ? fresh : repeats).push(row);
  }
  return {fresh, repeats};
};
