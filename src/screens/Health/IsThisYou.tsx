import {useDevice} from '../../contexts/DeviceContext';
import {useAnswerIsThisYou} from '../../hooks/useAnswerIsThisYou';
import {useNotation} from '../../hooks/useNotation';
import type {WeighIn} from '../../rules/records/records';
import {momentName} from '../../rules/time/dateText';
import {weightText} from '../../rules/weights/weightText';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import QuestionCard from './QuestionCard';

type IsThisYouProps = {weighIn: WeighIn; similarCount: number};

const IsThisYou = ({weighIn, similarCount}: IsThisYouProps) => {
  const answer = useAnswerIsThisYou();
  const {health, region} = useDevice();
  const today = useAppSelector(selectToday);
  const weight = weightText(weighIn.weightKg, useNotation());
  const waiting =
    similarCount > 0
      ? `it and ${similarCount} more like it don’t`
      : 'it doesn’t';
  return (
    <QuestionCard
      icon="people"
      title="Is this you?"
      subject={`${weight} · ${momentName(weighIn, today, region.uses24Hours)}`}
      message={`This reading from ${health.name} is far from your others, so ${waiting} count yet.`}
      choices={[
        {label: 'It’s me', onPress: () => answer({weighIn, isMe: true})},
        {label: 'Not me', onPress: () => answer({weighIn, isMe: false})},
      ]}
    />
  );
};

export default IsThisYou;
