import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ScrollList from '../../components/layout/ScrollList';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {gridRows} from '../../rules/photos/gridRows';
import {useAppSelector} from '../../store/hooks';
import {selectPhotos} from '../../store/slices/photos';
import {GAP, GUTTER} from '../../theme/sizes';
import PhotoStrip, {type PhotoStripProps} from './PhotoStrip';

type PhotoGridProps = Pick<PhotoStripProps, 'pickedIds' | 'onPress'> & {
  top: ReactElement;
};

const WIDEST_TILE = 190;

const PhotoGrid = ({top, ...picking}: PhotoGridProps) => {
  const photos = useAppSelector(selectPhotos);
  const {width, isCramped} = useBreakpoints();
  const {left, right} = useSafeAreaInsets();
  const columns = isCramped ? 2 : Math.max(3, Math.ceil(width / WIDEST_TILE));
  const rowWidth = width - left - right - 2 * GUTTER;
  const columnWidth = (rowWidth + GAP) / columns - GAP;
  const rows = useMemo(() => gridRows(photos, columns), [photos, columns]);

  return (
    <ScrollList
      data={rows}
      keyExtractor={([strip]) => strip.photos[0].id}
      initialNumToRender={4}
      windowSize={5}
      contentContainerStyle={styles.grid}
      ListHeaderComponent={top}
      ListHeaderComponentStyle={styles.top}
      renderItem={({item: strips}) => (
        <View style={styles.row}>
          {strips.map(strip => (
            <PhotoStrip
              key={strip.photos[0].id}
              columnWidth={columnWidth}
              {...strip}
              {...picking}
            />
          ))}
        </View>
      )}
    />
  );
};

const styles = StyleSheet.create({
  grid: {paddingHorizontal: GUTTER},
  top: {paddingVertical: 4},
  row: {flexDirection: 'row', gap: GAP},
});

export default PhotoGrid;
