import AppText from '../AppText';

type ProblemTextProps = {problem?: string | null; centered?: boolean};

const ProblemText = ({problem, centered}: ProblemTextProps) =>
  problem ? (
    <AppText role="alert" type="caption" color="bad" centered={centered}>
      {problem}
    </AppText>
  ) : null;

export default ProblemText;
