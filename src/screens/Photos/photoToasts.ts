import type {Toast} from '../../contexts/ToastContext';
import {hasDate} from '../../rules/photos/photoDates';
import type {Photo} from '../../rules/records/records';
import {dateRange, shortDate} from '../../rules/time/dateText';
import {dayOf, type Day} from '../../rules/time/days';
import {counted} from '../../rules/words';
import type {PhotosAdded, PhotoSource} from '../../tasks/photos';

export const NO_CAMERA_TOAST: Toast = {
  title: 'No camera was found',
  lines: ['You can import a photo instead.'],
  isProblem: true,
};

export const notSavedToast = (count: number, reason: string): Toast => ({
  title: `Could not save the ${count === 1 ? 'photo' : 'photos'}`,
  lines: [reason],
  isProblem: true,
});

const RETRY_ADVICE: Record<PhotoSource, string> = {
  camera: 'Please take it again.',
  library: 'Try another.',
};

export const unreadableToast = (count: number, source: PhotoSource): Toast => ({
  title: `${count === 1 ? 'That image' : `Those ${count} images`} could not be read`,
  lines: [`Nothing was added. ${RETRY_ADVICE[source]}`],
  isProblem: true,
});

/** "today", "15 Mar" or "22 to 28 Feb", which tells where in the grid to look. */
const datesText = (photos: Photo[], today: Day): string => {
  const days = photos.map(dayOf);
  const [first, last] = [Math.min(...days), Math.max(...days)];
  if (first < last) {
    return dateRange(first, last, today);
  }
  return first === today ? 'today' : shortDate(first, today);
};

export const addedToast = (
  {photos, unreadableCount}: PhotosAdded,
  source: PhotoSource,
  today: Day,
): Toast => {
  if (photos.length === 0) {
    return unreadableToast(unreadableCount, source);
  }
  const added = `Added ${counted(photos.length, 'photo')}`;
  const originals = photos.length === 1 ? 'original is' : 'originals are';
  return {
    title: photos.every(hasDate)
      ? `${added}, dated ${datesText(photos, today)}`
      : added,
    lines: [
      unreadableCount > 0 &&
        `Left out ${counted(unreadableCount, 'image')} that could not be read.`,
      source === 'library' && `The ${originals} still in your library.`,
    ].filter(line => line !== false),
    isProblem: unreadableCount > 0,
  };
};
