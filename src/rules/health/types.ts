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
};

/** How sync has gone since launch. */
export type HealthStatus = {
  access: HealthAccess | null;
  isReading: boolean;
  /** "maybe-refused" is an empty answer from a store that hides refusals. */
  lastRead: 'fine' | 'unanswered' | 'maybe-refused';
  writeFailed: boolean;
};
