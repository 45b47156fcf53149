import {useState, type ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/forms/Button';
import Row from '../../components/layout/Row';
import {tallyText} from '../../rules/goals/checkpointText';
import type {GoalReport} from '../../rules/goals/goalReport';
import type {Checkpoint} from '../../rules/records/records';
import type {Day} from '../../rules/time/days';
import {counted} from '../../rules/words';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {GAP, GUTTER} from '../../theme/sizes';
import CheckpointRow from './CheckpointRow';
import GoalOverview from './GoalOverview';

type GoalBodyProps = {report: GoalReport; banner?: ReactNode};

const MOST_PAST_ROWS_UNFOLDED = 3;

/** A long past folds away, but for its last checkpoint, to keep the current one in reach. */
const countFolded = (checkpoints: Checkpoint[], today: Day): number => {
  const past = checkpoints.filter(({date}) => date < today).length;
  return past > MOST_PAST_ROWS_UNFOLDED ? past - 1 : 0;
};

const GoalBody = ({report, banner}: GoalBodyProps) => {
  const {goal, checkpoints} = report;
  const today = useAppSelector(selectToday);
  const [showsAll, setShowsAll] = useState(false);
  const folded = countFolded(checkpoints, today);

  return (
    <FlatList
      data={showsAll ? checkpoints : checkpoints.slice(folded)}
      renderItem={({item}) => <CheckpointRow goal={goal} checkpoint={item} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {banner}
          <GoalOverview report={report} />
          <Row spread>
            <AppText type="heading" role="heading">
              Checkpoints
            </AppText>
            <AppText type="caption" color="muted">
              {tallyText(checkpoints)}
            </AppText>
          </Row>
          {folded > 0 && (
            <Button
              look="link"
              icon={showsAll ? 'chevron-up' : 'chevron-down'}
              label={`${showsAll ? 'Hide' : 'Show'} ${counted(folded, 'earlier checkpoint')}`}
              onPress={() => setShowsAll(!showsAll)}
              style={styles.fold}
            />
          )}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER},
  header: {gap: GAP, marginBottom: GAP},
  fold: {marginVertical: -GAP / 2},
});

export default GoalBody;
