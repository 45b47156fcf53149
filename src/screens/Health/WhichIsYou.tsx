import {StyleSheet} from 'react-native';
import Button from '../../components/forms/Button';
import Row from '../../components/layout/Row';
import {useDevice} from '../../contexts/DeviceContext';
import {useAnswerIsThisYou} from '../../hooks/useAnswerIsThisYou';
import {useNotation} from '../../hooks/useNotation';
import type {WeighIn} from '../../rules/records/records';
import {weightText} from '../../rules/weights/weightText';
import QuestionCard from './QuestionCard';

/** The latest weigh-in of each person. */
type WhichIsYouProps = {weighIns: WeighIn[]};

const WORDING = {
  two: {count: 'two', all: 'Both', none: 'Neither'},
  more: {count: 'several', all: 'All', none: 'None'},
};

const WhichIsYou = ({weighIns}: WhichIsYouProps) => {
  const answer = useAnswerIsThisYou();
  const notation = useNotation();
  const {name} = useDevice().health;
  const words = weighIns.length === 2 ? WORDING.two : WORDING.more;
  const choose = (mine: WeighIn[]): boolean =>
    answer(
      ...weighIns.map(weighIn => ({weighIn, isMe: mine.includes(weighIn)})),
    );
  return (
    <QuestionCard
      icon="people"
      title="Which is you?"
      message={`${name} seems to have ${words.count} people’s weights. Choose your latest, and only yours will count.`}
      choices={weighIns.map(weighIn => ({
        label: weightText(weighIn.weightKg, notation),
        onPress: () => choose([weighIn]),
      }))}>
      <Row style={styles.links}>
        <Button
          look="link"
          label={words.all}
          style={styles.link}
          onPress={() => choose(weighIns)}
        />
        <Button
          look="link"
          label={words.none}
          style={styles.link}
          onPress={() => choose([])}
        />
      </Row>
    </QuestionCard>
  );
};

const styles = StyleSheet.create({
  links: {marginVertical: -8},
  link: {flex: 1},
});

export default WhichIsYou;
