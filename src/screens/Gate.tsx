import {useEffect} from 'react';
import Backdrop from '../components/Backdrop';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {watchToday} from '../tasks/today';
import Stack from './Stack';

/** Holds the screens back until the stored data has been read. */
const Gate = () => {
  const dispatch = useAppDispatch();
  const isLoading = useAppSelector(({session}) => session.data === 'loading');
  useEffect(() => dispatch(watchToday()), [dispatch]);
  return isLoading ? <Backdrop /> : <Stack />;
};

export default Gate;
