import type {HealthAccess} from './types';

export const accessOf = (reads: boolean, writes: boolean): HealthAccess => {
  if (reads) {
    return writes ? 'read-write' : 'read';
  }
  return writes ? 'write' : 'denied';
};

export const canRead = (access: HealthAccess): boolean =>
  access === 'read-write' || access === 'read';

export const canWrite = (access: HealthAccess): boolean =>
  access === 'read-write' || access === 'write';
