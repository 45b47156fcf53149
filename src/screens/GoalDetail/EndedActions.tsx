import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import Button from '../../components/forms/Button';
import Row from '../../components/layout/Row';
import type {Navigation} from '../../routes';
import type {GoalReport} from '../../rules/goals/goalReport';
import {GAP} from '../../theme/sizes';
import {useArchiveChoice} from './useArchiveChoice';
import {useKeepChoice} from './useKeepChoice';

type EndedActionsProps = {report: GoalReport};

const EndedActions = ({report}: EndedActionsProps) => {
  const navigation = useNavigation<Navigation>();
  return (
    <>
      <Row spread style={styles.row}>
        <Button
          look="secondary"
          style={styles.button}
          {...useKeepChoice(report)}
        />
        <Button
          look="secondary"
          style={styles.button}
          {...useArchiveChoice(report.goal)}
        />
      </Row>
      <Button
        label="Keep going"
        onPress={() =>
          navigation.navigate('GoalEditor', {
            goalId: report.goal.id,
            keepsGoing: true,
          })
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: {rowGap: GAP},
  button: {flexGrow: 1},
});

export default EndedActions;
