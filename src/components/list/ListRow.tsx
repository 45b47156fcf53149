import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {CARD_PADDING} from '../../theme/sizes';
import AppText from '../AppText';
import Row from '../layout/Row';
import TitledText from '../TitledText';

/** Children, such as a chip, stand before the value. */
type ListRowProps = PropsWithChildren<{
  title: string;
  caption?: string;
  value?: string;
  valueCaption?: string;
  /** Has the row's whole width, under the rest. */
  note?: string;
  testID?: string;
}>;

/** What a row of a `GroupedCell` says. */
const ListRow = ({
  title,
  caption,
  value,
  valueCaption,
  note,
  testID,
  children,
}: ListRowProps) => (
  <View testID={testID} style={styles.row}>
    <Row spread={useBreakpoints().hasLargeText}>
      <TitledText type="body" title={title} captions={[caption]} />
      {children}
      {value ? (
        <View style={styles.value}>
          <AppText type="figure">{value}</AppText>
          {valueCaption ? (
            <AppText type="caption" color="muted">
              {valueCaption}
            </AppText>
          ) : null}
        </View>
      ) : null}
    </Row>
    {note ? (
      <AppText type="caption" color="muted">
        {note}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    justifyContent: 'center',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 6,
  },
  value: {alignItems: 'flex-end', marginLeft: 'auto'},
});

export default ListRow;
