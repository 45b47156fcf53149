import type {ThemeName} from '../../theme/palettes';
import type {Day, Moment, Weekday} from '../time/days';
import type {Unit} from '../weights/weights';

export const LONGEST_NAME = 40;
export const LONGEST_NOTE = 200;

export const FREQUENCIES = ['daily', '3d', 'weekly', '2w', 'monthly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** The settings of a plan that can be changed part way. */
export type Terms = {
  targetWeightKg: number;
  targetDate: Day;
  frequency: Frequency;
  /** Used by weekly and fortnightly plans. */
  weighInDay: Weekday;
  /** Weights are compared as they show in this unit. */
  unit: Unit;
  adaptive: boolean;
  countsNearbyDays: boolean;
};

export type Plan = Terms & {startWeightKg: number; startDate: Day};

export const PLAN_CHANGE_KINDS = ['switch', 'replan', 'break'] as const;

/** Where one leg of a plan gives way to the next. Only a switch keeps the same line. */
export type PlanChange = {
  kind: (typeof PLAN_CHANGE_KINDS)[number];
  /** The last day of the old leg, and the terms that it had. */
  day: Day;
  before: Terms;
  /** When the new leg begins: the same day, or the day of return from a break. */
  resumeDay: Day;
  madeAt: number;
};

/** What a goal and a kept weight have in common. */
export type Archivable = {
  id: string;
  archived: boolean;
  archivedOn: Day | null;
  createdAt: number;
  /** Nothing edits what is archived, so there this is the instant that it was archived. */
  updatedAt: number;
};

/** Its own terms are those in force now. */
export type Goal = Plan &
  Archivable & {
    name: string;
    /** Oldest first. */
    changes: PlanChange[];
    nearbyDaysOffered: boolean;
  };

/** A weight, and how far either side of it still counts. */
export type WeightRange = {weightKg: number; marginKg: number; unit: Unit};

export type EarlierRange = WeightRange & {through: Day};

/** A weight to stay at. It has no end, and no Hit or Missed. */
export type KeptWeight = WeightRange &
  Archivable & {
    startDate: Day;
    /** Oldest first. */
    earlierRanges: EarlierRange[];
  };

export const STATUSES = ['upcoming', 'due', 'hit', 'missed'] as const;
export type CheckpointStatus = (typeof STATUSES)[number];

export type Checkpoint = {
  id: string;
  goalId: string;
  date: Day;
  targetKg: number;
  originalTargetKg: number;
  status: CheckpointStatus;
  actualKg: number | null;
  /** The day of the weigh-in that decided it, which may be a nearby one. */
  weighedOn: Day | null;
};

export const SOURCES = ['manual', 'health', 'import'] as const;

export type WeighIn = Moment & {
  id: string;
  weightKg: number;
  source: (typeof SOURCES)[number];
  healthSampleId: string | null;
  note: string;
  writtenToHealth: boolean;
  /** When it reached the app. Of two taken at one time, the later entry counts. */
  enteredAt: number;
};

export type Photo = Moment & {
  id: string;
  /** Relative to the vault, whose own path changes when iOS updates the app. */
  filePath: string;
  weighInId: string | null;
  width: number;
  height: number;
  /** When it reached the app, whatever date it is given later. */
  enteredAt: number;
};

export const BODY_SITES = ['waistCm', 'hipsCm', 'chestCm'] as const;
export type BodySite = (typeof BODY_SITES)[number];

/** A day's measurements, unrounded. Each is optional. */
export type MeasurementSet = Record<BodySite, number | null> & {
  id: string;
  date: Day;
  enteredAt: number;
};

export const LOCK_MODES = ['off', 'pin', 'password'] as const;
export type LockMode = (typeof LOCK_MODES)[number];

export const REMINDER_MODES = ['off', 'checkpoints', 'daily'] as const;
export type ReminderMode = (typeof REMINDER_MODES)[number];

export type Settings = {
  defaultUnit: Unit;
  /** False while the unit is only a guess from the phone's region. */
  isUnitChosen: boolean;
  theme: ThemeName;
  heightCm: number | null;
  lockMode: LockMode;
  biometricEnabled: boolean;
  photoLock: boolean;
  failedAttempts: number;
  lockoutUntil: number | null;
  healthConnected: boolean;
  healthRead: boolean;
  healthWrite: boolean;
  lastHealthSyncAt: number | null;
  lastBackupAt: number | null;
  backupNudgeDismissedAt: number | null;
  reminderMode: ReminderMode;
  /** Minutes after local midnight. */
  reminderMinute: number;
  remindersOffered: boolean;
};

/** A weigh-in as it was before it was corrected or deleted here. It must not come back. */
export type Tombstone = Moment &
  Pick<WeighIn, 'id' | 'weightKg' | 'source' | 'healthSampleId'>;

export const HELD_STATUSES = ['unanswered', 'not-me'] as const;

/** A weigh-in from the health store that may be someone else's, and counts for nothing. */
export type HeldWeighIn = WeighIn & {status: (typeof HELD_STATUSES)[number]};

export const HEALTH_DIRECTIONS = ['read', 'write'] as const;
export type HealthDirection = (typeof HEALTH_DIRECTIONS)[number];

/** Where this phone stands with its health store. */
export type HealthSync = {
  /** How far the store's feed of changes has been read. Null calls for a full read. */
  marker: string | null;
  /** Samples from this instant on are to be read again, once it has come. */
  rereadFrom: number | null;
  /** What the user asked for and the system refused. It goes on once it is allowed. */
  refused: HealthDirection[];
  isRecoveryDeclined: boolean;
};

/** Its weigh-ins are the imported ones with this `enteredAt`. */
export type LastImport = {fileName: string; enteredAt: number};

/** Everything that the app stores, a collection a key. */
export type Records = {
  goals: Goal[];
  keptWeights: KeptWeight[];
  /** Each goal's are in date order. */
  checkpoints: Checkpoint[];
  /** Those that count. Oldest first, in the order of `compareWeighIns`. */
  weighIns: WeighIn[];
  photos: Photo[];
  /** One set a day. */
  measurements: MeasurementSet[];
  settings: Settings;
  /** In the same order as `weighIns`. */
  heldWeighIns: HeldWeighIn[];
  tombstones: Tombstone[];
  /** Ids of weigh-ins whose save, edit or deletion has yet to reach the health store. */
  healthQueue: string[];
  healthSync: HealthSync;
  /** Weights that this app once wrote to the health store, and no longer has. */
  recoverableWeighIns: WeighIn[];
  lastImport: LastImport | null;
};

export const DEFAULT_SETTINGS: Settings = {
  defaultUnit: 'kg',
  isUnitChosen: false,
  theme: 'light',
  heightCm: null,
  lockMode: 'off',
  biometricEnabled: false,
  photoLock: false,
  failedAttempts: 0,
  lockoutUntil: null,
  healthConnected: false,
  healthRead: false,
  healthWrite: false,
  lastHealthSyncAt: null,
  lastBackupAt: null,
  backupNudgeDismissedAt: null,
  reminderMode: 'off',
  reminderMinute: 7 * 60,
  remindersOffered: false,
};

export const INITIAL_HEALTH_SYNC: HealthSync = {
  marker: null,
  rereadFrom: null,
  refused: [],
  isRecoveryDeclined: false,
};
