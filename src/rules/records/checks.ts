import {UserFacingError} from '../errors';
import {DAY_MINUTES, DAY_MS} from '../time/days';
import {isValidWeight} from '../weights/weights';

// These run on every stored row at launch, where a schema library would cost
// five times as much as parsing the JSON.

/** A JSON object whose contents haven't been checked. */
export type Unchecked = Record<string, unknown>;

export type Check = (value: unknown) => boolean;

/** A check for each field, so that a new field can't go unchecked. */
export type Checks<Row> = Record<keyof Row, Check>;

/** What a collection must look like. */
export type Shape = {
  /** Those of each row. */
  fields: string[];
  /** Throws a `UserFacingError` that names the first fault. */
  validate: (value: unknown) => void;
};

/** Some 2,700 years either side of 1970, well within what `Date` can hold. */
const FARTHEST_DAY = 1_000_000;

export const isObject = (value: unknown): value is Unchecked =>
  typeof value === 'object' && value !== null;

const numberUpTo =
  (limit: number): Check =>
  value =>
    typeof value === 'number' && value <= limit && value >= -limit;

export const oneOf =
  (allowed: readonly unknown[]): Check =>
  value =>
    allowed.includes(value);

export const orNull =
  (check: Check): Check =>
  value =>
    value === null || check(value);

export const objectOf =
  (checks: Record<string, Check>): Check =>
  value =>
    isObject(value) &&
    Object.entries(checks).every(([field, check]) => check(value[field]));

export const listOf =
  (check: Check): Check =>
  value =>
    Array.isArray(value) && value.every(check);

export const isId: Check = value => typeof value === 'string' && value !== '';
export const isInstant = numberUpTo(FARTHEST_DAY * DAY_MS);
export const isText: Check = value => typeof value === 'string';
export const isFlag: Check = value => typeof value === 'boolean';
export const isCount: Check = value =>
  Number.isInteger(value) && Number(value) >= 0;
export const isOffset = numberUpTo(DAY_MINUTES);
export const isDay: Check = value =>
  Number.isInteger(value) && Math.abs(Number(value)) <= FARTHEST_DAY;
export const isNumber = numberUpTo(Number.MAX_VALUE);
export const isWeight: Check = value =>
  typeof value === 'number' && isValidWeight(value);

const validateRows = (
  rows: unknown,
  label: string,
  checks: Record<string, Check>,
): void => {
  if (!Array.isArray(rows) || !rows.every(isObject)) {
    throw new UserFacingError(`Its ${label} records are missing or damaged.`);
  }
  for (const [field, check] of Object.entries(checks)) {
    const index = rows.findIndex(row => !check(row[field]));
    if (index >= 0) {
      throw new UserFacingError(
        `Its ${label} record ${index + 1} has no valid “${field}”.`,
      );
    }
  }
};

export const rowsOf = (
  label: string,
  checks: Record<string, Check>,
): Shape => ({
  fields: Object.keys(checks),
  validate: rows => validateRows(rows, label, checks),
});

export const oneRow = (
  label: string,
  checks: Record<string, Check>,
): Shape => ({
  fields: Object.keys(checks),
  validate: row => validateRows([row], label, checks),
});

export const optionalRow = (
  label: string,
  checks: Record<string, Check>,
): Shape => ({
  fields: Object.keys(checks),
  validate: row => validateRows(row === null ? [] : [row], label, checks),
});

export const listOfIds = (label: string): Shape => ({
  fields: [],
  validate: ids => {
    if (!listOf(isId)(ids)) {
      throw new UserFacingError(`Its ${label} is damaged.`);
    }
  },
});
