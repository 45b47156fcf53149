import {partitionPoint} from '../../rules/lists';
import {isObject, type Unchecked} from '../../rules/records/checks';
import {DAY_MS, MINUTE_MS, systemZone} from '../../rules/time/days';

const isRows = (value: unknown): value is Unchecked[] =>
  Array.isArray(value) && value.every(isObject);

const instantAndWeight = (row: Unchecked): string =>
  `${row.takenAt} ${row.weightKg}`;

/**
 * Version 5 kept no offset or source. A weigh-in from about that time lends its
 * offset, and an instant at local midnight was an imported row with no time.
 */
const placeAndSource = (takenAt: number, weighIns: Unchecked[]): Unchecked => {
  const next = partitionPoint(weighIns, row => Number(row.takenAt) < takenAt);
  const offsets = [weighIns[next], weighIns[next - 1]]
    .filter(Boolean)
    .map(row => Number(row.utcOffsetMinutes))
    .concat(systemZone(takenAt));
  const atMidnight = offsets.find(
    offset => (takenAt + offset * MINUTE_MS) % DAY_MS === 0,
  );
  return atMidnight === undefined
    ? {utcOffsetMinutes: offsets[0], source: 'health'}
    : {utcOffsetMinutes: atMidnight, source: 'import'};
};

const tombstonesOf = (
  overruled: Unchecked[],
  weighIns: Unchecked[],
): Unchecked[] => {
  const stored = new Set(weighIns.map(instantAndWeight));
  const idsBySample = new Map(
    weighIns.map(({healthSampleId, id}) => [healthSampleId, id]),
  );
  return (
    overruled
      // Version 5 also made one for a note, and for a deletion that was undone.
      .filter(sample => !stored.has(instantAndWeight(sample)))
      .map(({id, takenAt, weightKg}) => ({
        id: idsBySample.get(id) ?? id,
        weightKg,
        takenAt,
        ...placeAndSource(Number(takenAt), weighIns),
        healthSampleId: id,
      }))
  );
};

/** The collections that version 6 has for health sync and imports. Damage is left for validation to name. */
export const healthToVersion6 = ({
  overruledSamples,
  weighIns,
}: Unchecked): Unchecked => ({
  tombstones:
    isRows(overruledSamples) &&
    isRows(weighIns) &&
    tombstonesOf(overruledSamples, weighIns),
  heldWeighIns: [],
  healthSync: {
    marker: null,
    rereadFrom: null,
    refused: [],
    isRecoveryDeclined: false,
  },
  recoverableWeighIns: [],
  lastImport: null,
});
