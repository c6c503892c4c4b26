import {PermissionsAndroid} from 'react-native';

import {permissions} from '@recado/native/permissions';
import {NativePermissions} from '@recado/native/specs/NativePermissions';

jest.mock('react-native', () => ({
  PermissionsAndroid: {requestMultiple: jest.fn()},
}));
jest.mock('@recado/native/specs/NativePermissions', () => ({
  NativePermissions: {runtimePermissions: jest.fn(), openSettings: jest.fn()},
}));

beforeEach(() => jest.resetAllMocks());

test.each([
  ['granted', 'asked'],
  ['denied', 'asked'],
  ['never_ask_again', 'blocked'],
])('a prompt that ends in "%s" is "%s"', async (answer, outcome) => {
  NativePermissions.runtimePermissions.mockReturnValue(['receive', 'send']);
  PermissionsAndroid.requestMultiple.mockResolvedValue({
    receive: 'granted',
    send: answer,
  });

  expect(await permissions.request('sms')).toBe(outcome);
  expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith([
    'receive',
    'send',
  ]);
  expect(NativePermissions.openSettings).not.toHaveBeenCalled();
});

test.each([
  ['opens', 'asked', true],
  ['is missing', 'blocked', false],
])('a settings page that %s is "%s"', async (_, outcome, opened) => {
  NativePermissions.runtimePermissions.mockReturnValue([]);
  NativePermissions.openSettings.mockResolvedValue(opened);

  expect(await permissions.request('battery')).toBe(outcome);
  expect(NativePermissions.openSettings).toHaveBeenCalledWith('battery');
  expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
});
