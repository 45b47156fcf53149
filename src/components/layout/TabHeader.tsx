import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {GAP, GUTTER} from '../../theme/sizes';
import {PINNED_GROWTH} from '../../theme/typography';
import AppText from '../AppText';
import Row from './Row';

/** Children are the buttons at its right. */
type TabHeaderProps = PropsWithChildren<{title: string; overline?: string}>;

const TabHeader = ({title, overline, children}: TabHeaderProps) => (
  <Row style={styles.header}>
    <View style={styles.titles}>
      {overline !== undefined && (
        <AppText
          type="caption"
          color="muted"
          maxFontSizeMultiplier={PINNED_GROWTH}>
          {overline}
        </AppText>
      )}
      <AppText
        type="title"
        role="heading"
        maxFontSizeMultiplier={PINNED_GROWTH}>
        {title}
      </AppText>
    </View>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    paddingHorizontal: GUTTER,
    paddingTop: GAP,
    paddingBottom: 8,
  },
  titles: {flex: 1},
});

export default TabHeader;
