import type {HealthAccess} from '../rules/health/types';

export const accessOf = (reads: boolean, writes: boolean): HealthAccess => {
  if (reads) {
    return writes ? 'read-write' : 'read';
  }
  return writes ? 'write' : 'denied';
};
