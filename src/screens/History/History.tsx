import {StyleSheet, View} from 'react-native';
import EmptyState from '../../components/feedback/EmptyState';
import Button from '../../components/forms/Button';
import IconButton from '../../components/forms/IconButton';
import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import TabHeader from '../../components/layout/TabHeader';
import type {ScreenProps} from '../../routes';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {selectListedWeighIns} from '../../store/slices/weighIns';
import {READABLE_WIDTH} from '../../theme/sizes';
import CalendarView from './CalendarView';
import TimelineView from './TimelineView';
import {useHistoryPlace} from './useHistoryPlace';

/** On a tablet: room for the chart, yet a row's two ends can be read together. */
const WIDEST_TIMELINE = 820;

const History = ({navigation}: ScreenProps<'History'>) => {
  const isEmpty = useAppSelector(selectListedWeighIns).length === 0;
  const today = useAppSelector(selectToday);
  const place = useHistoryPlace();
  const day = isEmpty ? undefined : place.calendarDay;
  const showsCalendar = day !== undefined;
  const logWeight = (): void =>
    navigation.navigate(
      'LogWeight',
      showsCalendar && day < today ? {day} : undefined,
    );

  const header = (
    <TabHeader title="History">
      <IconButton
        icon="body-outline"
        label="Measurements"
        onPress={() => navigation.navigate('Measurements')}
      />
      {!isEmpty && (
        <>
          <IconButton
            icon={showsCalendar ? 'analytics-outline' : 'calendar-outline'}
            label={showsCalendar ? 'Show chart' : 'Show calendar'}
            onPress={place.toggleCalendar}
          />
          <IconButton
            raised
            icon="add"
            label="Log weight"
            onPress={logWeight}
          />
        </>
      )}
    </TabHeader>
  );

  return (
    <Page tab="History" maxWidth={WIDEST_TIMELINE} header={header}>
      {isEmpty ? (
        <ScrollBody>
          <EmptyState
            icon="analytics"
            title="No weigh-ins yet"
            message="Log your weight, and your chart and calendar start here.">
            <Button label="Log weight" onPress={logWeight} />
          </EmptyState>
        </ScrollBody>
      ) : (
        // Hidden rather than removed, so that it stays scrolled to where it was.
        <View style={showsCalendar ? styles.hidden : styles.shown}>
          <TimelineView place={place} />
        </View>
      )}
      {showsCalendar && (
        <View style={styles.calendar}>
          <CalendarView
            day={day}
            onChooseDay={place.chooseDay}
            onLogWeight={logWeight}
          />
        </View>
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  shown: {flex: 1},
  hidden: {display: 'none'},
  calendar: {
    flex: 1,
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
  },
});

export default History;
