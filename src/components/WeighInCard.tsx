import {StyleSheet} from 'react-native';
import type {WeighInDetails} from '../tasks/weighIns';
import Card from './layout/Card';
import WeighInSummary from './list/WeighInSummary';

type WeighInCardProps = {weighIn: WeighInDetails};

/** A weigh-in read from a file, as History will show it once it is imported. */
const WeighInCard = ({weighIn}: WeighInCardProps) => (
  <Card style={styles.card}>
    <WeighInSummary weighIn={{...weighIn, source: 'import'}} />
  </Card>
);

const styles = StyleSheet.create({
  card: {paddingHorizontal: 0, paddingVertical: 0},
});

export default WeighInCard;
