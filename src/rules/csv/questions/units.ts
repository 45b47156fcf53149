import {listed} from '../../words';
import {says, unitsNamedIn, type FileUnit} from '../cells/vocabulary';
import {isWeightHeading} from '../columns/weightColumns';
import type {Entry} from '../rows/entries';
import {optionsOf, type Ask, type Sheet} from './choices';

const UNIT_LABELS = {kg: 'kg', lb: 'lb', st: 'st'};
const BRACKETS = /[([][^()[\]]*[)\]]/g;

/** 12.75, but not 12.13, nor 12.50, which may be a spreadsheet's padding of 12.5. */
const ONLY_DECIMAL = /[.,](?:1[4-9]|[2-9][1-9]|\d\d[1-9])/;

/** What states a unit: all of "Weight in kg", or a bracket that says no more than that. */
const statementIn = (text: string): string =>
  [text, ...(text.match(BRACKETS) ?? [])]
    .filter(part => says(part, 'unitStatement'))
    .join();

/** The one unit that the weight's heading states, or else a line above the table. */
const statedUnit = ({table, columns}: Sheet): FileUnit | undefined => {
  const {heading} = table.columns[columns.weight];
  const own = isWeightHeading(heading) ? heading : statementIn(heading);
  const titles = table.titles.filter(title => !says(title, 'otherMeasure'));
  const texts = unitsNamedIn(own)[0] ? [own] : titles.map(statementIn);
  const units = [...new Set(texts.flatMap(unitsNamedIn))];
  return units.length === 1 || units.join() === 'st,lb' ? units[0] : undefined;
};

/** Whether one unit can stand for every row's, as it can't for a mix or for "12 st 3 lb". */
export const areMarkedAlike = (entries: Entry[]): boolean =>
  entries.every(
    ({amount}) => amount?.unit === entries[0].amount?.unit && !amount?.minor,
  );

/** The answer is the unit of the bare numbers, or of every row if all are marked alike. */
export const askUnit: Ask<'unit'> = (sheet, choices) => {
  const {entries} = sheet;
  const bare = entries.find(({amount}) => !amount?.unit);
  const proven = (bare ? null : entries[0]?.amount?.unit) ?? statedUnit(sheet);
  const prompt = bare && !proven ? `Which unit is ${bare.weight} in?` : 'Unit';
  if (!bare && !areMarkedAlike(entries)) {
    const marks = new Set(entries.flatMap(({amount}) => amount?.unit ?? []));
    const options = [{value: proven, label: `${listed([...marks])} as marked`}];
    return {topic: 'unit', prompt, options, answer: proven};
  }
  const options = optionsOf({...UNIT_LABELS, ...(proven === 'g' && {g: 'g'})});
  return {topic: 'unit', prompt, options, answer: choices.unit ?? proven};
};

/** Stone are proven decimal only if most of them, and more than one, can be nothing else. */
export const askStoneStyle: Ask<'stoneStyle'> = ({entries}, choices) => {
  const pointed = entries.filter(({amount}) => amount && amount.value % 1 > 0);
  const decimals = pointed.filter(({weight}) => ONLY_DECIMAL.test(weight));
  const isProven = decimals.length > Math.max(1, pointed.length / 2);
  const answer = choices.stoneStyle ?? (isProven ? 'decimal' : undefined);
  const prompt = `In ${pointed[0]?.weight}, what follows the whole stone?`;
  const options = optionsOf({pounds: 'Pounds', decimal: 'A decimal part'});
  return pointed[0] && {topic: 'stoneStyle', prompt, options, answer};
};
