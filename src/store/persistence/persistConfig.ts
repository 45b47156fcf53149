import type {PersistConfig} from 'redux-persist';
import type {RootState} from '../rootReducer';
import {RecordStorage} from './RecordStorage';

const refuseToWrite = (): Promise<never> =>
  Promise.reject(new Error('Records are written by `save`'));

/** redux-persist only rehydrates. It would write late and hide a failure, so `save` writes instead. */
export const persistConfigFor = (
  recordStorage: RecordStorage,
): PersistConfig<RootState> & {deserialize: false} => ({
  key: 'records',
  storage: {
    getItem: () => recordStorage.read(),
    setItem: refuseToWrite,
    removeItem: refuseToWrite,
  },
  // After a timeout, it would carry on as if nothing were stored.
  timeout: 0,
  deserialize: false,
  stateReconciler: false,
});
