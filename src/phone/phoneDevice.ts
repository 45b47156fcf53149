import {Appearance} from 'react-native';
import type {Device} from '../device/Device';
import {biometrics} from './biometrics';
import {camera} from './camera';
import {clock} from './clock';
import {crypto} from './crypto';
import DatePicker from './DatePicker/DatePicker';
import {documents} from './documents';
import {files} from './files';
import Gradient from './Gradient';
import {hapticTick} from './hapticTick';
import {healthStore} from './health/healthStore';
import {keystore} from './keystore';
import {lifecycle} from './lifecycle';
import {log} from './log';
import {notifications} from './notifications/notifications';
import {openAppSettings} from './otherApps';
import {random} from './random';
import {readRegion} from './region';
import {storage} from './storage';

export const phoneDevice: Device = {
  biometrics,
  camera,
  clock,
  crypto,
  documents,
  files,
  health: healthStore,
  keystore,
  lifecycle,
  notifications,
  random,
  region: readRegion(),
  storage,
  hapticTick,
  log,
  openSettings: openAppSettings,
  matchSystemViewsTo: scheme =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  DatePicker,
  Gradient,
};
