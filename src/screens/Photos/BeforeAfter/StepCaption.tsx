import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/forms/IconButton';
import Row from '../../../components/layout/Row';
import {useNotation} from '../../../hooks/useNotation';
import {photoDateText} from '../../../rules/photos/photoDates';
import {
  photoWaistText,
  photoWeightText,
} from '../../../rules/photos/photoFigures';
import type {Photo} from '../../../rules/records/records';
import {useAppSelector} from '../../../store/hooks';
import {selectHasWaists} from '../../../store/slices/photos';
import {PINNED_GROWTH} from '../../../theme/typography';
import {usePhotoWeight} from '../usePhotoWeight';
import {usePhotoWaist} from './usePhotoWaist';

export type StepCaptionProps = {
  side: 'Before' | 'After';
  photo: Photo;
  /** Otherwise it lies under the photo. */
  isBesidePhoto: boolean;
  hasEarlier: boolean;
  hasLater: boolean;
  onStep: (step: -1 | 1) => void;
};

/** A line that wrapped would push one picture out of line with the other. */
const ONE_LINE = {
  centered: true,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: PINNED_GROWTH,
};

/** A photo's date and figures, and the arrows that step to another. */
const StepCaption = ({
  side,
  photo,
  isBesidePhoto,
  hasEarlier,
  hasLater,
  onStep,
}: StepCaptionProps) => {
  const notation = useNotation();
  const hasWaists = useAppSelector(selectHasWaists);
  const date = photoDateText(photo);
  const weight = photoWeightText(usePhotoWeight(photo), notation);
  const waist = photoWaistText(usePhotoWaist(photo), notation);

  return (
    <View style={isBesidePhoto ? styles.beside : styles.under}>
      {isBesidePhoto && (
        <AppText type="tag" {...ONE_LINE}>
          {date}
        </AppText>
      )}
      <Row style={styles.stepper}>
        <IconButton
          icon="chevron-back"
          label={`${side}: earlier photo`}
          disabled={!hasEarlier}
          onPress={() => onStep(-1)}
        />
        {!isBesidePhoto && (
          <AppText type="tag" style={styles.betweenArrows} {...ONE_LINE}>
            {date}
          </AppText>
        )}
        <IconButton
          icon="chevron-forward"
          label={`${side}: later photo`}
          disabled={!hasLater}
          onPress={() => onStep(1)}
        />
      </Row>
      <AppText type="figure" {...ONE_LINE}>
        {weight}
      </AppText>
      {hasWaists && (
        <AppText type="caption" color="muted" {...ONE_LINE}>
          {`Waist ${waist}`}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  beside: {width: 128, justifyContent: 'center', paddingHorizontal: 4},
  under: {paddingBottom: 10},
  stepper: {columnGap: 0, justifyContent: 'center'},
  // On a small phone the date needs the arrows' blank edges, and lies under them so that they keep their taps.
  betweenArrows: {flex: 1, marginHorizontal: -14, zIndex: -1},
});

export default StepCaption;
