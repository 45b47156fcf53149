import type {Choices, Question} from './choices';
import {findColumns, type Columns} from './columns';
import type {DateOrder} from './dateCells';
import {
  settleDateOrder,
  settlePerson,
  settleStoneStyle,
  settleUnit,
  settleUtc,
} from './doubts';
import {askColumn} from './questions';
import type {Table} from './table';
import type {FileUnit} from './vocabulary';

/** Everything needed to read the rows, with no doubt left. */
export type Recipe = {
  /** Narrowed to the chosen person's rows. */
  table: Table;
  columns: Columns;
  dateOrder: DateOrder;
  /** For a weight whose own cell and row name none. */
  unit: FileUnit | null;
  poundsFollowPoint: boolean;
  timesAreUtc: boolean;
};

export type Layout = {
  columns: Columns;
  /** Every question that the file raises, answered or not. */
  questions: Question[];
  /** Null until every question is answered. */
  recipe: Recipe | null;
};

/** How a table will be read, given what the user has chosen so far. */
export const layoutOf = (table: Table, choices: Choices): Layout => {
  const found = findColumns(table, {});
  const columns = choices.columns ? findColumns(table, choices.columns) : found;
  const columnQuestions = (['date', 'weight'] as const)
    .filter(role => found[role] === null || columns[role] === null)
    .map(role => askColumn(choices, table, role));
  if (columns.date === null || columns.weight === null) {
    return {columns, questions: columnQuestions, recipe: null};
  }

  const person = settlePerson(table, columns, choices);
  const unit = settleUnit(table, columns, choices);
  const stone = settleStoneStyle(table, columns, choices, unit.value);
  const order = settleDateOrder(table, columns, choices);
  const utc = settleUtc(table, columns, choices);
  const questions = columnQuestions.concat(
    [person, unit, stone, order, utc].flatMap(({question}) => question ?? []),
  );
  const recipe = {
    table: person.value,
    columns,
    dateOrder: order.value,
    unit: unit.value,
    poundsFollowPoint: stone.value,
    timesAreUtc: utc.value,
  };
  const isSettled = questions.every(question => question.answered);
  return {columns, questions, recipe: isSettled ? recipe : null};
};
