import {useState} from 'react';
import EmptyState from '../../components/feedback/EmptyState';
import Button from '../../components/forms/Button';
import Icon from '../../components/Icon';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import ScrollBody from '../../components/layout/ScrollBody';
import TabHeader from '../../components/layout/TabHeader';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {ScreenProps} from '../../routes';
import {useAppSelector} from '../../store/hooks';
import {useVaultVisit} from '../Lock/useVaultVisit';
import AddPhotoButtons from './AddPhotoButtons';
import PhotoGrid from './PhotoGrid';
import {useAddPhotos} from './useAddPhotos';

const PICKING_PROMPTS = ['Pick two photos', 'Pick one more'];

const Photos = ({navigation, route}: ScreenProps<'Photos'>) => {
  useVaultVisit();
  const count = useAppSelector(state => state.photos.length);
  const hasLock = useAppSelector(state => state.settings.photoLock);
  const adder = useAddPhotos();
  /** Null unless the user is picking photos to compare. */
  const [pickedIds, setPickedIds] = useState<string[] | null>(null);
  const pickingPrompt = pickedIds && PICKING_PROMPTS[pickedIds.length];
  useAnnouncement(pickingPrompt);

  const press = (photoId: string): void => {
    if (!pickedIds) {
      navigation.navigate('PhotoView', {photoId});
    } else if (pickedIds.length === 0) {
      setPickedIds([photoId]);
    } else if (pickedIds.includes(photoId)) {
      setPickedIds([]);
    } else {
      setPickedIds(null);
      navigation.navigate('BeforeAfter', {photoIds: [...pickedIds, photoId]});
    }
  };

  const compareButton = pickingPrompt ? (
    <Button
      look="secondary"
      label="Cancel"
      onPress={() => setPickedIds(null)}
    />
  ) : (
    <Button label="Compare" onPress={() => setPickedIds([])} />
  );

  const title = pickingPrompt ?? 'Photos';
  const header = route.params?.isFromGoal ? (
    <PageHeader title={title} onBack={navigation.goBack} />
  ) : (
    <TabHeader title={title} overline="Never added to your camera roll">
      {hasLock && <Icon name="lock-closed" />}
    </TabHeader>
  );

  const top = <AddPhotoButtons adder={adder} />;

  return (
    <Page
      tab="Photos"
      maxWidth="100%"
      header={header}
      footer={count > 1 && compareButton}>
      {count > 0 ? (
        <PhotoGrid top={top} pickedIds={pickedIds} onPress={press} />
      ) : (
        <ScrollBody>
          {top}
          <EmptyState
            icon="images-outline"
            title="No photos yet"
            message="A photo every few weeks shows what the scale can’t."
          />
        </ScrollBody>
      )}
    </Page>
  );
};

export default Photos;
