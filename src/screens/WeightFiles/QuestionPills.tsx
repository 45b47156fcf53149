import OptionPills from '../../components/forms/OptionPills';
import type {Choices, Question} from '../../rules/csv/questions/choices';
import YearPills from './YearPills';

type QuestionPillsProps = {
  question: Question;
  onChoose: (change: Choices) => void;
};

const QuestionPills = ({
  question: {topic, prompt, options, answer},
  onChoose,
}: QuestionPillsProps) =>
  topic === 'year' ? (
    <YearPills
      label={prompt}
      chosen={Number(answer)}
      onChoose={year => onChoose({year})}
    />
  ) : (
    <OptionPills
      label={prompt}
      options={options}
      chosen={answer}
      onChoose={value => onChoose({[topic]: value})}
    />
  );

export default QuestionPills;
