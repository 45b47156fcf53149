import {useNotation} from '../../contexts/useNotation';
import {photoWeightText, weightAt} from '../../rules/photos';
import type {Photo} from '../../rules/records';
import {useAppSelector} from '../../store/hooks';
import {selectWeighIns} from '../../store/selectors';

export const usePhotoWeightText = (photo: Photo | undefined): string => {
  const weighIns = useAppSelector(selectWeighIns);
  return photoWeightText(
    photo ? weightAt(photo, weighIns) : null,
    useNotation(),
  );
};
