import {useNavigation} from '@react-navigation/native';
import Button from '../../components/Button';
import {useDeleteWeighIn} from '../../components/useDeleteWeighIn';
import type {DiscardGuard} from '../../components/useDiscardGuard';
import type {WeighIn} from '../../rules/records';

type DeleteLinkProps = {weighIn: WeighIn; guard: DiscardGuard};

const DeleteLink = ({weighIn, guard}: DeleteLinkProps) => {
  const navigation = useNavigation();
  const deleteWeighIn = useDeleteWeighIn();

  const remove = (): void => {
    if (deleteWeighIn(weighIn)) {
      guard.markSaved();
      navigation.goBack();
    }
  };

  return (
    <Button
      look="link"
      icon="trash-outline"
      label="Delete weigh-in"
      onPress={remove}
    />
  );
};

export default DeleteLink;
