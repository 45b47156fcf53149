import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../AppText';
import Card from './Card';

type RowGroupProps = PropsWithChildren<{title?: string}>;

const RowGroup = ({title, children}: RowGroupProps) => (
  <View style={styles.group}>
    {title !== undefined && (
      <AppText type="tag" color="muted" role="heading" style={styles.title}>
        {title}
      </AppText>
    )}
    <Card style={styles.rows}>{children}</Card>
  </View>
);

const styles = StyleSheet.create({
  group: {gap: 6},
  title: {marginLeft: 4},
  rows: {paddingVertical: 4},
});

export default RowGroup;
