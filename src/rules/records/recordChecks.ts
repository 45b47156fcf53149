import {THEME_NAMES} from '../../theme/palettes';
import {isValidHeight} from '../body/height';
import {DAY_MS} from '../time/days';
import {isValidWeight, UNITS} from '../weights/weights';
import {
  FREQUENCIES,
  LOCK_MODES,
  REMINDER_MODES,
  SOURCES,
  STATUSES,
  type Checkpoint,
  type Goal,
  type OverruledSample,
  type Photo,
  type Settings,
  type WeighIn,
} from './records';

// These run on every stored row at launch, where a schema library would cost
// five times as much as parsing the JSON.

export type Check = (value: unknown) => boolean;

/** A check for each field, so that a new field can't go unchecked. */
type Checks<Row> = Record<keyof Row, Check>;

/** Some 2,700 years either side of 1970, well within what `Date` can hold. */
const FARTHEST_DAY = 1_000_000;
const DAY_MINUTES = 24 * 60;

const numberUpTo =
  (limit: number): Check =>
  value =>
    typeof value === 'number' && value <= limit && value >= -limit;

const oneOf =
  (allowed: readonly unknown[]): Check =>
  value =>
    allowed.includes(value);

const orNull =
  (check: Check): Check =>
  value =>
    value === null || check(value);

export const isId: Check = value => typeof value === 'string' && value !== '';
const isInstant = numberUpTo(FARTHEST_DAY * DAY_MS);
const isText: Check = value => typeof value === 'string';
const isFlag: Check = value => typeof value === 'boolean';
const isCount: Check = value => Number.isInteger(value) && Number(value) >= 0;
const isOffset = numberUpTo(DAY_MINUTES);
const isDay: Check = value =>
  Number.isInteger(value) && Math.abs(Number(value)) <= FARTHEST_DAY;
const isNumber = numberUpTo(Number.MAX_VALUE);
const isWeight: Check = value =>
  typeof value === 'number' && isValidWeight(value);

export const GOAL_CHECKS: Checks<Goal> = {
  id: isId,
  name: isText,
  startWeightKg: isWeight,
  startDate: isDay,
  targetWeightKg: isWeight,
  targetDate: isDay,
  frequency: oneOf(FREQUENCIES),
  unit: oneOf(UNITS),
  adaptive: isFlag,
  adaptiveSince: orNull(isDay),
  archived: isFlag,
  createdAt: isInstant,
  updatedAt: isInstant,
};

export const CHECKPOINT_CHECKS: Checks<Checkpoint> = {
  id: isId,
  goalId: isId,
  date: isDay,
  targetKg: isNumber,
  originalTargetKg: isNumber,
  status: oneOf(STATUSES),
  actualKg: orNull(isWeight),
};

export const WEIGH_IN_CHECKS: Checks<WeighIn> = {
  id: isId,
  weightKg: isWeight,
  takenAt: isInstant,
  utcOffsetMinutes: isOffset,
  source: oneOf(SOURCES),
  healthSampleId: orNull(isText),
  note: isText,
  writtenToHealth: isFlag,
  enteredAt: isInstant,
};

export const PHOTO_CHECKS: Checks<Photo> = {
  id: isId,
  filePath: isId,
  takenAt: isInstant,
  utcOffsetMinutes: isOffset,
  weighInId: orNull(isId),
  width: isNumber,
  height: isNumber,
  enteredAt: isInstant,
};

export const OVERRULED_SAMPLE_CHECKS: Checks<OverruledSample> = {
  id: isText,
  takenAt: isInstant,
  weightKg: isWeight,
};

export const SETTINGS_CHECKS: Checks<Settings> = {
  defaultUnit: oneOf(UNITS),
  theme: oneOf(THEME_NAMES),
  heightCm: orNull(value => typeof value === 'number' && isValidHeight(value)),
  lockMode: oneOf(LOCK_MODES),
  biometricEnabled: isFlag,
  photoLock: isFlag,
  failedAttempts: isCount,
  lockoutUntil: orNull(isInstant),
  healthConnected: isFlag,
  healthRead: isFlag,
  healthWrite: isFlag,
  lastHealthSyncAt: orNull(isInstant),
  lastBackupAt: orNull(isInstant),
  backupNudgeDismissedAt: orNull(isInstant),
  reminderMode: oneOf(REMINDER_MODES),
  reminderMinute: value => isCount(value) && Number(value) < DAY_MINUTES,
  remindersOffered: isFlag,
};
