import {isDateOrTime, isHeader, looksLikeWeighIn, isFigure} from './rowKinds';
import {cellAt, cellsOf, textOf, type Row, type Table} from './table';

type Block = {header: Row; rows: Row[]};

const OTHER_LIST = /^(?:waist|hip|chest|goal|target)s?(?::| \(.*)?$/i;

/** Such as "April", "Waist" or someone's name. */
const isCaption = (row: Row): boolean => textOf(row) === cellAt(row, 0);

/** Starts a block at each further header or caption. Labels off to the side of the weigh-ins are none. */
const blocksOf = (header: Row, rows: Row[], example: string[]): Block[] => {
  const date = Math.max(0, example.findIndex(isDateOrTime));
  const weight = example.findIndex(isFigure);
  const headerText = textOf(header);
  const blocks: Block[] = [{header, rows: []}];
  rows.forEach(row => {
    // The quick tests come first, and spare nearly every row the last.
    if (
      !parseFloat(row.cells[date]) &&
      !/\d/.test(row.cells[date] ?? '') &&
      (cellAt(row, date) || cellAt(row, weight)) &&
      (textOf(row) === headerText ||
        isCaption(row) ||
        isHeader(row, 'dateAlone'))
    ) {
      blocks.push({header: row, rows: []});
    } else {
      blocks[blocks.length - 1].rows.push(row);
    }
  });
  return blocks;
};

/**
 * The rows under a header and under any repeat of it. Another header starts
 * another table, such as one of steps. So does a repeat or caption whose rows
 * give earlier dates and times other weights, which are likely someone else's.
 */
export const bodyUnder = (
  header: Row,
  below: Row[],
): Pick<Table, 'rows' | 'otherHeaders'> => {
  const example = cellsOf(below.find(looksLikeWeighIn) ?? header);
  const blocks = blocksOf(header, below, example);
  if (blocks.length === 1) {
    return {rows: below, otherHeaders: []};
  }
  const when = example.flatMap((cell, at) => (isDateOrTime(cell) ? at : []));
  const whenOf = (row: Row): string => when.map(at => row.cells[at]).join();
  const earlier = new Map<string, Row>();
  const contradicts = (row: Row): boolean => {
    const other = earlier.get(whenOf(row));
    return !!other && textOf(other) !== textOf(row) && looksLikeWeighIn(row);
  };
  const headerText = textOf(header);
  const rows: Row[] = [];
  const otherHeaders: Row[] = [];
  blocks.forEach(block => {
    const clashes = block.rows.filter(contradicts).length;
    const isRepeat = textOf(block.header) === headerText && clashes === 0;
    const goesOn = clashes < 2 && !OTHER_LIST.test(textOf(block.header));
    if (!isRepeat && !(isCaption(block.header) && goesOn)) {
      otherHeaders.push(block.header);
      return;
    }
    (isRepeat ? block.rows : [block.header, ...block.rows]).forEach(row => {
      rows.push(row);
      earlier.set(whenOf(row), row);
    });
  });
  return {rows, otherHeaders};
};
