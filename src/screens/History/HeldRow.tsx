import Chip from '../../components/feedback/Chip';
import Tappable from '../../components/forms/Tappable';
import WeighInSummary from '../../components/list/WeighInSummary';
import {useAsk} from '../../contexts/DialogContext';
import {useAnswerIsThisYou} from '../../hooks/useAnswerIsThisYou';
import {useNotation} from '../../hooks/useNotation';
import type {HeldWeighIn} from '../../rules/records/records';
import {weightText} from '../../rules/weights/weightText';

type HeldRowProps = {weighIn: HeldWeighIn};

/** A scale's reading that counts for nothing. Tapping it asks whose it is. */
const HeldRow = ({weighIn}: HeldRowProps) => {
  const ask = useAsk();
  const answer = useAnswerIsThisYou();
  const weight = weightText(weighIn.weightKg, useNotation());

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
      <WeighInSummary weighIn={weighIn} detail="Not counted">
        {weighIn.status === 'not-me' ? (
          <Chip label="Not me" tone="muted" />
        ) : (
          <Chip label="Is this you?" tone="caution" />
        )}
      </WeighInSummary>
    </Tappable>
  );
};

export default HeldRow;
