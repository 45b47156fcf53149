import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import FoldButton from '../../components/forms/FoldButton';
import Row from '../../components/layout/Row';
import ScrollList from '../../components/layout/ScrollList';
import {tallyText} from '../../rules/goals/checkpointText';
import type {GoalReport} from '../../rules/goals/goalReport';
import {partitionPoint} from '../../rules/lists';
import {counted} from '../../rules/words';
import {GAP, GUTTER} from '../../theme/sizes';
import CheckpointRow from './CheckpointRow';
import EndedOverview from './EndedOverview';
import GoalOverview from './GoalOverview';

type GoalBodyProps = {report: GoalReport};

const MOST_PAST_ROWS_UNFOLDED = 3;
const UPCOMING_ROWS = 3;

/** The goal's overview, then its checkpoints around today, with the rest folded away. */
const GoalBody = ({report}: GoalBodyProps) => {
  const {goal, checkpoints, standing, asOf} = report;
  const [showsEarlier, setShowsEarlier] = useState(false);
  const [showsLater, setShowsLater] = useState(false);

  const past = partitionPoint(checkpoints, ({date}) => date < asOf);
  const earlier = past > MOST_PAST_ROWS_UNFOLDED ? past - 1 : 0;
  const end = past + UPCOMING_ROWS;
  const later = checkpoints.length - end;

  return (
    <ScrollList
      data={checkpoints.slice(
        showsEarlier ? 0 : earlier,
        showsLater ? undefined : end,
      )}
      renderItem={({item}) => <CheckpointRow goal={goal} checkpoint={item} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {standing.kind === 'ended' ? (
            <EndedOverview report={report} />
          ) : (
            <GoalOverview report={report} />
          )}
          <View>
            <Row spread>
              <AppText type="heading" role="heading">
                Checkpoints
              </AppText>
              <AppText type="caption" color="muted">
                {tallyText(checkpoints)}
              </AppText>
            </Row>
            {earlier > 0 && (
              <FoldButton
                contents={counted(earlier, 'earlier checkpoint')}
                isOpen={showsEarlier}
                onToggle={() => setShowsEarlier(!showsEarlier)}
              />
            )}
          </View>
        </View>
      }
      ListFooterComponent={
        later > 0 ? (
          <FoldButton
            contents={counted(later, 'later checkpoint')}
            isOpen={showsLater}
            onToggle={() => setShowsLater(!showsLater)}
          />
        ) : null
      }
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER},
  header: {gap: GAP, marginBottom: 8},
});

export default GoalBody;
