import type {Settings} from '../records/records';
import {canRead, canWrite} from './access';
import type {HealthAccess, HealthStatus} from './types';

/** What is wrong and what to do. `link` labels a way to the system's settings. */
export type Advice = {title: string; message: string; link?: string};

const ACCESS_OFF = 'Health access off – enable in system settings';
const OPEN_SETTINGS = 'Open settings';

const FORBIDDEN = {
  denied: 'read or write weights in',
  read: 'write weights to',
  write: 'read weights from',
};

/** Null if all is allowed. */
export const accessAdvice = (
  access: HealthAccess,
  store: string,
): Advice | null => {
  switch (access) {
    case 'read-write':
      return null;
    case 'missing':
      return {
        title: `This device doesn’t have ${store}`,
        message:
          'A system update may add it. You can still log weights by hand.',
        link: OPEN_SETTINGS,
      };
    case 'needs-update':
      return {
        title: `${store} needs installing or updating`,
        message: 'Get the latest version, then come back.',
        link: `Get ${store}`,
      };
    default:
      return {
        title: ACCESS_OFF,
        message: `Weighstone isn’t allowed to ${FORBIDDEN[access]} ${store}. Logging by hand still works.`,
        link: OPEN_SETTINGS,
      };
  }
};

/** For the banner: only what stops a direction that the user has switched on. */
export const syncAdvice = (
  {access, writeFailed}: HealthStatus,
  {healthRead, healthWrite}: Settings,
  store: string,
): Advice | null => {
  if (
    access &&
    ((healthRead && !canRead(access)) || (healthWrite && !canWrite(access)))
  ) {
    return accessAdvice(access, store);
  }
  return healthWrite && writeFailed
    ? {
        title: `Not yet in ${store}`,
        message:
          'Your changes are saved here. Weighstone will try again when it next opens.',
      }
    : null;
};

export const readAdvice = (
  {lastRead}: HealthStatus,
  store: string,
): Advice | null => {
  switch (lastRead) {
    case 'fine':
      return null;
    case 'unanswered':
      return {
        title: `${store} didn’t answer`,
        message: 'Weighstone will try again when you next come back to it.',
      };
    case 'maybe-refused':
      return {
        title: `No weights found in ${store}`,
        message: `If it has some, open ${store}, tap your picture, then Apps and Weighstone, and allow reading Weight, past data included.`,
        link: OPEN_SETTINGS,
      };
  }
};
