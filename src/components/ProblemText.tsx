import AppText from './AppText';
import {useAnnouncement} from './useAnnouncement';

type ProblemTextProps = {problem?: string | null; centered?: boolean};

const ProblemText = ({problem, centered}: ProblemTextProps) => {
  useAnnouncement(problem);
  return problem ? (
    <AppText role="alert" type="caption" color="bad" centered={centered}>
      {problem}
    </AppText>
  ) : null;
};

export default ProblemText;
