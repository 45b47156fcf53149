import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import type {Photo} from '../../rules/records/records';
import {fullDate} from '../../rules/time/dateText';
import {dayOf} from '../../rules/time/days';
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
