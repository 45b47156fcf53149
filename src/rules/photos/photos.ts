import {mapIfChanged} from '../lists';
import type {Photo, WeighIn} from '../records/records';
import {dayOf, wallTimeOf} from '../time/days';
import {latestOn} from '../weighIns/weighIns';

export const photoFileName = (uuid: string): string => `${uuid}.jpg`;

/** Whether a file's base64 starts with JPEG's three bytes. */
export const isJpeg = (base64: string): boolean => base64.startsWith('/9j/');

/** Links each photo to its day's latest weigh-in, or to none. */
export const linkPhotos = (photos: Photo[], weighIns: WeighIn[]): Photo[] =>
  mapIfChanged(photos, photo => {
    const weighInId = latestOn(weighIns, dayOf(photo))?.id ?? null;
    return weighInId === photo.weighInId ? photo : {...photo, weighInId};
  });

/** By local time, so that a flight can't split a day in two. Those with no date lead. */
export const oldestFirst = (photos: Photo[]): Photo[] =>
  [...photos].sort(
    (a, b) => wallTimeOf(a) - wallTimeOf(b) || a.enteredAt - b.enteredAt,
  );
