import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import {useNotation} from '../../hooks/useNotation';
import type {GridStrip} from '../../rules/photos/gridRows';
import {hasDate, photoDateText} from '../../rules/photos/photoDates';
import {photoWeightText} from '../../rules/photos/photoFigures';
import {spoken} from '../../rules/words';
import {CORNER, GAP} from '../../theme/sizes';
import PhotoTile from './PhotoTile';
import UndatedHeading from './UndatedHeading';
import {usePhotoWeight} from './usePhotoWeight';

export type PhotoStripProps = GridStrip & {
  columnWidth: number;
  /** Null unless the user is picking photos to compare. */
  pickedIds: string[] | null;
  onPress: (photoId: string) => void;
};

/** Photos of one day, joined in one frame. A day's first strip has its date and weight above it. */
const PhotoStrip = ({
  group,
  photos,
  columnWidth,
  pickedIds,
  onPress,
}: PhotoStripProps) => {
  const [first] = group;
  const weight = usePhotoWeight(first);
  const weightText = photoWeightText(weight, useNotation());
  const dateText = photoDateText(first);
  const label = ['Progress photo', dateText, weight && spoken(weightText)]
    .filter(Boolean)
    .join(', ');
  const width = photos.length * (columnWidth + GAP) - GAP;

  const heading = hasDate(first) ? (
    <View accessible style={styles.heading}>
      <AppText type="caption" color="muted">
        {dateText}
      </AppText>
      <AppText type="figure" color={weight ? 'text' : 'muted'}>
        {weightText}
      </AppText>
    </View>
  ) : (
    <UndatedHeading photos={group} />
  );

  return (
    <View style={hasDate(first) ? {width} : styles.wholeRow}>
      {photos[0] === first && heading}
      <View style={[styles.frame, {width, height: (columnWidth * 4) / 3}]}>
        {photos.map(photo => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            label={label}
            isPicked={pickedIds?.includes(photo.id)}
            onPress={() => onPress(photo.id)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  wholeRow: {flex: 1},
  heading: {flexGrow: 1, paddingTop: GAP, paddingBottom: 6},
  frame: {
    flexDirection: 'row',
    gap: 2,
    marginBottom: 4,
    borderRadius: CORNER,
    overflow: 'hidden',
  },
});

export default PhotoStrip;
