import {AppState} from 'react-native';

import {shell} from '@recado/native/shell';
import {NativeNotifier} from '@recado/native/specs/NativeNotifier';

jest.mock('react-native', () => ({
  AppState: {addEventListener: jest.fn()},
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@recado/native/specs/NativeNotifier', () => ({
  NativeNotifier: {takeTappedChannel: jest.fn()},
}));

/** Returns a function that calls whoever is subscribed to `source`. */
function emitterOf(source) {
  const handlers = new Set();
  source.addEventListener.mockImplementation((_, handler) => {
    handlers.add(handler);
    return {remove: () => handlers.delete(handler)};
  });
  return value => handlers.forEach(handler => handler(value));
}

const listener = jest.fn();

beforeEach(() => jest.resetAllMocks());

test('reports each return to the front until unsubscribed', () => {
  const setState = emitterOf(AppState);
  const unsubscribe = shell.onResume(listener);

  setState('background');
  setState('active');
  unsubscribe();
  setState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports the tap that launched the app, and later taps of a known kind', () => {
  const setState = emitterOf(AppState);
  NativeNotifier.takeTappedChannel.mockReturnValueOnce('sent');
  shell.onNotificationTap(listener);

  for (const channel of [null, 'unknown', 'forwarded']) {
    NativeNotifier.takeTappedChannel.mockReturnValueOnce(channel);
    setState('active');
  }

  expect(listener.mock.calls).toEqual([['sent'], ['forwarded']]);
});
