import Button from '../../components/forms/Button';
import DateField from '../../components/forms/DateField';
import Backdrop from '../../components/layout/Backdrop';
import Page from '../../components/layout/Page';
import SheetHeader from '../../components/layout/SheetHeader';
import {useAsk} from '../../contexts/DialogContext';
import type {ScreenProps} from '../../routes';
import {dayOf} from '../../rules/time/days';
import {NO_FIGURE} from '../../rules/weights/weightText';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {deletePhoto, redatePhoto} from '../../tasks/photos';
import {usePhotoWeightText} from './usePhotoWeightText';
import VaultImage from './VaultImage';
import Zoomable from './Zoomable';

const PhotoView = ({navigation, route}: ScreenProps<'PhotoView'>) => {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const today = useAppSelector(selectToday);
  const photo = useAppSelector(state =>
    state.photos.find(({id}) => id === route.params.photoId),
  );
  const weight = usePhotoWeightText(photo);
  // A deleted photo's screen is still drawn while it slides away.
  if (!photo) {
    return <Backdrop />;
  }

  const remove = (): void => {
    if (dispatch(deletePhoto(photo))) {
      navigation.goBack();
    }
  };

  const confirmDelete = (): void =>
    ask({
      title: 'Delete this photo?',
      message: 'This can’t be undone.',
      choices: [{label: 'Delete photo', isDestructive: true, onPress: remove}],
    });

  return (
    <Page
      maxWidth="100%"
      header={
        <SheetHeader
          title={weight === NO_FIGURE ? 'Photo' : weight}
          onClose={navigation.goBack}
        />
      }
      footer={
        <>
          <DateField
            label="Date"
            day={dayOf(photo)}
            latest={today}
            onChange={day => dispatch(redatePhoto(photo, day))}
          />
          <Button
            look="destructive"
            icon="trash-outline"
            label="Delete"
            onPress={confirmDelete}
          />
        </>
      }>
      <Zoomable>
        <VaultImage photo={photo} fit="contain" />
      </Zoomable>
    </Page>
  );
};

export default PhotoView;
