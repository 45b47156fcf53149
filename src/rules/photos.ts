import {dayOf} from './days';
import {mapIfChanged} from './lists';
import type {Photo, WeighIn} from './records';
import {latestOn} from './weighIns';

/** Links each photo to its day's latest weigh-in, or to none. */
export const linkPhotos = (photos: Photo[], weighIns: WeighIn[]): Photo[] =>
  mapIfChanged(photos, photo => {
    const weighInId = latestOn(weighIns, dayOf(photo))?.id ?? null;
    return weighInId === photo.weighInId ? photo : {...photo, weighInId};
  });
