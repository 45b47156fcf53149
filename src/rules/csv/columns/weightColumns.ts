import {POUNDS_PER_STONE, UNITS} from '../../weights/weights';
import {
  namesBodyWeight,
  namesWeightAlone,
  says,
  unitOfWord,
  unitsNamedIn,
} from '../cells/vocabulary';
import {couldBeWeight} from '../cells/weightCells';
import {
  cellAt,
  holding,
  holdingMostly,
  named,
  notNamed,
  type Column,
  type Row,
} from '../table/table';

/** Ways in which a heading can name the weight, the surest first. */
const WEIGHT_NAMES: ((heading: string) => boolean)[] = [
  namesWeightAlone,
  heading => says(heading, 'unitAlone') || namesBodyWeight(heading),
  heading => says(heading, 'value'),
];

export const isWeightHeading = (heading: string): boolean =>
  WEIGHT_NAMES.some(names => names(heading));

const holdsWeights = (column: Column): boolean => {
  const inHeading = unitsNamedIn(column.heading);
  const units = inHeading.length > 0 ? inHeading : [...UNITS];
  return holdingMostly(cell => couldBeWeight(cell, units))(column);
};

/** The columns with the best claim to be the weight: by name, else by contents. */
export const possibleWeightColumns = (columns: Column[]): Column[] => {
  const byName = WEIGHT_NAMES.map(names =>
    columns.filter(({heading}) => names(heading)),
  ).find(found => found.length > 0);
  const fitting = (byName ?? columns).filter(holdsWeights);
  return fitting.length > 0 ? fitting : (byName ?? []).filter(holding(Boolean));
};

/** Whether columns are one weight in several units, filled on the same rows. */
const areConversions = (columns: Column[], rows: Row[]): boolean => {
  const units = named(columns, 'weightAlone').flatMap(
    ({heading}) => unitsNamedIn(heading)[0] ?? [],
  );
  const lacksFirst = (row: Row): boolean =>
    columns.findIndex(({index}) => cellAt(row, index)) > 0;
  return new Set(units).size === columns.length && !rows.some(lacksFirst);
};

/** Undefined where several fit, so that the user is asked. */
export const findWeight = (free: Column[], rows: Row[]): Column | undefined => {
  const likely = notNamed(possibleWeightColumns(free), 'otherMeasure');
  const isSettled = likely.length < 2 || areConversions(likely, rows);
  return isSettled ? likely[0] : undefined;
};

const holdsWholeStone = holdingMostly(
  cell => /^\d+(?:[.,]0+)?\D*$/.test(cell) && couldBeWeight(cell, ['st']),
);

/** The column of odd pounds beside whole stone, or of ounces after pounds. */
export const findMinor = (
  all: Column[],
  weight: number,
): Column | undefined => {
  const next = all.slice(weight + 1).find(holding(cell => !unitOfWord(cell)));
  if (/^(?:oz|ounces?)$/i.test(next?.heading ?? '')) {
    return next;
  }
  const beside = [next, all[weight - 1]].filter(each => each !== undefined);
  return notNamed(holdsWholeStone(all[weight]) ? beside : [], 'otherMeasure')
    .filter(holdingMostly(cell => parseFloat(cell) < POUNDS_PER_STONE))
    .find(({heading, index}) =>
      heading ? unitsNamedIn(heading)[0] === 'lb' : index > weight,
    );
};
