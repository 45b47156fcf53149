import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import type {Device} from '../device/Device';
import {emptyRecords} from '../rules/records/collections';
import {dayAt} from '../rules/time/days';
import {usualUnitIn} from '../rules/weights/weights';
import {persistConfigFor} from './persistence/persistConfig';
import {RecordStorage} from './persistence/RecordStorage';
import {rootReducer, type RootState} from './rootReducer';
import {createSerialQueue, type SerialQueue} from './serialQueue';
import {recordsLoaded, todayChanged} from './slices/session';

/** What every task is handed. */
type Services = {
  device: Device;
  recordStorage: RecordStorage;
  queues: Record<
    'exports' | 'healthReads' | 'healthWrites' | 'reminders',
    SerialQueue
  >;
};

export type Task<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

/** Makes the store, which starts to load the stored records at once. */
export const createAppStore = (device: Device): AppStore => {
  const recordStorage = new RecordStorage(device.storage, device.random.uuid);
  const services: Services = {
    device,
    recordStorage,
    queues: {
      exports: createSerialQueue(),
      healthReads: createSerialQueue(),
      healthWrites: createSerialQueue(),
      reminders: createSerialQueue(),
    },
  };
  const store = configureStore({
    reducer: persistReducer(persistConfigFor(recordStorage), rootReducer),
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
  store.dispatch(recordsLoaded(emptyRecords(usualUnitIn(region.country))));
  store.dispatch(todayChanged(dayAt(clock.now(), clock.zone)));
  persistStore(store).pause();
  return store;
};
