import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {PINNED_GROWTH} from '../../theme/typography';
import AppText from '../AppText';
import IconButton from '../forms/IconButton';
import Row from './Row';

/** Children are the buttons at its right. */
type PageHeaderProps = PropsWithChildren<{title: string; onBack: () => void}>;

const PageHeader = ({title, onBack, children}: PageHeaderProps) => (
  <Row style={styles.header}>
    <IconButton icon="chevron-back" label="Back" onPress={onBack} />
    <AppText
      type="heading"
      role="heading"
      maxFontSizeMultiplier={PINNED_GROWTH}
      style={styles.title}>
      {title}
    </AppText>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  header: {columnGap: 4, paddingHorizontal: 10, paddingVertical: 6},
  title: {flex: 1},
});

export default PageHeader;
