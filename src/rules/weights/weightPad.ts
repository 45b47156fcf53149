import {withTyped, type EntryField, type WeightEntry} from './weightEntry';
import {HEAVIEST_KG, kgOfStone} from './weights';
import type {Notation} from './weightText';

/** What is on the number pad's display, and which field the keys go to. */
export type Pad = {
  entry: WeightEntry;
  field: EntryField;
  /** The keys have just moved to this field, so the next one replaces its text. */
  isFieldSelected?: boolean;
};

/** A digit more than any weight has, so that 1854 is refused rather than cut to 185. */
const ACCEPTABLE_TEXT = /^\d{1,4}([.,]\d?)?$/;

const retyped = ({entry, field}: Pad, text: string): Pad => ({
  entry: withTyped(entry, field, text),
  field,
});

/** A weight that was filled in is typed over, as selected text would be. */
const readyForTyping = (pad: Pad): Pad =>
  pad.isFieldSelected || pad.entry.exactKg !== null ? retyped(pad, '') : pad;

export const selectField = ({entry}: Pad, field: EntryField): Pad => ({
  entry,
  field,
  isFieldSelected: true,
});

/** Ignores a key that would make no number, such as a point with no digit before it. */
const appended = (pad: Pad, key: string): Pad => {
  const text = (pad.entry[pad.field] + key).replace(/^0+(?=\d)/, '');
  return ACCEPTABLE_TEXT.test(text) ? retyped(pad, text) : pad;
};

/** The keys move on to the pounds once the stone can take no more digits. */
const withStoneKey = (pad: Pad, key: string, decimalMark: string): Pad => {
  if (key === decimalMark) {
    return pad.entry.main === '' ? pad : selectField(pad, 'pounds');
  }
  const typed = appended(pad, key);
  const isFull = kgOfStone(Number(typed.entry.main) * 10, 0) > HEAVIEST_KG;
  return isFull ? selectField(typed, 'pounds') : typed;
};

/** `key` is a digit or the decimal mark. */
export const pressKey = (pad: Pad, key: string, notation: Notation): Pad =>
  notation.unit === 'st' && pad.field === 'main'
    ? withStoneKey(readyForTyping(pad), key, notation.decimalMark)
    : appended(readyForTyping(pad), key);

export const pressBackspace = ({entry, field}: Pad): Pad => {
  const filled = entry[field] === '' ? 'main' : field;
  return retyped({entry, field: filled}, entry[filled].slice(0, -1));
};
