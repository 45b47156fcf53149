/** What the health store lets the app do, or why it lets it do nothing. */
export type HealthAccess =
  'read-write' | 'read' | 'write' | 'denied' | 'missing' | 'needs-update';

export type HealthSample = {
  id: string;
  weightKg: number;
  takenAt: number;
  /** Null when the store didn't record where it was taken. */
  utcOffsetMinutes: number | null;
  /** Whether its source tag is this app's. */
  isOurs: boolean;
  /** For one of ours, the weigh-in that it was written for. */
  weighInId?: string;
};

/** The marker that a store which hides refusals keeps until it shows another app's sample. */
export const FEED_START = '';

/** What has happened in a store since a marker. No id is in both lists. */
export type HealthChanges = {
  /** Those added or corrected. */
  samples: HealthSample[];
  deletedIds: string[];
  /** Where the next read starts. */
  marker: string;
  /** The marker was missing or had expired, so `samples` is all that the store holds. */
  isFull: boolean;
};

/** The changes, along with any samples that were read again. */
export type HealthRead = Omit<HealthChanges, 'isFull'> & {
  /** `samples` has all that were taken from this instant on. Infinity if it has only changes. */
  completeFrom: number;
};

/** Reading from this instant is a full read. */
export const ALL_TIME = 0;

/** How sync has gone since launch. */
export type HealthStatus = {
  access: HealthAccess | null;
  /** True at launch and after a restore, until a sync starts. */
  isSyncDue: boolean;
  isReading: boolean;
  /** "maybe-refused" is an empty answer from a store that hides refusals. */
  lastRead: 'fine' | 'unanswered' | 'maybe-refused';
  writeFailed: boolean;
};
