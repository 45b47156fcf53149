import {StyleSheet, View} from 'react-native';
import Chip from '../../../components/feedback/Chip';
import Card from '../../../components/layout/Card';
import {usePalette} from '../../../contexts/ThemeContext';
import {useBreakpoints} from '../../../hooks/useBreakpoints';
import ZoomablePhoto from '../ZoomablePhoto';
import StepCaption, {type StepCaptionProps} from './StepCaption';

const ComparedPhoto = (props: StepCaptionProps) => {
  const {side, photo, isBesidePhoto} = props;
  const palette = usePalette();
  // A large label would cover the face, and the dates tell the order too.
  const showsLabel = !useBreakpoints().hasLargeText;
  return (
    <Card
      role="group"
      aria-label={side}
      style={[styles.card, isBesidePhoto && styles.row]}>
      <View style={[styles.pane, {backgroundColor: palette.tintedCard}]}>
        <ZoomablePhoto key={photo.id} photo={photo} movesFreely />
        {showsLabel && (
          <View style={styles.label}>
            <Chip label={side} tone="muted" />
          </View>
        )}
      </View>
      <StepCaption {...props} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flex: 1, paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden'},
  row: {flexDirection: 'row'},
  pane: {flex: 1},
  label: {position: 'absolute', top: 6, left: 6, pointerEvents: 'none'},
});

export default ComparedPhoto;
