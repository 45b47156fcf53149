import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import {useRoom} from '../../contexts/useRoom';
import type {PhotoSource} from '../../tasks/photos';
import {ROUND} from '../../theme/sizes';

type AddPhotoButtonsProps = {onAdd: (source: PhotoSource) => void};

const SOURCES = [
  {source: 'camera', icon: 'camera', label: 'Take photo'},
  {source: 'library', icon: 'image', label: 'Import'},
] as const;

const AddPhotoButtons = ({onAdd}: AddPhotoButtonsProps) => (
  <Columns stacked={useRoom().hasLargeText}>
    {SOURCES.map(({source, ...face}) => (
      <Button
        key={source}
        look="secondary"
        onPress={() => onAdd(source)}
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
