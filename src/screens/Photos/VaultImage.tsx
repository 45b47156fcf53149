import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {useDevice} from '../../contexts/DeviceContext';
import {usePalette} from '../../contexts/ThemeContext';
import type {Photo} from '../../rules/records/records';
import {vaultPath} from '../../tasks/files';

type VaultImageProps = {photo: Photo; fit: 'cover' | 'contain'};

/** Fills its parent, and is decoded at that size rather than the file's. */
const VaultImage = ({photo, fit}: VaultImageProps) => {
  const {files} = useDevice();
  const palette = usePalette();
  const [isMissing, setIsMissing] = useState(false);

  if (isMissing) {
    return (
      <View style={[styles.missing, {backgroundColor: palette.mutedChip}]}>
        <Icon name="image-outline" size={28} color="muted" />
        <AppText type="caption" color="muted" centered>
          File missing
        </AppText>
      </View>
    );
  }
  return (
    <Image
      accessible
      aria-label="Progress photo"
      accessibilityIgnoresInvertColors
      source={{uri: files.uriOf(vaultPath(files, photo))}}
      resizeMode={fit}
      resizeMethod="resize"
      onError={() => setIsMissing(true)}
      style={StyleSheet.absoluteFill}
    />
  );
};

const styles = StyleSheet.create({
  missing: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});

export default VaultImage;
