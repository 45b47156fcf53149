import Backdrop from '../components/Backdrop';
import {useAppSelector} from '../store/hooks';
import Stack from './Stack';
import {useBackgroundTasks} from './useBackgroundTasks';

/** Holds the screens back until the stored data has been read. */
const Gate = () => {
  useBackgroundTasks();
  const isLoading = useAppSelector(({session}) => session.data === 'loading');
  return isLoading ? <Backdrop /> : <Stack />;
};

export default Gate;
