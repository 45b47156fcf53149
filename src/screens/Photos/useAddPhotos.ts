import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useShowToast} from '../../contexts/ToastContext';
import {useUntilInFront} from '../../hooks/useUntilInFront';
import {hasDate} from '../../rules/photos/photoDates';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {
  addPhotos,
  type PhotosAdded,
  type PhotoSource,
} from '../../tasks/photos';
import {
  addedToast,
  NO_CAMERA_TOAST,
  notSavedToast,
  unreadableToast,
} from './photoToasts';
import {usePhotoQuestions} from './usePhotoQuestions';

export type PhotoAdder = {
  add: (source: PhotoSource) => Promise<void>;
  isBusy: boolean;
};

/** Opens the camera or the library, and says how it went. */
export const useAddPhotos = (): PhotoAdder => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const untilInFront = useUntilInFront();
  const {askForDate, askForAccess, offerLock} = usePhotoQuestions();
  const [isBusy, setIsBusy] = useState(false);
  const today = useAppSelector(selectToday);
  const offersLock = useAppSelector(
    ({photos, settings}) => photos.length === 0 && !settings.photoLock,
  );

  const followUp = async (
    added: PhotosAdded,
    source: PhotoSource,
  ): Promise<void> => {
    const undated = added.photos.filter(photo => !hasDate(photo));
    // Someone who left during a slow import finds the question in the grid.
    if (undated.length > 0 && navigation.isFocused()) {
      await askForDate(undated);
    }
    showToast(addedToast(added, source, today));
    if (added.photos.length > 0 && offersLock) {
      offerLock();
    }
  };

  const add = async (source: PhotoSource): Promise<void> => {
    setIsBusy(true);
    const result = await dispatch(addPhotos(source));
    setIsBusy(false);
    // A long look through the library ends at the lock, which would hide a toast.
    await untilInFront();
    switch (result.outcome) {
      case 'added':
        return followUp(result, source);
      case 'not-saved':
        return showToast(notSavedToast(result.count, result.reason));
      case 'denied':
        return askForAccess(source);
      case 'no-camera':
        return showToast(NO_CAMERA_TOAST);
      case 'unreadable':
        return showToast(unreadableToast(1, source));
    }
  };

  return {add, isBusy};
};
