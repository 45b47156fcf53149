import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import WeighInCard from '../../components/WeighInCard';
import {useDeleteWeighIn} from '../../hooks/useDeleteWeighIn';
import {useNotation} from '../../hooks/useNotation';
import type {Navigation} from '../../routes';
import type {WeighIn} from '../../rules/records/records';
import {weighInBefore} from '../../rules/weighIns/weighIns';
import {weighInDetail} from '../../rules/weighIns/weighInText';
import {useAppSelector} from '../../store/hooks';
import SwipeRow from './SwipeRow';

type WeighInRowProps = {weighIn: WeighIn};

const WeighInRow = ({weighIn}: WeighInRowProps) => {
  const notation = useNotation();
  const previous = useAppSelector(state =>
    weighInBefore(state.weighIns, weighIn),
  );
  const navigation = useNavigation<Navigation>();
  const deleteWeighIn = useDeleteWeighIn();
  return (
    <SwipeRow
      onEdit={() => navigation.navigate('LogWeight', {weighInId: weighIn.id})}
      onDelete={() => deleteWeighIn(weighIn)}>
      <WeighInCard
        weighIn={weighIn}
        detail={weighInDetail(weighIn, previous, notation)}
      />
    </SwipeRow>
  );
};

export default memo(WeighInRow);
