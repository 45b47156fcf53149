import {partitionPoint} from '../lists';
import type {HeldWeighIn, Records, WeighIn} from '../records/records';
import {
  daysApart,
  groupByPerson,
  inTimeOrder,
  isJump,
  shareApart,
  splitPeople,
} from '../weighIns/people';

/** Weigh-ins, sorted into those that count and those that may be someone else's. */
export type Screened = Pick<Records, 'weighIns' | 'heldWeighIns'>;

/** Weights within this share of each other are taken for one person's. */
const SIMILAR_SHARE = 0.05;
/** Within this share, two weights could be one person's on following days. */
const CLOSE_SHARE = 0.025;
export const RECENT_DAYS = 30;

/** How many weigh-ins on either side an arrival is compared with. The held ones may be several people's. */
const COUNTED_NEIGHBOURS = 10;
const HELD_NEIGHBOURS = 100;

export const hasCountedFromHealth = (weighIns: WeighIn[]): boolean =>
  weighIns.some(({source}) => source === 'health');

/** The stored rows round an arrival's time, and the last that were screened before it. */
const neighbours = <Row extends WeighIn>(
  arrival: WeighIn,
  stored: Row[],
  screened: Row[],
  count: number,
): Row[] => {
  const place = partitionPoint(stored, row => row.takenAt <= arrival.takenAt);
  return stored
    .slice(Math.max(0, place - count), place + count)
    .concat(screened.slice(-count));
};

const nearestInTime = <Row extends WeighIn>(
  arrival: WeighIn,
  rows: Row[],
): Row | undefined =>
  rows.reduce(
    (nearest, row) =>
      daysApart(row, arrival) <= daysApart(nearest, arrival) ? row : nearest,
    rows[0],
  );

const verdictOn = (
  arrival: WeighIn,
  near: Screened,
): HeldWeighIn['status'] | 'counts' => {
  const isSimilar = (row: WeighIn): boolean =>
    shareApart(row, arrival) <= SIMILAR_SHARE;
  const isRecent = (row: WeighIn): boolean =>
    daysApart(row, arrival) <= RECENT_DAYS;

  const isClose = (row: WeighIn): boolean =>
    isRecent(row) && shareApart(row, arrival) <= CLOSE_SHARE;
  if (near.weighIns.some(isClose)) {
    return 'counts';
  }
  const lookalike = nearestInTime(arrival, near.heldWeighIns.filter(isSimilar));
  if (lookalike && isClose(lookalike)) {
    return lookalike.status;
  }
  if (near.weighIns.some(row => isSimilar(row) && isRecent(row))) {
    return 'counts';
  }
  const counted = nearestInTime(arrival, near.weighIns);
  // Someone 11% lighter is 9% lighter on some days.
  const isInDoubt =
    (counted && isJump(counted, arrival)) || (lookalike && isRecent(lookalike));
  if (!isInDoubt) {
    return 'counts';
  }
  // After time away, the user may have reached a weight that was someone else's.
  return lookalike && counted && isRecent(counted)
    ? lookalike.status
    : 'unanswered';
};

/** Each arrival is judged in the light of those before it in the list. */
const screenInTurn = (arrivals: WeighIn[], stored: Screened): Screened => {
  const weighIns: WeighIn[] = [];
  const heldWeighIns: HeldWeighIn[] = [];
  for (const arrival of arrivals) {
    const verdict = verdictOn(arrival, {
      weighIns: neighbours(
        arrival,
        stored.weighIns,
        weighIns,
        COUNTED_NEIGHBOURS,
      ),
      heldWeighIns: neighbours(
        arrival,
        stored.heldWeighIns,
        heldWeighIns,
        HELD_NEIGHBOURS,
      ),
    });
    if (verdict === 'counts') {
      weighIns.push(arrival);
    } else {
      heldWeighIns.push({...arrival, status: verdict});
    }
  }
  return {weighIns, heldWeighIns};
};

/** Decides which arrivals from the health store count, and which wait for "Is this you?". */
export const screenArrivals = (
  arrivals: WeighIn[],
  stored: Screened,
): Screened => {
  const isFirstRead =
    stored.heldWeighIns.length === 0 && !hasCountedFromHealth(stored.weighIns);
  if (isFirstRead && splitPeople(arrivals)) {
    return {
      weighIns: [],
      heldWeighIns: arrivals.map(row => ({...row, status: 'unanswered'})),
    };
  }
  // Working outwards from a weight that is the user's follows a long diet back, a day at a time.
  const origin = stored.weighIns.at(0) ?? groupByPerson(arrivals).at(0)?.at(0);
  const sorted = inTimeOrder(arrivals);
  const start = partitionPoint(
    sorted,
    row => row.takenAt < (origin?.takenAt ?? 0),
  );
  const later = screenInTurn(sorted.slice(start), stored);
  const earlier = screenInTurn(sorted.slice(0, start).reverse(), {
    weighIns: stored.weighIns.length > 0 ? stored.weighIns : later.weighIns,
    heldWeighIns: stored.heldWeighIns,
  });
  return {
    weighIns: earlier.weighIns.concat(later.weighIns),
    heldWeighIns: earlier.heldWeighIns.concat(later.heldWeighIns),
  };
};
