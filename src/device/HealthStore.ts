import type {
  HealthAccess,
  HealthChanges,
  HealthSample,
} from '../rules/health/types';
import type {Moment} from '../rules/time/days';
import type {Unsubscribe} from './Unsubscribe';

/** HealthKit or Health Connect. A call that fails rejects; `access` then tells why. */
export type HealthStore = {
  /** What the phone calls it: "Apple Health" or "Health Connect". */
  name: string;
  /** True on iOS, where a refusal to read looks like a store with nothing in it. */
  hidesReadRefusal: boolean;
  /** Asks the user for these permissions, of which at least one is true. */
  connect: (read: boolean, write: boolean) => Promise<HealthAccess>;
  /** Never prompts. */
  access: () => Promise<HealthAccess>;
  /** Every sample taken at or after that instant. */
  querySamples: (since: number) => Promise<HealthSample[]>;
  /** Follows the feed from a marker that it gave earlier. Only a full read need include our own samples. */
  queryChanges: (marker: string | null) => Promise<HealthChanges>;
  /** Replaces any sample written for that weigh-in, and gives the new one's id. */
  writeWeight: (kg: number, at: Moment, weighInId: string) => Promise<string>;
  /** Deletes the sample written for that weigh-in. Having none is no failure. */
  deleteSample: (weighInId: string) => Promise<void>;
  /** A hint that a read may find something. Only for use after `connect`. */
  onNewSample: (listener: () => void) => Unsubscribe;
  /** Opens the place where the user can mend this access: permissions, or an install page. */
  openSettings: (access: HealthAccess) => void;
};
