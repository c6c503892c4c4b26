import type {Device} from '@recado/lib/ports';

import {NativeDevice} from './specs/NativeDevice';

/** Loading it starts battery and headset listeners, which a forward can spare. */
function deviceInfo(): typeof import('react-native-device-info') {
  return require('react-native-device-info');
}

export const device: Device = {
  appVersion: () => deviceInfo().getVersion(),
  osVersion: () => deviceInfo().getSystemVersion(),
  locale: () => NativeDevice.locale(),
  newId: () => NativeDevice.newId(),
};
