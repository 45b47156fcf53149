import {useState} from 'react';
import Backdrop from '../../components/layout/Backdrop';
import type {ScreenProps} from '../../routes';
import {useAppSelector} from '../../store/hooks';
import {selectGoalReport} from '../../store/slices/goals';
import BreakForm from './BreakForm';

const TakeBreak = ({route}: ScreenProps<'TakeBreak'>) => {
  const report = useAppSelector(state =>
    selectGoalReport(state, route.params.goalId),
  );
  // The form goes on showing the goal as it was, while its sheet slides away.
  const [goal] = useState(report?.goal);
  return goal ? <BreakForm goal={goal} /> : <Backdrop />;
};

export default TakeBreak;
