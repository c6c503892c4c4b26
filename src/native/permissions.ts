import {PermissionsAndroid, type Permission} from 'react-native';

import type {Permissions} from '@recado/lib/ports';

import {NativePermissions} from './specs/NativePermissions';

export const permissions: Permissions = {
  isGranted: name => NativePermissions.isGranted(name),

  async request(name) {
    const prompts = NativePermissions.runtimePermissions(name) as Permission[];
    if (prompts.length === 0) {
      return (await NativePermissions.openSettings(name)) ? 'asked' : 'blocked';
    }
    const answers = await PermissionsAndroid.requestMultiple(prompts);
    // A restricted setting of a side-loaded app is reported this way too.
    return Object.values(answers).includes('never_ask_again')
      ? 'blocked'
      : 'asked';
  },

  openAppInfo: () => NativePermissions.openAppInfo(),
  isListenerConnected: () => NativePermissions.isListenerConnected(),
  reconnectListener: () => NativePermissions.reconnectListener(),
};
