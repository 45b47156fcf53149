import JobStatus from '../../components/feedback/JobStatus';
import Footnote from '../../components/Footnote';
import LinkRow from '../../components/forms/LinkRow';
import IconLabel from '../../components/IconLabel';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import RowGroup from '../../components/layout/RowGroup';
import ScrollBody from '../../components/layout/ScrollBody';
import {useShowToast} from '../../contexts/ToastContext';
import {useJob} from '../../hooks/useJob';
import type {ScreenProps} from '../../routes';
import {counted} from '../../rules/words';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import type {Destination} from '../../tasks/exportFile';
import {exportWeights} from '../../tasks/weightFiles';
import LastImport from './LastImport';

const WeightFiles = ({navigation}: ScreenProps<'WeightFiles'>) => {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const runner = useJob();
  const count = useAppSelector(state => state.weighIns.length);

  const exportTo = (destination: Destination): Promise<void> =>
    runner.run(async job => {
      job.onProgress(0);
      if (await dispatch(exportWeights(destination, job))) {
        showToast({title: `Exported ${counted(count, 'weigh-in')}`});
      }
    });

  const exportRows =
    count === 0 ? (
      <IconLabel icon="download" label="No weigh-ins to export yet" />
    ) : (
      <>
        <LinkRow
          icon="download"
          label="Save to a file"
          onPress={() => exportTo('save')}
        />
        <LinkRow icon="share" label="Share" onPress={() => exportTo('share')} />
      </>
    );

  return (
    <Page
      header={
        <PageHeader
          title="Import or export weights"
          onBack={navigation.goBack}
        />
      }>
      <ScrollBody>
        <RowGroup title="Import">
          <LinkRow
            icon="document-text"
            label="Import a CSV file"
            caption="From an app, a sheet or a typed list"
            onPress={() => navigation.navigate('ImportWeights')}
          />
        </RowGroup>
        <LastImport />
        {runner.percent === null && (
          <RowGroup title="Export">{exportRows}</RowGroup>
        )}
        <JobStatus
          job={runner}
          activity="Exporting"
          failure="The export could not be made"
        />
        <Footnote>
          An export is a CSV file of your weigh-ins that any spreadsheet opens.
          To keep goals and photos too, make a backup.
        </Footnote>
      </ScrollBody>
    </Page>
  );
};

export default WeightFiles;
