import {mapIfChanged} from '../lists';
import type {Photo, WeighIn} from '../records/records';
import {dayOf} from '../time/days';
import {latestOn, nearestTo} from '../weighIns/weighIns';
import {NO_FIGURE, weightText, type Notation} from '../weights/weightText';

export type PhotoWeight = {kg: number; isApproximate: boolean};

const NEAR_ENOUGH_DAYS = 3;

export const photoFileName = (uuid: string): string => `${uuid}.jpg`;

/** Whether a file's base64 starts with JPEG's three bytes. */
export const isJpeg = (base64: string): boolean => base64.startsWith('/9j/');

/** Links each photo to its day's latest weigh-in, or to none. */
export const linkPhotos = (photos: Photo[], weighIns: WeighIn[]): Photo[] =>
  mapIfChanged(photos, photo => {
    const weighInId = latestOn(weighIns, dayOf(photo))?.id ?? null;
    return weighInId === photo.weighInId ? photo : {...photo, weighInId};
  });

export const oldestFirst = (photos: Photo[]): Photo[] =>
  [...photos].sort((a, b) => a.takenAt - b.takenAt);

export const weightAt = (
  photo: Photo,
  weighIns: WeighIn[],
): PhotoWeight | null => {
  const nearest = nearestTo(weighIns, dayOf(photo));
  if (!nearest) {
    return null;
  }
  const days = Math.abs(dayOf(nearest) - dayOf(photo));
  return days <= NEAR_ENOUGH_DAYS
    ? {kg: nearest.weightKg, isApproximate: days > 0}
    : null;
};

export const approximately = (text: string, isApproximate: boolean): string =>
  isApproximate ? `≈ ${text}` : text;

export const photoWeightText = (
  weight: PhotoWeight | null,
  notation: Notation,
): string =>
  weight
    ? approximately(weightText(weight.kg, notation), weight.isApproximate)
    : NO_FIGURE;
