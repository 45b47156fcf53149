import {StyleSheet, View} from 'react-native';
import Tappable from '../../components/forms/Tappable';
import Icon from '../../components/Icon';
import {usePalette} from '../../contexts/ThemeContext';
import type {Photo} from '../../rules/records/records';
import {ROUND, SHADOW} from '../../theme/sizes';
import VaultImage from './VaultImage';

type PhotoTileProps = {
  photo: Photo;
  label: string;
  /** Undefined unless the user is picking photos to compare. */
  isPicked: boolean | undefined;
  onPress: () => void;
};

const PhotoTile = ({photo, label, isPicked, onPress}: PhotoTileProps) => {
  const palette = usePalette();
  const isPicking = isPicked !== undefined;
  const markColors = {
    borderColor: palette.primary,
    backgroundColor: isPicked ? palette.primary : palette.card,
  };
  return (
    <Tappable
      role={isPicking ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={isPicked}
      onPress={onPress}
      style={styles.tile}>
      <VaultImage photo={photo} fit="cover" />
      {isPicking && (
        <View style={[styles.mark, markColors]}>
          {isPicked && <Icon name="checkmark" size={18} color="onPrimary" />}
        </View>
      )}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  tile: {flex: 1},
  mark: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: ROUND,
    boxShadow: SHADOW,
  },
});

export default PhotoTile;
