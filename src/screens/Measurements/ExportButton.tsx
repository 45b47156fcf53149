import IconButton from '../../components/forms/IconButton';
import {useAsk} from '../../contexts/DialogContext';
import {useShowToast} from '../../contexts/ToastContext';
import type {JobRunner} from '../../hooks/useJob';
import {useAppDispatch} from '../../store/hooks';
import type {Destination} from '../../tasks/exportFile';
import {exportMeasurements} from '../../tasks/measurements';

type ExportButtonProps = Pick<JobRunner, 'run'>;

const ExportButton = ({run}: ExportButtonProps) => {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const showToast = useShowToast();

  const exportTo = (destination: Destination): Promise<void> =>
    run(async job => {
      if (await dispatch(exportMeasurements(destination, job))) {
        showToast({title: 'Exported your measurements'});
      }
    });

  const choose = (): void =>
    ask({
      title: 'Export as a CSV file',
      choices: [
        {label: 'Save to a file', onPress: () => exportTo('save')},
        {label: 'Share', onPress: () => exportTo('share')},
      ],
    });

  return (
    <IconButton
      icon="share-outline"
      label="Export measurements"
      onPress={choose}
    />
  );
};

export default ExportButton;
