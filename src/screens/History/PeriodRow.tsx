import Tappable from '../../components/forms/Tappable';
import GroupedCell, {
  type GroupPosition,
} from '../../components/list/GroupedCell';
import ListRow from '../../components/list/ListRow';
import {useNotation} from '../../hooks/useNotation';
import {dateRange, monthName} from '../../rules/time/dateText';
import type {Period} from '../../rules/weighIns/periods';
import {periodDetail} from '../../rules/weighIns/weighInText';
import {weightText} from '../../rules/weights/weightText';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';

type PeriodRowProps = GroupPosition & {
  period: Period;
  onOpen: (period: Period) => void;
};

const PeriodRow = ({period, onOpen, ...position}: PeriodRowProps) => {
  const {kind, first, last} = period;
  const notation = useNotation();
  const today = useAppSelector(selectToday);
  return (
    <GroupedCell {...position}>
      <Tappable
        accessibilityHint="Shows its days"
        onPress={() => onOpen(period)}>
        <ListRow
          testID="period"
          title={
            kind === 'week'
              ? dateRange(first, last, today)
              : monthName(first, today)
          }
          caption={periodDetail(period, notation)}
          value={weightText(period.averageKg, notation)}
          valueCaption="average"
        />
      </Tappable>
    </GroupedCell>
  );
};

export default PeriodRow;
