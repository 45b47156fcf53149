import {memo} from 'react';
import WeighInCard from '../../components/WeighInCard';
import {useNotation} from '../../contexts/useNotation';
import type {WeighIn} from '../../rules/records';
import {weighInBefore} from '../../rules/weighIns';
import {weighInDetail} from '../../rules/weighInText';
import {useAppSelector} from '../../store/hooks';
import SwipeRow from './SwipeRow';
import {useWeighInActions} from './useWeighInActions';

type WeighInRowProps = {weighIn: WeighIn};

const WeighInRow = ({weighIn}: WeighInRowProps) => {
  const notation = useNotation();
  const previous = useAppSelector(state =>
    weighInBefore(state.weighIns, weighIn),
  );
  const {edit, remove} = useWeighInActions(weighIn);
  return (
    <SwipeRow onEdit={edit} onDelete={remove}>
      <WeighInCard
        weighIn={weighIn}
        detail={weighInDetail(weighIn, previous, notation)}
      />
    </SwipeRow>
  );
};

export default memo(WeighInRow);
