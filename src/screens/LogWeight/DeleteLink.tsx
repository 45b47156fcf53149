import {useNavigation} from '@react-navigation/native';
import Button from '../../components/forms/Button';
import {useDeleteWeighIn} from '../../hooks/useDeleteWeighIn';
import type {DiscardGuard} from '../../hooks/useDiscardGuard';
import type {WeighIn} from '../../rules/records/records';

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
