import Chip from '../../components/feedback/Chip';
import Tappable from '../../components/forms/Tappable';
import WeighInSummary from '../../components/list/WeighInSummary';
import {useAsk} from '../../contexts/DialogContext';
import {useAnswerIsThisYou} from '../../hooks/useAnswerIsThisYou';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {useNotation} from '../../hooks/useNotation';
import type {HeldWeighIn} from '../../rules/records/records';
import {weightText} from '../../rules/weights/weightText';

type HeldRowProps = {weighIn: HeldWeighIn};

/** A scale's reading that counts for nothing. Tapping it asks whose it is. */
const HeldRow = ({weighIn}: HeldRowProps) => {
  const ask = useAsk();
  const answer = useAnswerIsThisYou();
  const weight = weightText(weighIn.weightKg, useNotation());

  const {isCramped} = useBreakpoints();
  const isAnswered = weighIn.status === 'not-me';
  const mark = isAnswered ? 'Not me' : 'Is this you?';

  const askWhose = (): void =>
    ask({
      title: `Is ${weight} you?`,
      message: 'It counts for nothing unless it is.',
      choices: [
        {label: 'It’s me', onPress: () => answer({weighIn, isMe: true})},
        {label: 'Not me', onPress: () => answer({weighIn, isMe: false})},
      ],
    });

  return (
    <Tappable onPress={askWhose}>
      <WeighInSummary
        weighIn={weighIn}
        detail={isCramped ? `Not counted · ${mark}` : 'Not counted'}>
        {!isCramped && (
          <Chip label={mark} tone={isAnswered ? 'muted' : 'caution'} />
        )}
      </WeighInSummary>
    </Tappable>
  );
};

export default HeldRow;
