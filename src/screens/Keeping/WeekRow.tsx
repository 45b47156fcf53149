import ListRow from '../../components/list/ListRow';
import {useNotation} from '../../hooks/useNotation';
import type {KeptWeek} from '../../rules/keeping/keepingReport';
import {judgedWeightName} from '../../rules/keeping/keepingText';
import {dateRange} from '../../rules/time/dateText';
import {WEEK_DAYS} from '../../rules/time/days';
import type {Unit} from '../../rules/weights/weights';
import {weightText} from '../../rules/weights/weightText';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import KeepingChip from './KeepingChip';

type WeekRowProps = {week: KeptWeek; unit: Unit};

const WeekRow = ({week, unit}: WeekRowProps) => {
  const today = useAppSelector(selectToday);
  const notation = useNotation(unit);
  const last = week.start + WEEK_DAYS - 1;
  return (
    <ListRow
      title={today <= last ? 'This week' : dateRange(week.start, last, today)}
      caption={`${judgedWeightName(week)} ${weightText(week.kg, notation)}`}>
      <KeepingChip status={week.position} />
    </ListRow>
  );
};

export default WeekRow;
