import {weightAt, type PhotoWeight} from '../../rules/photos/photoFigures';
import type {Photo} from '../../rules/records/records';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {selectWeighIns} from '../../store/slices/weighIns';

export const usePhotoWeight = (
  photo: Photo | undefined,
): PhotoWeight | null => {
  const weighIns = useAppSelector(selectWeighIns);
  const today = useAppSelector(selectToday);
  return photo ? weightAt(photo, weighIns, today) : null;
};
