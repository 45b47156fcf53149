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

/** Only what stops a direction that the user has switched on. */
export const syncProblem = (
  {access, writeFailed}: HealthStatus,
  {healthRead, healthWrite}: Settings,
): HealthAccess | 'write-failed' | null => {
  if (
    access &&
    ((healthRead && !canRead(access)) || (healthWrite && !canWrite(access)))
  ) {
    return access;
  }
  return healthWrite && writeFailed ? 'write-failed' : null;
};

/** For the banner. */
export const syncAdvice = (
  status: HealthStatus,
  settings: Settings,
  store: string,
): Advice | null => {
  const problem = syncProblem(status, settings);
  return problem === 'write-failed'
    ? {
        title: `Not yet in ${store}`,
        message:
          'Your changes are saved here. Weighstone will try again when it next opens.',
      }
    : problem && accessAdvice(problem, store);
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

/** Why "Use health history" has found no weight at all. */
export const historyAdvice = (
  status: HealthStatus,
  store: string,
): Advice | null => {
  if (status.access && !canRead(status.access)) {
    return accessAdvice(status.access, store);
  }
  return (
    readAdvice(status, store) ?? {
      title: `No weights in ${store}`,
      message: `If it has older ones, allow Weighstone to read past data in ${store}, then tap Sync now in Settings. Or type your start weight.`,
    }
  );
};
