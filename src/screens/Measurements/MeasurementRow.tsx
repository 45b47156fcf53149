import {useNavigation} from '@react-navigation/native';
import Chip from '../../components/feedback/Chip';
import ListRow from '../../components/list/ListRow';
import SwipeRow from '../../components/list/SwipeRow';
import {useNotation} from '../../hooks/useNotation';
import {useUndoable} from '../../hooks/useUndoable';
import type {Navigation} from '../../routes';
import {lengthText} from '../../rules/body/lengths';
import {
  measurementChange,
  type Measurement,
} from '../../rules/body/measurements';
import type {BodySite} from '../../rules/records/records';
import {dayName} from '../../rules/time/dateText';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {saveMeasurements} from '../../tasks/measurements';

type MeasurementRowProps = {
  site: BodySite;
  measurement: Measurement;
  previous: Measurement | undefined;
};

const MeasurementRow = ({site, measurement, previous}: MeasurementRowProps) => {
  const {set, cm} = measurement;
  const navigation = useNavigation<Navigation>();
  const run = useUndoable();
  const notation = useNotation();
  const today = useAppSelector(selectToday);

  /** The day's other measurements stay. */
  const remove = (): boolean =>
    run(saveMeasurements({...set, [site]: null}), {
      title: `Deleted ${lengthText(cm, notation)}`,
    });

  return (
    <SwipeRow
      onEdit={() => navigation.navigate('MeasurementEditor', {setId: set.id})}
      onDelete={remove}>
      <ListRow
        title={dayName(set.date, today)}
        caption={previous && measurementChange(previous, measurement, notation)}
        value={lengthText(cm, notation)}>
        {set.date > today && <Chip label="Future" tone="caution" />}
      </ListRow>
    </SwipeRow>
  );
};

export default MeasurementRow;
