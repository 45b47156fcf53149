import type {WeighIn} from '../records/records';
import {wallTimeOf, type Moment} from '../time/days';

/** When something happened. A weigh-in also says where it came from. */
export type SourcedMoment = Moment & Partial<Pick<WeighIn, 'source'>>;

/** A file's row that gave only a date is stored at exactly local midnight. */
export const hasTime = (weighIn: SourcedMoment): boolean =>
  weighIn.source !== 'import' || !Number.isInteger(wallTimeOf(weighIn));
