import {View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/forms/Button';
import ScrollBody from '../../components/layout/ScrollBody';
import {longDate} from '../../rules/time/dateText';
import type {Day} from '../../rules/time/days';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import MonthCard from './MonthCard';
import {useListedWeighIns} from './useListedWeighIns';
import WeighInRow from './WeighInRow';

type CalendarViewProps = {
  day: Day;
  onChooseDay: (day: Day) => void;
  onLogWeight: () => void;
};

/** A month's grid, then the chosen day's weigh-ins. */
const CalendarView = ({day, onChooseDay, onLogWeight}: CalendarViewProps) => {
  const today = useAppSelector(selectToday);
  const weighIns = useListedWeighIns(day, day);

  return (
    <ScrollBody>
      <MonthCard chosenDay={day} onChooseDay={onChooseDay} />
      <View>
        <AppText type="heading" role="heading">
          {longDate(day, today)}
        </AppText>
        {weighIns.map((weighIn, index) => (
          <WeighInRow
            key={weighIn.id}
            weighIn={weighIn}
            isFirst={index === 0}
            isLast={index === weighIns.length - 1}
          />
        ))}
      </View>
      {weighIns.length === 0 && (
        <Button
          look="secondary"
          icon="add"
          label="Log a weight for this day"
          onPress={onLogWeight}
        />
      )}
    </ScrollBody>
  );
};

export default CalendarView;
