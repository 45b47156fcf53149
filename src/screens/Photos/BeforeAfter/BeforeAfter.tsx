import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import AppText from '../../../components/AppText';
import Page from '../../../components/layout/Page';
import SheetHeader from '../../../components/layout/SheetHeader';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import type {ScreenProps} from '../../../routes';
import {shouldStack} from '../../../rules/photos/fitting';
import {photoDateText} from '../../../rules/photos/photoDates';
import {useAppSelector} from '../../../store/hooks';
import {selectPhotos} from '../../../store/slices/photos';
import {PINNED_GROWTH} from '../../../theme/typography';
import {useMeasuredSize} from '../useMeasuredSize';
import ChangeTiles from './ChangeTiles';
import ComparedPhoto from './ComparedPhoto';
import LayoutButton from './LayoutButton';

/** Tighter than elsewhere, to leave the room to the pictures. */
const SPACING = 6;
const ROUGH_CAPTION_HEIGHT = 80;

const BeforeAfter = ({navigation, route}: ScreenProps<'BeforeAfter'>) => {
  const photos = useAppSelector(selectPhotos);
  const picked = photos.filter(({id}) => route.params.photoIds.includes(id));
  const [beforeIndex, setBeforeIndex] = useState(photos.indexOf(picked[0]));
  const [afterIndex, setAfterIndex] = useState(photos.indexOf(picked[1]));
  const [before, after] = [photos[beforeIndex], photos[afterIndex]];
  useAnnouncement(`${photoDateText(before)} and ${photoDateText(after)}`);

  const window = useSafeAreaFrame();
  const isWide = window.width > window.height;
  const [room, onRoomLayout] = useMeasuredSize();
  const [stackingChoice, setStackingChoice] = useState<boolean | null>(null);
  // The picked pair decides, so that no arrow moves from under a stepping thumb.
  const isStacked =
    stackingChoice ?? shouldStack(picked, room, ROUGH_CAPTION_HEIGHT);
  const areUpright = picked.every(({width, height}) => width < height);

  const header = (
    <View>
      <SheetHeader title="Before and after" onClose={navigation.goBack} />
      <LayoutButton
        isStacked={isStacked}
        onPress={() => setStackingChoice(!isStacked)}
      />
      <AppText
        type="caption"
        color="muted"
        centered
        maxFontSizeMultiplier={PINNED_GROWTH}
        style={styles.hint}>
        Pinch and drag to line them up
      </AppText>
    </View>
  );

  return (
    <Page maxWidth="100%" header={header}>
      <View style={[styles.body, isWide && styles.row]}>
        <View
          onLayout={onRoomLayout}
          style={[styles.pair, !isStacked && styles.row]}>
          <ComparedPhoto
            side="Before"
            photo={before}
            isBesidePhoto={isStacked && areUpright}
            hasEarlier={beforeIndex > 0}
            hasLater={beforeIndex + 1 < afterIndex}
            onStep={step => setBeforeIndex(beforeIndex + step)}
          />
          <ComparedPhoto
            side="After"
            photo={after}
            isBesidePhoto={isStacked && areUpright}
            hasEarlier={afterIndex - 1 > beforeIndex}
            hasLater={afterIndex + 1 < photos.length}
            onStep={step => setAfterIndex(afterIndex + step)}
          />
        </View>
        <View style={[styles.tiles, isWide ? styles.sidebar : styles.row]}>
          <ChangeTiles before={before} after={after} />
        </View>
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  hint: {marginTop: -14, marginBottom: 8, zIndex: -1},
  body: {flex: 1, gap: SPACING, paddingHorizontal: SPACING},
  pair: {flex: 1, gap: SPACING},
  tiles: {gap: SPACING},
  row: {flexDirection: 'row'},
  sidebar: {width: 132},
});

export default BeforeAfter;
