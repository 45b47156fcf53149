import {createContext} from 'react';
import type {Device} from '../device/Device';
import {useProvided} from './useProvided';

export const DeviceContext = createContext<Device | null>(null);

export const useDevice = (): Device => useProvided(DeviceContext);
