import {waistAt, type PhotoWaist} from '../../../rules/photos/photoFigures';
import type {Photo} from '../../../rules/records/records';
import {useAppSelector} from '../../../store/hooks';
import {selectWaists} from '../../../store/slices/photos';
import {selectToday} from '../../../store/slices/session';

export const usePhotoWaist = (photo: Photo): PhotoWaist | null =>
  waistAt(photo, useAppSelector(selectWaists), useAppSelector(selectToday));
