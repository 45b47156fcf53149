import {useNotation} from '../../hooks/useNotation';
import {photoWeightText, weightAt} from '../../rules/photos/photos';
import type {Photo} from '../../rules/records/records';
import {useAppSelector} from '../../store/hooks';
import {selectWeighIns} from '../../store/slices/weighIns';

export const usePhotoWeightText = (photo: Photo | undefined): string => {
  const weighIns = useAppSelector(selectWeighIns);
  return photoWeightText(
    photo ? weightAt(photo, weighIns) : null,
    useNotation(),
  );
};
