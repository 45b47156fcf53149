import {
  settleDateOrder,
  settlePerson,
  settleStoneStyle,
  settleUnit,
  settleUtc,
} from './ambiguities';
import type {Choices, Question} from './choices';
import {findColumns, type Columns, type CompleteColumns} from './columns';
import type {DateOrder} from './dateCells';
import {askColumn} from './questions';
import type {Table} from './table';
import type {FileUnit} from './vocabulary';

/** Everything needed to read the rows, with no doubt left. */
export type ParseOptions = {
  /** Narrowed to the chosen person's rows. */
  table: Table;
  columns: CompleteColumns;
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
  parseOptions: ParseOptions | null;
};

const settleRest = (
  table: Table,
  columns: CompleteColumns,
  choices: Choices,
): {parseOptions: ParseOptions; questions: Question[]} => {
  const person = settlePerson(table, columns, choices);
  const unit = settleUnit(table, columns, choices);
  const stone = settleStoneStyle(table, columns, choices, unit.value);
  const order = settleDateOrder(table, columns, choices);
  const utc = settleUtc(table, columns, choices);
  return {
    parseOptions: {
      table: person.value,
      columns,
      dateOrder: order.value,
      unit: unit.value,
      poundsFollowPoint: stone.value,
      timesAreUtc: utc.value,
    },
    questions: [person, unit, stone, order, utc].flatMap(
      ({question}) => question ?? [],
    ),
  };
};

/** How a table will be read, given what the user has chosen so far. */
export const layoutOf = (table: Table, choices: Choices): Layout => {
  const found = findColumns(table, {});
  const columns = choices.columns ? findColumns(table, choices.columns) : found;
  const columnQuestions = (['date', 'weight'] as const)
    .filter(role => found[role] === null || columns[role] === null)
    .map(role => askColumn(choices, table, role));
  const {date, weight} = columns;
  if (date === null || weight === null) {
    return {columns, questions: columnQuestions, parseOptions: null};
  }

  const rest = settleRest(table, {...columns, date, weight}, choices);
  const questions = [...columnQuestions, ...rest.questions];
  const isSettled = questions.every(question => question.answered);
  return {
    columns,
    questions,
    parseOptions: isSettled ? rest.parseOptions : null,
  };
};
