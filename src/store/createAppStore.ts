import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type Storage} from 'redux-persist';
import type {Device} from '../device/Device';
import {emptyRecords, type Records} from '../rules/records/records';
import {dayAt} from '../rules/time/days';
import {usualUnitIn} from '../rules/weights/weights';
import {COLLECTIONS, RecordStorage} from './persistence/RecordStorage';
import {rootReducer, type RootState} from './rootReducer';
import {createSerialQueue, type SerialQueue} from './serialQueue';
import {recordsReplaced, todayChanged} from './slices/session';

/** What every task is handed. */
type Services = {
  device: Device;
  recordStorage: RecordStorage;
  /** Tries to write pending changes before it returns. */
  flush: () => void;
  queues: Record<'healthReads' | 'healthWrites' | 'reminders', SerialQueue>;
};

export type Task<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

const asPersistStorage = (recordStorage: RecordStorage): Storage => ({
  getItem: () => recordStorage.read(),
  setItem: async (_key, records: Records) => {
    try {
      recordStorage.write(records);
    } catch {
      // redux-persist would only log this. `save` asks the storage what it holds.
    }
  },
  removeItem: () => Promise.reject(new Error('Reset the app instead')),
});

/** Makes the store, which starts to load the stored records at once. */
export const createAppStore = (device: Device): AppStore => {
  const recordStorage = new RecordStorage(device.storage, device.random.uuid);
  const persistConfig = {
    key: 'records',
    storage: asPersistStorage(recordStorage),
    whitelist: COLLECTIONS,
    // After a timeout, redux-persist carries on as if nothing were stored.
    timeout: 0,
    serialize: false,
    deserialize: false,
    stateReconciler: false as const,
  };
  const services: Services = {
    device,
    recordStorage,
    flush: () => persistor.flush(),
    queues: {
      healthReads: createSerialQueue(),
      healthWrites: createSerialQueue(),
      reminders: createSerialQueue(),
    },
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    devTools: false,
    middleware: getDefault =>
      getDefault({
        thunk: {extraArgument: services},
        // Both walk every weigh-in on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const {clock, region} = device;
  store.dispatch(recordsReplaced(emptyRecords(usualUnitIn(region.country))));
  store.dispatch(todayChanged(dayAt(clock.now(), clock.zone)));
  const persistor = persistStore(store);
  return store;
};
