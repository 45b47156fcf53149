import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import Chip from '../../components/feedback/Chip';
import GroupedCell, {
  type GroupPosition,
} from '../../components/list/GroupedCell';
import SwipeRow from '../../components/list/SwipeRow';
import WeighInSummary from '../../components/list/WeighInSummary';
import {useDeleteWeighIn} from '../../hooks/useDeleteWeighIn';
import {useNotation} from '../../hooks/useNotation';
import type {Navigation} from '../../routes';
import type {HeldWeighIn, WeighIn} from '../../rules/records/records';
import {dayOf} from '../../rules/time/days';
import {weighInDetail} from '../../rules/weighIns/weighInText';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import HeldRow from './HeldRow';

type WeighInRowProps = GroupPosition & {weighIn: WeighIn | HeldWeighIn};

const WeighInRow = ({weighIn, ...position}: WeighInRowProps) => {
  const notation = useNotation();
  const today = useAppSelector(selectToday);
  const detail = useAppSelector(state =>
    weighInDetail(weighIn, state.weighIns, notation),
  );
  const navigation = useNavigation<Navigation>();
  const deleteWeighIn = useDeleteWeighIn();
  return (
    <GroupedCell {...position}>
      {'status' in weighIn ? (
        <HeldRow weighIn={weighIn} />
      ) : (
        <SwipeRow
          onEdit={() =>
            navigation.navigate('LogWeight', {weighInId: weighIn.id})
          }
          onDelete={() => deleteWeighIn(weighIn)}>
          <WeighInSummary weighIn={weighIn} detail={detail}>
            {dayOf(weighIn) > today && <Chip label="Future" tone="caution" />}
          </WeighInSummary>
        </SwipeRow>
      )}
    </GroupedCell>
  );
};

export default memo(WeighInRow);
