import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import {fullDate} from '../../rules/dateText';
import {dayOf} from '../../rules/days';
import type {Photo} from '../../rules/records';
import {usePhotoWeightText} from './usePhotoWeightText';

type PhotoCaptionProps = {photo: Photo};

const PhotoCaption = ({photo}: PhotoCaptionProps) => (
  <>
    <AppText type="figure" centered style={styles.weight}>
      {usePhotoWeightText(photo)}
    </AppText>
    <AppText type="caption" color="muted" centered>
      {fullDate(dayOf(photo))}
    </AppText>
  </>
);

const styles = StyleSheet.create({
  weight: {marginTop: 6},
});

export default PhotoCaption;
