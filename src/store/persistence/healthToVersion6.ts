import {partitionPoint} from '../../rules/lists';
import {isObject, type Unchecked} from '../../rules/records/checks';

const isRows = (value: unknown): value is Unchecked[] =>
  Array.isArray(value) && value.every(isObject);

const instantAndWeight = (row: Unchecked): string =>
  `${row.takenAt} ${row.weightKg}`;

/** Version 5 kept no offset, so a weigh-in from about that time lends its own. */
const offsetNear = (instant: unknown, weighIns: Unchecked[]): unknown => {
  const next = partitionPoint(
    weighIns,
    ({takenAt}) => Number(takenAt) < Number(instant),
  );
  return (weighIns[next] ?? weighIns[next - 1])?.utcOffsetMinutes ?? 0;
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
        utcOffsetMinutes: offsetNear(takenAt, weighIns),
        source: 'health',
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
