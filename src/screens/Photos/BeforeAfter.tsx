import {StyleSheet, View} from 'react-native';
import Columns from '../../components/layout/Columns';
import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import SheetHeader from '../../components/layout/SheetHeader';
import Tile from '../../components/Tile';
import type {ScreenProps} from '../../routes';
import {oldestFirst} from '../../rules/photos/photos';
import {dayOf} from '../../rules/time/days';
import {counted} from '../../rules/words';
import {useAppSelector} from '../../store/hooks';
import {selectPhotos} from '../../store/slices/photos';
import {CORNER, GUTTER} from '../../theme/sizes';
import PhotoCaption from './PhotoCaption';
import VaultImage from './VaultImage';
import WeightChangeTile from './WeightChangeTile';

const BeforeAfter = ({navigation, route}: ScreenProps<'BeforeAfter'>) => {
  const photos = useAppSelector(selectPhotos);
  const pair = oldestFirst(
    photos.filter(({id}) => route.params.photoIds.includes(id)),
  );
  const [before, after] = pair;

  return (
    <Page
      header={
        <SheetHeader title="Before and after" onClose={navigation.goBack} />
      }>
      <ScrollBody>
        <View style={styles.pair}>
          {pair.map(photo => (
            <View key={photo.id} accessible style={styles.side}>
              <View style={styles.picture}>
                <VaultImage
                  photo={photo}
                  fit={photo.width > photo.height ? 'contain' : 'cover'}
                />
              </View>
              <PhotoCaption photo={photo} />
            </View>
          ))}
        </View>
        <Columns>
          <WeightChangeTile before={before} after={after} />
          <Tile
            icon="calendar"
            value={counted(Math.abs(dayOf(after) - dayOf(before)), 'day')}
            caption="apart"
          />
        </Columns>
      </ScrollBody>
    </Page>
  );
};

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', gap: 6, marginHorizontal: -GUTTER / 2},
  side: {flex: 1},
  picture: {aspectRatio: 9 / 16, borderRadius: CORNER, overflow: 'hidden'},
});

export default BeforeAfter;
