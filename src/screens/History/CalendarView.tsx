import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/forms/Button';
import type {Navigation} from '../../routes';
import {longDate} from '../../rules/time/dateText';
import {weighInsBetween} from '../../rules/weighIns/weighIns';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {selectWeighIns} from '../../store/slices/weighIns';
import {GAP, GUTTER} from '../../theme/sizes';
import MonthCard from './MonthCard';
import WeighInRow from './WeighInRow';

/** A month's grid, then the chosen day's weigh-ins. */
const CalendarView = () => {
  const navigation = useNavigation<Navigation>();
  const today = useAppSelector(selectToday);
  const [day, setDay] = useState(today);
  const weighIns = weighInsBetween(useAppSelector(selectWeighIns), day, day);

  return (
    <ScrollView>
      <View style={styles.top}>
        <MonthCard chosenDay={day} onChooseDay={setDay} />
        <AppText type="heading" role="heading">
          {longDate(day, today)}
        </AppText>
        {weighIns.length === 0 && (
          <Button
            look="secondary"
            icon="add"
            label="Log a weight for this day"
            onPress={() => navigation.navigate('LogWeight', {day})}
          />
        )}
      </View>
      {weighIns.map(weighIn => (
        <WeighInRow key={weighIn.id} weighIn={weighIn} />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  top: {gap: GAP, paddingHorizontal: GUTTER, paddingVertical: 4},
});

export default CalendarView;
