import {namesBodyWeight, namesWeightAlone, says} from '../cells/vocabulary';
import {cellAt, columnsOf, holdingMostly, named, notNamed} from './table';
import type {Table} from './table';

const namesMeasure = (label: string): boolean =>
  says(label, 'weight') || says(label, 'otherMeasure');

/** Narrows a table with a row for each measurement (weight, pulse, fat) to its weights. */
export const onlyWeightRows = (table: Table): Table => {
  const headings = table.columns.map(({heading}) => heading);
  const labelsAt = (index: number): string[] =>
    Array.from(new Set(table.rows.map(row => cellAt(row, index))));
  const candidates = headings.some(namesBodyWeight) ? [] : table.columns;
  const kind = [...named(candidates, 'kind'), ...notNamed(candidates, 'note')]
    .filter(holdingMostly(cell => !/\d/.test(cell)))
    .find(({heading, index}) =>
      labelsAt(index).some(
        says(heading, 'kind') ? namesMeasure : namesWeightAlone,
      ),
    );
  if (!kind) {
    return table;
  }
  const kinds = new Set(labelsAt(kind.index).filter(namesBodyWeight));
  const rows = table.rows.filter(row => kinds.has(cellAt(row, kind.index)));
  return {...table, rows, columns: columnsOf(headings, rows)};
};
