import {useState} from 'react';
import {useToast} from '../../contexts/ToastContext';
import Pane, {type PaneProps} from './Pane';
import ScreenLayout, {type ScreenLayoutProps} from './ScreenLayout';

/** A screen of one pane. */
const Page = ({tab, ...props}: PaneProps & ScreenLayoutProps) => {
  // A toast follows the user to another tab, but doesn't lie over a new task.
  const toast = useToast();
  const [toastAtOpening] = useState(toast);
  const showsToast = tab !== undefined || toast !== toastAtOpening;
  return (
    <ScreenLayout tab={tab}>
      <Pane showsToast={showsToast} {...props} />
    </ScreenLayout>
  );
};

export default Page;
