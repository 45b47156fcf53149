import Button from '../../components/forms/Button';
import DateField from '../../components/forms/DateField';
import Backdrop from '../../components/layout/Backdrop';
import Page from '../../components/layout/Page';
import SheetHeader from '../../components/layout/SheetHeader';
import {useAsk} from '../../contexts/DialogContext';
import {useNotation} from '../../hooks/useNotation';
import type {ScreenProps} from '../../routes';
import {hasDate} from '../../rules/photos/photoDates';
import {photoWeightText} from '../../rules/photos/photoFigures';
import {dayOf} from '../../rules/time/days';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {deletePhoto, redatePhotos} from '../../tasks/photos';
import {usePhotoQuestions} from './usePhotoQuestions';
import {usePhotoWeight} from './usePhotoWeight';
import ZoomablePhoto from './ZoomablePhoto';

const PhotoView = ({navigation, route}: ScreenProps<'PhotoView'>) => {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const {askForDate} = usePhotoQuestions();
  const notation = useNotation();
  const today = useAppSelector(selectToday);
  const photo = useAppSelector(state =>
    state.photos.find(({id}) => id === route.params.photoId),
  );
  const weight = usePhotoWeight(photo);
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
          title={weight ? photoWeightText(weight, notation) : 'Photo'}
          onClose={navigation.goBack}
        />
      }
      footer={
        <>
          {hasDate(photo) ? (
            <DateField
              label="Date"
              day={dayOf(photo)}
              latest={today}
              onChange={day => dispatch(redatePhotos([photo], day))}
            />
          ) : (
            <Button
              look="secondary"
              icon="calendar-outline"
              label="Set date"
              onPress={() => askForDate([photo])}
            />
          )}
          <Button
            look="destructive"
            icon="trash-outline"
            label="Delete"
            onPress={confirmDelete}
          />
        </>
      }>
      <ZoomablePhoto photo={photo} />
    </Page>
  );
};

export default PhotoView;
