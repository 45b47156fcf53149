import {kgOfStone, POUNDS_PER_STONE, UNITS} from '../weights/weights';
import {
  cellAt,
  distinctCells,
  everyColumn,
  holdsMostly,
  sampleOf,
  type Column,
  type Table,
} from './table';
import {namesBodyWeight, says, unitsNamedIn, type FileUnit} from './vocabulary';
import {couldBeWeight, kgOfAmount, readAmount} from './weightCells';

const QUANTITY = /\d[ -]?(?:kg|kilo|lb|pound|st)[a-z]*/gi;

const namesWeightAlone = (text: string): boolean =>
  says(text, 'weight') && says(text, 'weightAlone');

/** Ways in which a heading can name the weight, the surest first. */
const WEIGHT_NAMES: ((heading: string) => boolean)[] = [
  namesWeightAlone,
  heading => says(heading, 'unitAlone') || namesBodyWeight(heading),
  heading => says(heading, 'value'),
];

export const isWeightHeading = (heading: string): boolean =>
  WEIGHT_NAMES.some(names => names(heading));

const headingUnit = (table: Table, column: number): FileUnit | undefined =>
  unitsNamedIn(table.headings[column] ?? '')[0];

const holdsWeights = (table: Table, column: number): boolean => {
  const unit = headingUnit(table, column);
  return holdsMostly(table, column, cell =>
    couldBeWeight(cell, unit ? [unit] : UNITS),
  );
};

/** The one unit that a column's heading names, or else the text above the table. */
export const statedUnit = (table: Table, column: number): FileUnit | null => {
  const inHeading = unitsNamedIn(table.headings[column]);
  if (inHeading.length === 1) {
    return inHeading[0];
  }
  // A title's "Lose 20 pounds" or "High St" is no unit for weights of 82.
  const inTitle = unitsNamedIn(table.title.replace(QUANTITY, ''));
  const named = inHeading.length > 0 ? inHeading : inTitle;
  const fitting = named.filter(unit =>
    holdsMostly(table, column, cell => couldBeWeight(cell, [unit])),
  );
  return fitting.length === 1 ? fitting[0] : null;
};

/** The column of odd pounds beside a column of whole stone. */
export const poundsColumn = (table: Table, stone: number): Column => {
  const valueOf = (cell: string): number => readAmount(cell)?.value ?? NaN;
  const isOddPounds = (column: number): boolean =>
    (headingUnit(table, column) === 'lb' ||
      (column > stone && table.headings[column] === '')) &&
    !says(table.headings[column], 'otherMeasure') &&
    holdsMostly(table, column, cell => valueOf(cell) < POUNDS_PER_STONE);
  const isWholeStone = (cell: string): boolean =>
    Number.isInteger(valueOf(cell)) && couldBeWeight(cell, ['st']);
  const unitFollows = holdsMostly(
    table,
    stone + 1,
    cell => says(cell, 'unitAlone') && !readAmount(cell),
  );
  return holdsMostly(table, stone, isWholeStone)
    ? ([stone + (unitFollows ? 2 : 1), stone - 1].find(isOddPounds) ?? null)
    : null;
};

const namedWeightColumns = (table: Table): number[] =>
  WEIGHT_NAMES.map(names =>
    everyColumn(table).filter(column => names(table.headings[column])),
  ).find(columns => columns.length > 0) ?? [];

/** The columns with the best claim to be the weight: by name, else by contents. */
export const possibleWeightColumns = (table: Table): number[] => {
  const named = namedWeightColumns(table);
  const fitting = (named.length > 0 ? named : everyColumn(table)).filter(
    column => holdsWeights(table, column),
  );
  return fitting.length > 0
    ? fitting
    : named.filter(column => sampleOf(table, column).length > 0);
};

const firstKgIn = (table: Table, column: number): number =>
  kgOfAmount(
    readAmount(sampleOf(table, column)[0])?.value ?? NaN,
    headingUnit(table, column) ?? 'kg',
  );

/** Whether columns are one weight in several units, filled on the same rows. */
const areConversions = (table: Table, columns: number[]): boolean => {
  const units = new Set(columns.map(column => headingUnit(table, column)));
  const kgs = columns.map(column => firstKgIn(table, column));
  return (
    // A column of whole stone can be up to a stone short.
    Math.max(...kgs) - Math.min(...kgs) < kgOfStone(1, 0) &&
    !units.has(undefined) &&
    units.size === columns.length &&
    table.rows.every(
      row => cellAt(row, columns[0]) || !columns.some(at => cellAt(row, at)),
    )
  );
};

/** Null where the file leaves doubt, so that the user is asked. */
export const findWeightColumn = (table: Table): Column => {
  const isGymLog = table.headings.some(heading => says(heading, 'lifting'));
  const likely = possibleWeightColumns(table).filter(column =>
    isGymLog
      ? says(table.headings[column], 'body')
      : !says(table.headings[column], 'otherMeasure'),
  );
  const isSettled =
    likely.length === 1 || (likely.length > 1 && areConversions(table, likely));
  return isSettled ? likely[0] : null;
};

/** The column that says what each row measures, where no heading does. */
const findKindColumn = (table: Table): number | undefined => {
  const wordColumns = everyColumn(table).filter(column =>
    holdsMostly(table, column, cell => !/\d/.test(cell)),
  );
  const hasLabel = (column: number, test: (cell: string) => boolean): boolean =>
    distinctCells(table.rows, column).some(test);
  return (
    wordColumns.find(
      column =>
        says(table.headings[column], 'kind') &&
        hasLabel(
          column,
          cell => says(cell, 'weight') || says(cell, 'otherMeasure'),
        ),
    ) ??
    wordColumns.find(
      column =>
        !says(table.headings[column], 'note') &&
        hasLabel(column, namesWeightAlone),
    )
  );
};

/** Narrows a table with a row for each measurement (weight, pulse, fat) to its weights. */
export const onlyWeightRows = (table: Table): Table => {
  const kind = table.headings.some(namesBodyWeight)
    ? undefined
    : findKindColumn(table);
  if (kind === undefined) {
    return table;
  }
  const kinds = new Set(
    distinctCells(table.rows, kind).filter(namesBodyWeight),
  );
  return {
    ...table,
    rows: table.rows.filter(row => kinds.has(cellAt(row, kind))),
  };
};
