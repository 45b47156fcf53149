import type {HealthDirection} from '../records/records';
import type {HealthAccess} from './types';

export const accessOf = (reads: boolean, writes: boolean): HealthAccess => {
  if (reads) {
    return writes ? 'read-write' : 'read';
  }
  return writes ? 'write' : 'denied';
};

export const allows = (
  access: HealthAccess,
  direction: HealthDirection,
): boolean => access === 'read-write' || access === direction;

export const canRead = (access: HealthAccess): boolean =>
  allows(access, 'read');

export const canWrite = (access: HealthAccess): boolean =>
  allows(access, 'write');
