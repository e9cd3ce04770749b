import { Platform } from 'react-native';

import { systemClock } from '../systemClock';
import type { Device } from '../types';
import { AndroidDatePicker } from './AndroidDatePicker';
import { camera } from './camera';
import { documents } from './documents';
import { IosDatePicker } from './IosDatePicker';
import { location } from './location';
import { network } from './network';
import { createPhotoStorage } from './photoStorage';
import { openSqlite } from './sqlite';
import { system } from './system';
import { tokenStorage } from './tokenStorage';

export function createExpoDevice(): Device {
  return {
    openSqlite,
    clock: systemClock,
    location,
    camera,
    photoStorage: createPhotoStorage(),
    documents,
    network,
    tokenStorage,
    system,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  };
}
