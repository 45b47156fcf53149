import {useNavigation} from '@react-navigation/native';
import Tappable from '../../components/forms/Tappable';
import Icon from '../../components/Icon';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import Stones from '../../components/progress/Stones';
import TitledText from '../../components/TitledText';
import {useNotation} from '../../hooks/useNotation';
import type {Navigation} from '../../routes';
import type {GoalReport} from '../../rules/goals/goalReport';
import {countEarned} from '../../rules/goals/milestones';
import {
  distanceTo,
  milestoneName,
  milestoneTally,
} from '../../rules/goals/progressText';

type MilestonesLinkProps = {report: GoalReport};

const MilestonesLink = ({report}: MilestonesLinkProps) => {
  const {goal, milestones, standing} = report;
  const navigation = useNavigation<Navigation>();
  const notation = useNotation(goal.unit);
  const next =
    standing.kind !== 'ended' && milestones.at(countEarned(milestones));
  return (
    <Tappable
      onPress={() => navigation.navigate('Milestones', {goalId: goal.id})}>
      <Card>
        <Row>
          <Stones milestones={milestones} size={42} />
          <TitledText
            type="figure"
            title={milestoneTally(milestones)}
            captions={[
              next &&
                `${distanceTo(next, report, notation)} to the next: ${milestoneName(next, goal, notation)}`,
            ]}
          />
          <Icon name="chevron-forward" size={16} color="text" />
        </Row>
      </Card>
    </Tappable>
  );
};

export default MilestonesLink;
