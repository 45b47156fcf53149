import LinkRow from '../../components/forms/LinkRow';
import RowGroup from '../../components/layout/RowGroup';
import {useAsk} from '../../contexts/DialogContext';
import {useShowToast} from '../../contexts/ToastContext';
import {counted} from '../../rules/words';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectLastImport} from '../../store/slices/lastImport';
import {takeBackLastImport} from '../../tasks/importWeighIns';

/** Offers to take back the last import, for as long as any of its weigh-ins are left. */
const LastImport = () => {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const showToast = useShowToast();
  const lastImport = useAppSelector(selectLastImport);
  if (!lastImport) {
    return null;
  }
  const count = counted(lastImport.weighIns.length, 'weigh-in');

  const takeBack = (): void => {
    if (dispatch(takeBackLastImport())) {
      showToast({title: `Removed ${count}`});
    }
  };
  const confirm = (): void =>
    ask({
      title: 'Take back this import?',
      message: `The weigh-ins from ${lastImport.fileName} will go, except any that you have corrected. You can import the file again.`,
      choices: [
        {label: `Remove ${count}`, isDestructive: true, onPress: takeBack},
      ],
    });

  return (
    <RowGroup>
      <LinkRow
        icon="arrow-undo"
        label="Take back the last import"
        caption={`${count} from ${lastImport.fileName}`}
        onPress={confirm}
      />
    </RowGroup>
  );
};

export default LastImport;
