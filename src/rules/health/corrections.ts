import {idsOf} from '../lists';
import type {Tombstone, WeighIn} from '../records/records';
import {DAY_MS} from '../time/days';
import {changedByUser, isCorrection, tombstoneOf} from '../weighIns/tombstones';
import type {KnownWeighIns} from '../weighIns/twins';
import {SampleMatcher} from './SampleMatcher';
import type {HealthRead} from './types';

// Stores also delete in bulk, by age or along with the scale's app, and that must never erase a history.
const OLDEST_DELETION_MS = 30 * DAY_MS;
const MOST_DELETIONS = 2;

type Corrections = {
  updated: WeighIn[];
  removed: WeighIn[];
  /** For samples that must not arrive as weigh-ins of their own. */
  tombstones: Tombstone[];
  /** The samples that belong to nothing here. */
  unmatched: WeighIn[];
};

/** What the steps of one read share. */
type Work = {
  matcher: SampleMatcher;
  isChanged: (weighInId: string) => boolean;
  result: Corrections;
};

const fromHealth = ({weighIns, heldWeighIns}: KnownWeighIns): WeighIn[] =>
  weighIns.concat(heldWeighIns).filter(({source}) => source === 'health');

const withSampleIn = <Row extends Tombstone>(
  rows: Row[],
  sampleIds: string[],
): Row[] => {
  const ids = new Set<string | null>(sampleIds);
  return rows.filter(row => ids.has(row.healthSampleId));
};

const isRecent = ({takenAt}: WeighIn, now: number): boolean =>
  now - takenAt < OLDEST_DELETION_MS;

/**
 * The weigh-ins whose days must be read again before these changes can be
 * judged. One that was deleted may have a twin in the store. One with a new
 * sample at its instant may have been corrected, since HealthKit forgets old deletions.
 */
export const leftInDoubt = (
  {samples, deletedIds}: Pick<HealthRead, 'samples' | 'deletedIds'>,
  known: KnownWeighIns,
  now: number,
): WeighIn[] => {
  const instants = new Set(
    samples.filter(({isOurs}) => !isOurs).map(({takenAt}) => takenAt),
  );
  if (instants.size === 0 && deletedIds.length === 0) {
    return [];
  }
  const rows = fromHealth(known);
  return withSampleIn(rows, deletedIds)
    .filter(row => isRecent(row, now))
    .concat(rows.filter(({takenAt}) => instants.has(takenAt)));
};

/** The weigh-in once it follows a sample, or nothing if it already does. What the user changed stays. */
const follow = (
  row: WeighIn,
  sample: WeighIn,
  isChanged: boolean,
): WeighIn[] => {
  const {healthSampleId, weightKg, takenAt} = sample;
  if (!isChanged && isCorrection(row, sample)) {
    // A sample with no zone of its own is given the phone's, which may have changed since.
    const {utcOffsetMinutes} = takenAt === row.takenAt ? row : sample;
    return [{...row, healthSampleId, weightKg, takenAt, utcOffsetMinutes}];
  }
  return healthSampleId === row.healthSampleId
    ? []
    : [{...row, healthSampleId}];
};

/** Brings each weigh-in into line with its sample, and gives those that have none in this read. */
const pairWeighIns = (
  known: KnownWeighIns,
  {matcher, isChanged, result}: Work,
): WeighIn[] => {
  const heldIds = new Set(idsOf(known.heldWeighIns));
  const unpaired: WeighIn[] = [];
  for (const row of fromHealth(known)) {
    const sample = matcher.takeCurrent(row);
    if (!sample) {
      unpaired.push(row);
    } else if (
      heldIds.has(row.id) &&
      !isChanged(row.id) &&
      isCorrection(row, sample)
    ) {
      // It was held for a weight that it no longer has, so it arrives afresh.
      result.removed.push(row);
      result.unmatched.push({...sample, note: row.note});
    } else {
      result.updated.push(...follow(row, sample, isChanged(row.id)));
      // Another app's copy of the wrong weight no longer has a twin here to keep it out.
      const staleCopy =
        !isChanged(row.id) &&
        isCorrection(row, sample) &&
        matcher.takeTwin(row);
      result.tombstones.push(...(staleCopy ? [tombstoneOf(staleCopy)] : []));
    }
  }
  return unpaired;
};

/** One that stays forgets its sample, so that a correction which comes in a later read still finds it. */
const followDeletions = (
  orphans: WeighIn[],
  now: number,
  {matcher, isChanged, result}: Work,
): void => {
  for (const row of orphans) {
    const mayGo =
      orphans.length <= MOST_DELETIONS &&
      isRecent(row, now) &&
      row.note === '' &&
      !isChanged(row.id);
    const twin = mayGo && matcher.takeTwin(row);
    if (twin) {
      result.updated.push(...follow(row, twin, false));
    } else if (mayGo) {
      result.removed.push(row);
    } else {
      result.updated.push({...row, healthSampleId: null});
    }
  }
};

/** What the store's corrections and deletions mean for the weigh-ins that came from it. */
export const followCorrections = (
  samples: WeighIn[],
  read: HealthRead,
  known: KnownWeighIns,
  now: number,
): Corrections => {
  const matcher = new SampleMatcher(samples, read, known);
  const result: Corrections = {
    updated: [],
    removed: [],
    tombstones: [],
    unmatched: [],
  };
  const work = {matcher, isChanged: changedByUser(known.tombstones), result};

  const unpaired = pairWeighIns(known, work);
  followDeletions(withSampleIn(unpaired, read.deletedIds), now, work);
  const tombstones = withSampleIn(known.tombstones, read.deletedIds)
    .filter(({source}) => source === 'health')
    .flatMap(tombstone => matcher.takeReplacement(tombstone) ?? [])
    .map(tombstoneOf);
  return {
    ...result,
    tombstones: result.tombstones.concat(tombstones),
    unmatched: result.unmatched.concat(matcher.unmatched()),
  };
};
