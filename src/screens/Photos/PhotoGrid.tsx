import {useMemo, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import Tappable from '../../components/forms/Tappable';
import Icon from '../../components/Icon';
import {usePalette} from '../../contexts/ThemeContext';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {oldestFirst} from '../../rules/photos/photos';
import {useAppSelector} from '../../store/hooks';
import {selectPhotos} from '../../store/slices/photos';
import {CORNER, GAP, GUTTER} from '../../theme/sizes';
import PhotoCaption from './PhotoCaption';
import VaultImage from './VaultImage';

type PhotoGridProps = {
  top: ReactElement;
  pickedIds: string[] | null;
  onPress: (photoId: string) => void;
};

const TILE_GAP = 10;
const WIDEST_TILE = 190;

const PhotoGrid = ({top, pickedIds, onPress}: PhotoGridProps) => {
  const palette = usePalette();
  const photos = useAppSelector(selectPhotos);
  const newestFirst = useMemo(() => oldestFirst(photos).reverse(), [photos]);
  const {width, isCramped} = useBreakpoints();
  const columns = Math.max(isCramped ? 2 : 3, Math.ceil(width / WIDEST_TILE));

  return (
    <FlatList
      // A list can't change its number of columns.
      key={columns}
      numColumns={columns}
      data={newestFirst}
      extraData={pickedIds}
      initialNumToRender={4}
      windowSize={5}
      contentContainerStyle={styles.grid}
      ListHeaderComponent={top}
      ListHeaderComponentStyle={styles.top}
      renderItem={({item}) => (
        <Tappable
          role={pickedIds ? 'checkbox' : 'button'}
          aria-checked={pickedIds?.includes(item.id)}
          onPress={() => onPress(item.id)}
          style={[styles.tile, {width: `${100 / columns}%`}]}>
          <View style={styles.picture}>
            <VaultImage photo={item} fit="cover" />
            {pickedIds?.includes(item.id) && (
              <View
                style={[
                  StyleSheet.absoluteFill,
                  styles.picked,
                  {borderColor: palette.primary},
                ]}>
                <View style={{backgroundColor: palette.primary}}>
                  <Icon name="checkmark" color="onPrimary" />
                </View>
              </View>
            )}
          </View>
          <PhotoCaption photo={item} />
        </Tappable>
      )}
    />
  );
};

const styles = StyleSheet.create({
  grid: {paddingHorizontal: GUTTER - TILE_GAP / 2},
  top: {paddingHorizontal: TILE_GAP / 2, paddingTop: 4, paddingBottom: GUTTER},
  tile: {paddingHorizontal: TILE_GAP / 2, paddingBottom: GAP},
  picture: {aspectRatio: 3 / 4, borderRadius: CORNER, overflow: 'hidden'},
  picked: {alignItems: 'flex-end', borderWidth: 4, borderRadius: CORNER},
});

export default PhotoGrid;
