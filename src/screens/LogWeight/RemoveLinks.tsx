import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import Button from '../../components/forms/Button';
import Row from '../../components/layout/Row';
import {useAnswerIsThisYou} from '../../hooks/useAnswerIsThisYou';
import {useDeleteWeighIn} from '../../hooks/useDeleteWeighIn';
import type {DiscardGuard} from '../../hooks/useDiscardGuard';
import type {WeighIn} from '../../rules/records/records';

type RemoveLinksProps = {weighIn: WeighIn; guard: DiscardGuard};

/** The ways to stop a weigh-in from counting. */
const RemoveLinks = ({weighIn, guard}: RemoveLinksProps) => {
  const navigation = useNavigation();
  const deleteWeighIn = useDeleteWeighIn();
  const answer = useAnswerIsThisYou();

  const closeIf = (isSaved: boolean): void => {
    if (isSaved) {
      guard.markSaved();
      navigation.goBack();
    }
  };

  return (
    <Row spread style={styles.links}>
      <Button
        look="link"
        icon="trash-outline"
        label="Delete weigh-in"
        onPress={() => closeIf(deleteWeighIn(weighIn))}
      />
      {weighIn.source === 'health' && (
        <Button
          look="link"
          icon="people-outline"
          label="Not me"
          onPress={() => closeIf(answer({weighIn, isMe: false}))}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  links: {justifyContent: 'space-evenly'},
});

export default RemoveLinks;
