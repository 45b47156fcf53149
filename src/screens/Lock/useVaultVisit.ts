import {useEffect} from 'react';
import {useAppDispatch} from '../../store/hooks';
import {locksChanged} from '../../store/slices/locks';

/** For a screen by which the vault is entered: leaving it shuts the vault again. */
export const useVaultVisit = (): void => {
  const dispatch = useAppDispatch();
  useEffect(
    () => () => {
      dispatch(locksChanged({isVaultOpen: false}));
    },
    [dispatch],
  );
};
