import {DIGIT, isDateOrTime, looksLikeWeighIn, startsTable} from './rowKinds';
import {cellAt, cellsOf, textOf, type Row, type Table} from './table';
import {isAmount} from './weightCells';

type Block = {header: Row; rows: Row[]};

/** Starts a block at each further header. Labels off to the side of the readings are none. */
const blocksOf = (header: Row, rows: Row[]): Block[] => {
  const cells = cellsOf(rows.find(looksLikeWeighIn) ?? header);
  const date = Math.max(0, cells.findIndex(isDateOrTime));
  const amount = cells.findIndex(
    (cell, column) => column !== date && isAmount(cell),
  );
  const blocks: Block[] = [{header, rows: []}];
  rows.forEach(row => {
    // The test for a digit spares nearly every row the slower ones.
    const mayBeHeader =
      !DIGIT.test(row.cells[date] ?? '') &&
      (cellAt(row, date) || cellAt(row, amount));
    if (mayBeHeader && startsTable(row)) {
      blocks.push({header: row, rows: []});
    } else {
      blocks[blocks.length - 1].rows.push(row);
    }
  });
  return blocks;
};

const whenOf = (row: Row): string => cellsOf(row).filter(isDateOrTime).join();

const withoutContradictions = (blocks: Block[]): Block[] => {
  const textAt = new Map<string, string>();
  return blocks.filter(({rows}) => {
    const readings = rows
      .filter(looksLikeWeighIn)
      .map(row => [whenOf(row), textOf(row)]);
    const agrees = readings.every(
      ([when, text]) => (textAt.get(when) ?? text) === text,
    );
    if (agrees) {
      readings.forEach(([when, text]) => textAt.set(when, text));
    }
    return agrees;
  });
};

/**
 * The rows under a header and under any repeat of it. Another header starts
 * another table, such as one of steps. So does a repeat that gives an earlier
 * date and time another weight, which is likely someone else's.
 */
export const bodyUnder = (
  header: Row,
  below: Row[],
): Pick<Table, 'rows' | 'otherHeaders'> => {
  const [first, ...later] = blocksOf(header, below);
  const repeats = later.filter(
    block => textOf(block.header) === textOf(header),
  );
  const kept =
    repeats.length > 0 ? withoutContradictions([first, ...repeats]) : [first];
  return {
    rows: kept.flatMap(block => block.rows),
    otherHeaders: later
      .filter(block => !kept.includes(block))
      .map(block => block.header),
  };
};
