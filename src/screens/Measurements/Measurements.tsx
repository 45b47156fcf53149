import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import EmptyState from '../../components/feedback/EmptyState';
import JobStatus from '../../components/feedback/JobStatus';
import Button from '../../components/forms/Button';
import SegmentedSwitch from '../../components/forms/SegmentedSwitch';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import ScrollList from '../../components/layout/ScrollList';
import GroupedCell from '../../components/list/GroupedCell';
import {useJob} from '../../hooks/useJob';
import type {ScreenProps} from '../../routes';
import {measurementsOf, SITE_NAMES} from '../../rules/body/measurements';
import {BODY_SITES, type BodySite} from '../../rules/records/records';
import {useAppSelector} from '../../store/hooks';
import {selectMeasurements} from '../../store/slices/measurements';
import {selectToday} from '../../store/slices/session';
import {GAP, GUTTER} from '../../theme/sizes';
import ExportButton from './ExportButton';
import MeasurementChart from './MeasurementChart';
import MeasurementRow from './MeasurementRow';

const SITE_OPTIONS = BODY_SITES.map(value => ({
  value,
  label: SITE_NAMES[value],
}));

const Measurements = ({navigation}: ScreenProps<'Measurements'>) => {
  const sets = useAppSelector(selectMeasurements);
  const [chosen, setChosen] = useState<BodySite>();
  const site =
    chosen ??
    BODY_SITES.find(name => sets.some(set => set[name] !== null)) ??
    'waistCm';
  const measurements = useMemo(() => measurementsOf(sets, site), [sets, site]);
  const newestFirst = [...measurements].reverse();
  const today = useAppSelector(selectToday);
  const toDate = measurements.filter(({set}) => set.date <= today);
  const runner = useJob();

  const overview = (
    <View style={styles.overview}>
      <JobStatus
        job={runner}
        activity="Exporting"
        failure="The export could not be made"
      />
      {sets.length > 0 && (
        <SegmentedSwitch
          label="Measurement"
          options={SITE_OPTIONS}
          chosen={site}
          onChoose={setChosen}
        />
      )}
      {toDate.length > 0 && (
        <MeasurementChart key={site} site={site} measurements={toDate} />
      )}
    </View>
  );

  return (
    <Page
      header={
        <PageHeader title="Measurements" onBack={navigation.goBack}>
          {sets.length > 0 && <ExportButton run={runner.run} />}
        </PageHeader>
      }
      footer={
        <Button
          label="Add measurements"
          icon="add"
          onPress={() => navigation.navigate('MeasurementEditor')}
        />
      }>
      <ScrollList
        data={newestFirst}
        keyExtractor={({set}) => set.id}
        renderItem={({item, index}) => (
          <GroupedCell
            isFirst={index === 0}
            isLast={index === newestFirst.length - 1}>
            <MeasurementRow
              site={site}
              measurement={item}
              previous={newestFirst.at(index + 1)}
            />
          </GroupedCell>
        )}
        contentContainerStyle={styles.content}
        ListHeaderComponent={overview}
        ListEmptyComponent={
          <EmptyState
            icon="body-outline"
            title={
              sets.length > 0
                ? `${SITE_NAMES[site]} not measured yet`
                : 'No measurements yet'
            }
            message="A tape measure can show progress that the scale doesn’t."
          />
        }
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: GUTTER},
  overview: {gap: GAP, marginBottom: 6},
});

export default Measurements;
