import {ErrorBoundary} from 'react-error-boundary';
import {ThemeProvider} from '../contexts/ThemeContext';
import {ToastProvider} from '../contexts/ToastContext';
import Crashed from '../screens/Crashed';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {logError} from '../tasks/errors';
import Stack from './Stack';

/** Holds the screens back until it is known what is stored, and whether it is locked. */
const Gate = () => {
  const dispatch = useAppDispatch();
  const isKnown = useAppSelector(
    ({session, locks}) =>
      session.data !== 'loading' && locks.secret !== 'unchecked',
  );
  // A reset starts the screens afresh, so no form or Undo still holds erased data.
  const resets = useAppSelector(({session}) => session.resets);
  if (!isKnown) {
    // The launch screen shows through, so a dark theme never flashes white.
    return null;
  }
  return (
    <ThemeProvider>
      <ToastProvider key={resets}>
        <ErrorBoundary
          FallbackComponent={Crashed}
          onError={error => dispatch(logError(error))}>
          <Stack />
        </ErrorBoundary>
      </ToastProvider>
    </ThemeProvider>
  );
};

export default Gate;
