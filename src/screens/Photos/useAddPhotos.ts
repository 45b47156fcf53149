import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDevice} from '../../contexts/DeviceContext';
import {useAsk} from '../../contexts/DialogContext';
import {useShowToast, type Toast} from '../../contexts/ToastContext';
import type {Navigation} from '../../routes';
import {counted} from '../../rules/words';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {locksChanged} from '../../store/slices/locks';
import {
  addPhotos,
  type PhotosAdded,
  type PhotoSource,
} from '../../tasks/photos';

const problem = (title: string, advice: string): Toast => ({
  title,
  lines: [advice],
  isProblem: true,
});

const toastFor = (
  {count, outcome}: PhotosAdded,
  source: PhotoSource,
): Toast | null => {
  const originals = count === 1 ? 'The original is' : 'The originals are';
  switch (outcome) {
    case 'picked':
      return {
        title: `Added ${counted(count, 'photo')}, dated today`,
        lines:
          source === 'library' ? [`${originals} still in your library.`] : [],
      };
    case 'not-saved':
      return problem(
        count === 0
          ? 'Could not save the photo'
          : `Saved only ${counted(count, 'photo')}`,
        'Free up some storage and try again.',
      );
    case 'unreadable':
      return problem(
        'That image could not be read',
        'Nothing was added. Try another, or free up some storage.',
      );
    case 'no-camera':
      return problem('No camera was found', 'You can import a photo instead.');
    default:
      return null;
  }
};

export type PhotoAdder = {
  add: (source: PhotoSource) => Promise<void>;
  isBusy: boolean;
};

/** Opens the camera or the library, and says how it went. */
export const useAddPhotos = (): PhotoAdder => {
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const ask = useAsk();
  const {openSettings} = useDevice();
  const [isBusy, setIsBusy] = useState(false);
  const offersLock = useAppSelector(
    ({photos, settings}) => photos.length === 0 && !settings.photoLock,
  );

  const explainRefusal = (thing: string): void =>
    ask({
      title: `No access to your ${thing}`,
      message: `To add a photo this way, allow Weighstone to use your ${thing} in system settings.`,
      choices: [{label: 'Open settings', onPress: openSettings}],
    });

  const turnLockOn = (): void => {
    // This visit began before the lock, and carries on after it.
    dispatch(locksChanged({isVaultOpen: true}));
    navigation.navigate('ChangeLock', {changes: {photoLock: true}});
  };

  const offerLock = (): void =>
    ask({
      title: 'Lock your photos?',
      message:
        'Weighstone can ask for a PIN or password each time they are opened.',
      choices: [{label: 'Turn on photo lock', onPress: turnLockOn}],
      cancelLabel: 'Not now',
    });

  const add = async (source: PhotoSource): Promise<void> => {
    setIsBusy(true);
    const added = await dispatch(addPhotos(source));
    setIsBusy(false);
    showToast(toastFor(added, source));
    if (added.outcome === 'denied') {
      explainRefusal(source === 'camera' ? 'camera' : 'photo library');
    } else if (added.count > 0 && offersLock) {
      offerLock();
    }
  };

  return {add, isBusy};
};
