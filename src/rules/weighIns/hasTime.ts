import type {WeighIn} from '../records/records';
import {wallTimeOf, type Moment} from '../time/days';

/** A file's row that gave only a date is stored at exactly local midnight. */
export const hasTime = (weighIn: Moment & Pick<WeighIn, 'source'>): boolean =>
  weighIn.source !== 'import' || !Number.isInteger(wallTimeOf(weighIn));
