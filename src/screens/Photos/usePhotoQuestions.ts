import {useNavigation} from '@react-navigation/native';
import {useDevice} from '../../contexts/DeviceContext';
import {useAsk} from '../../contexts/DialogContext';
import type {Navigation} from '../../routes';
import {idsOf} from '../../rules/lists';
import type {Photo} from '../../rules/records/records';
import {useAppDispatch} from '../../store/hooks';
import {locksChanged} from '../../store/slices/locks';
import type {PhotoSource} from '../../tasks/photos';

type PhotoQuestions = {
  /** Resolves once the user is back, whether or not they answered. */
  askForDate: (photos: Photo[]) => Promise<void>;
  askForAccess: (source: PhotoSource) => void;
  offerLock: () => void;
};

export const usePhotoQuestions = (): PhotoQuestions => {
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const {openSettings} = useDevice();

  const askForDate = (photos: Photo[]): Promise<void> =>
    new Promise(resolve => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
      navigation.navigate('PhotoDate', {photoIds: idsOf(photos)});
    });

  const askForAccess = (source: PhotoSource): void => {
    const thing = source === 'camera' ? 'camera' : 'photo library';
    ask({
      title: `No access to your ${thing}`,
      message: `To add a photo this way, allow Weighstone to use your ${thing} in system settings.`,
      choices: [{label: 'Open settings', onPress: openSettings}],
    });
  };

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

  return {askForDate, askForAccess, offerLock};
};
