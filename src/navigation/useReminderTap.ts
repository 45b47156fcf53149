import type {NavigationContainerRefWithCurrent} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Routes} from '../routes';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import type {RootState} from '../store/rootReducer';
import {selectIsAppLocked, selectIsAway} from '../store/slices/locks';
import {remindersChanged} from '../store/slices/reminders';

const selectCanFollowTap = (state: RootState): boolean =>
  state.reminders.isTapWaiting &&
  state.session.data !== 'unreadable' &&
  !selectIsAway(state) &&
  !selectIsAppLocked(state);

/** Opens Log Weight for a tapped reminder, once the app is open. */
export const useReminderTap = (
  navigation: NavigationContainerRefWithCurrent<Routes>,
  isReady: boolean,
): void => {
  const dispatch = useAppDispatch();
  const canFollow = useAppSelector(selectCanFollowTap) && isReady;
  useEffect(() => {
    if (!canFollow) {
      return;
    }
    dispatch(remindersChanged({isTapWaiting: false}));
    // Navigating again would turn an edit that is under way into a new weigh-in.
    if (navigation.getCurrentRoute()?.name !== 'LogWeight') {
      navigation.navigate('LogWeight');
    }
  }, [canFollow, dispatch, navigation]);
};
