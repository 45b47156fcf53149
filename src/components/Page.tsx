import {useState} from 'react';
import {useToast} from '../contexts/ToastContext';
import Pane, {type PaneProps} from './Pane';
import Stage, {type StageProps} from './Stage';

/** A screen of one pane. */
const Page = ({tab, ...props}: PaneProps & StageProps) => {
  // A toast follows the user to another tab, but doesn't lie over a new task.
  const toast = useToast();
  const [toastAtOpening] = useState(toast);
  const showsToast = tab !== undefined || toast !== toastAtOpening;
  return (
    <Stage tab={tab}>
      <Pane showsToast={showsToast} {...props} />
    </Stage>
  );
};

export default Page;
