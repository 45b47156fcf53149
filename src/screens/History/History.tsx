import {useState} from 'react';
import EmptyState from '../../components/feedback/EmptyState';
import Button from '../../components/forms/Button';
import IconButton from '../../components/forms/IconButton';
import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import TabHeader from '../../components/layout/TabHeader';
import type {ScreenProps} from '../../routes';
import {useAppSelector} from '../../store/hooks';
import CalendarView from './CalendarView';
import TimelineView from './TimelineView';

const History = ({navigation}: ScreenProps<'History'>) => {
  const isEmpty = useAppSelector(state => state.weighIns.length === 0);
  const [showsCalendar, setShowsCalendar] = useState(false);
  const logWeight = (): void => navigation.navigate('LogWeight');

  if (isEmpty) {
    return (
      <Page tab="History" header={<TabHeader title="History" />}>
        <ScrollBody>
          <EmptyState
            icon="analytics"
            title="No weigh-ins yet"
            message="Log your weight, and your chart and calendar start here.">
            <Button label="Log weight" onPress={logWeight} />
          </EmptyState>
        </ScrollBody>
      </Page>
    );
  }
  return (
    <Page
      tab="History"
      maxWidth={showsCalendar ? undefined : '100%'}
      header={
        <TabHeader title="History">
          <IconButton
            icon={showsCalendar ? 'analytics-outline' : 'calendar-outline'}
            label={showsCalendar ? 'Show chart' : 'Show calendar'}
            onPress={() => setShowsCalendar(!showsCalendar)}
          />
          <IconButton
            raised
            icon="add"
            label="Log weight"
            onPress={logWeight}
          />
        </TabHeader>
      }>
      {showsCalendar ? <CalendarView /> : <TimelineView />}
    </Page>
  );
};

export default History;
