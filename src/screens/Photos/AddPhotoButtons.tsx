import {StyleSheet} from 'react-native';
import Button from '../../components/forms/Button';
import Columns from '../../components/layout/Columns';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {ROUND} from '../../theme/sizes';
import type {PhotoAdder} from './useAddPhotos';

type AddPhotoButtonsProps = {adder: PhotoAdder};

const SOURCES = [
  {source: 'camera', icon: 'camera', label: 'Take photo'},
  {source: 'library', icon: 'image', label: 'Import'},
] as const;

const AddPhotoButtons = ({adder}: AddPhotoButtonsProps) => (
  <Columns stacked={useBreakpoints().hasLargeText}>
    {SOURCES.map(({source, ...face}) => (
      <Button
        key={source}
        look="secondary"
        disabled={adder.isBusy}
        onPress={() => adder.add(source)}
        style={styles.pill}
        {...face}
      />
    ))}
  </Columns>
);

const styles = StyleSheet.create({
  pill: {minHeight: 48, paddingHorizontal: 8, borderRadius: ROUND},
});

export default AddPhotoButtons;
