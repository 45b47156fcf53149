import {UNITS} from '../weights/weights';
import type {Choices, Option, Question} from './choices';
import {columnNames} from './columns';
import type {DateOrder} from './dateCells';
import {everyColumn, type Table} from './table';
import {possibleWeightColumns} from './weightColumns';

const questionOf = (
  topic: Question['topic'],
  prompt: string,
  options: Option[],
): Question => ({
  topic,
  prompt,
  options,
  answered: options.some(option => option.chosen),
});

const ask = <Topic extends Question['topic'] & keyof Choices>(
  choices: Choices,
  topic: Topic,
  prompt: string,
  answers: [answer: Choices[Topic], label: string][],
): Question =>
  questionOf(
    topic,
    prompt,
    answers.map(([answer, label]) => ({
      label,
      chosen: choices[topic] === answer,
      choices: {...choices, [topic]: answer},
    })),
  );

export const askColumn = (
  choices: Choices,
  table: Table,
  role: 'date' | 'weight',
): Question => {
  const names = columnNames(table);
  const offered =
    role === 'weight' ? possibleWeightColumns(table) : everyColumn(table);
  const picked = choices.columns?.[role];
  return questionOf(
    `${role}Column`,
    `Which column has the ${role}s?`,
    everyColumn(table)
      .filter(column => offered.includes(column) || column === picked)
      .map(column => ({
        label: names[column],
        chosen: column === picked,
        choices: {...choices, columns: {...choices.columns, [role]: column}},
      })),
  );
};

export const askPerson = (choices: Choices, people: string[]): Question =>
  ask(
    choices,
    'person',
    'Whose readings do you want?',
    people.map(person => [person, person || 'No name']),
  );

export const askUnit = (choices: Choices, example: string): Question =>
  ask(
    choices,
    'unit',
    `Which unit is ${example} in?`,
    UNITS.map(unit => [unit, unit]),
  );

export const askStoneStyle = (choices: Choices, example: string): Question =>
  ask(choices, 'stoneStyle', `In ${example}, what follows the whole stone?`, [
    ['pounds', 'Pounds'],
    ['decimal', 'A decimal part'],
  ]);

const ORDER_LABELS = {dmy: 'Day first', mdy: 'Month first', ymd: 'Year first'};

export const askDateOrder = (
  choices: Choices,
  example: string,
  orders: readonly DateOrder[],
): Question =>
  ask(
    choices,
    'dateOrder',
    `What comes first in the date ${example}?`,
    orders.map(order => [order, ORDER_LABELS[order]]),
  );

export const askClock = (choices: Choices, example: string): Question =>
  ask(
    choices,
    'clock',
    `Is ${example} the local time you weighed in, or UTC?`,
    [
      ['local', 'Local time'],
      ['utc', 'UTC'],
    ],
  );
