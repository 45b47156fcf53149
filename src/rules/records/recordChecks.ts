import {THEME_NAMES} from '../../theme/palettes';
import {isValidHeight} from '../body/height';
import {isValidGirth} from '../body/lengths';
import {DAY_MINUTES, WEEK_DAYS} from '../time/days';
import {LIGHTEST_KG, UNITS} from '../weights/weights';
import {
  isCount,
  isDay,
  isFlag,
  isId,
  isInstant,
  isNumber,
  isOffset,
  isText,
  isWeight,
  listOf,
  oneOf,
  orNull,
  objectOf,
  type Checks,
} from './checks';
import {
  FREQUENCIES,
  HEALTH_DIRECTIONS,
  HELD_STATUSES,
  LOCK_MODES,
  PLAN_CHANGE_KINDS,
  REMINDER_MODES,
  SOURCES,
  STATUSES,
  type Archivable,
  type Checkpoint,
  type EarlierRange,
  type Goal,
  type HealthSync,
  type HeldWeighIn,
  type LastImport,
  type KeptWeight,
  type MeasurementSet,
  type Photo,
  type PlanChange,
  type Settings,
  type Terms,
  type Tombstone,
  type WeighIn,
  type WeightRange,
} from './records';

const TERMS_CHECKS: Checks<Terms> = {
  targetWeightKg: isWeight,
  targetDate: isDay,
  frequency: oneOf(FREQUENCIES),
  weighInDay: value => isCount(value) && Number(value) < WEEK_DAYS,
  unit: oneOf(UNITS),
  adaptive: isFlag,
  countsNearbyDays: isFlag,
};

const PLAN_CHANGE_CHECKS: Checks<PlanChange> = {
  kind: oneOf(PLAN_CHANGE_KINDS),
  day: isDay,
  before: objectOf(TERMS_CHECKS),
  resumeDay: isDay,
  madeAt: isInstant,
};

const ARCHIVABLE_CHECKS: Checks<Archivable> = {
  id: isId,
  archived: isFlag,
  archivedOn: orNull(isDay),
  createdAt: isInstant,
  updatedAt: isInstant,
};

export const GOAL_CHECKS: Checks<Goal> = {
  ...ARCHIVABLE_CHECKS,
  name: isText,
  startWeightKg: isWeight,
  startDate: isDay,
  ...TERMS_CHECKS,
  changes: listOf(objectOf(PLAN_CHANGE_CHECKS)),
  nearbyDaysOffered: isFlag,
};

const RANGE_CHECKS: Checks<WeightRange> = {
  weightKg: isWeight,
  marginKg: value =>
    typeof value === 'number' && value > 0 && value < LIGHTEST_KG,
  unit: oneOf(UNITS),
};

const EARLIER_RANGE_CHECKS: Checks<EarlierRange> = {
  ...RANGE_CHECKS,
  through: isDay,
};

export const KEPT_WEIGHT_CHECKS: Checks<KeptWeight> = {
  ...ARCHIVABLE_CHECKS,
  ...RANGE_CHECKS,
  startDate: isDay,
  earlierRanges: listOf(objectOf(EARLIER_RANGE_CHECKS)),
};

export const CHECKPOINT_CHECKS: Checks<Checkpoint> = {
  id: isId,
  goalId: isId,
  date: isDay,
  targetKg: isNumber,
  originalTargetKg: isNumber,
  status: oneOf(STATUSES),
  actualKg: orNull(isWeight),
  weighedOn: orNull(isDay),
};

export const TOMBSTONE_CHECKS: Checks<Tombstone> = {
  id: isId,
  weightKg: isWeight,
  takenAt: isInstant,
  utcOffsetMinutes: isOffset,
  source: oneOf(SOURCES),
  healthSampleId: orNull(isText),
};

export const WEIGH_IN_CHECKS: Checks<WeighIn> = {
  ...TOMBSTONE_CHECKS,
  note: isText,
  writtenToHealth: isFlag,
  enteredAt: isInstant,
};

const isGirth = orNull(
  value => typeof value === 'number' && isValidGirth(value),
);

export const MEASUREMENT_CHECKS: Checks<MeasurementSet> = {
  id: isId,
  date: isDay,
  waistCm: isGirth,
  hipsCm: isGirth,
  chestCm: isGirth,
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

export const HELD_WEIGH_IN_CHECKS: Checks<HeldWeighIn> = {
  ...WEIGH_IN_CHECKS,
  status: oneOf(HELD_STATUSES),
};

export const HEALTH_SYNC_CHECKS: Checks<HealthSync> = {
  marker: orNull(isText),
  rereadFrom: orNull(isInstant),
  refused: listOf(oneOf(HEALTH_DIRECTIONS)),
  isRecoveryDeclined: isFlag,
};

export const LAST_IMPORT_CHECKS: Checks<LastImport> = {
  fileName: isText,
  enteredAt: isInstant,
};

export const SETTINGS_CHECKS: Checks<Settings> = {
  defaultUnit: oneOf(UNITS),
  isUnitChosen: isFlag,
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
