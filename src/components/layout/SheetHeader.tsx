import {StyleSheet} from 'react-native';
import {TOUCH_TARGET} from '../../theme/sizes';
import {PINNED_GROWTH} from '../../theme/typography';
import AppText from '../AppText';
import IconButton from '../forms/IconButton';
import Row from './Row';

type SheetHeaderProps = {title: string; onClose: () => void};

const SheetHeader = ({title, onClose}: SheetHeaderProps) => (
  <Row style={styles.header}>
    <IconButton icon="close" label="Close" onPress={onClose} />
    <AppText
      type="heading"
      role="heading"
      maxFontSizeMultiplier={PINNED_GROWTH}
      centered
      style={styles.title}>
      {title}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  header: {columnGap: 0, paddingHorizontal: 10, paddingVertical: 6},
  title: {flex: 1, marginRight: TOUCH_TARGET},
});

export default SheetHeader;
