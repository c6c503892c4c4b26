import type {Permissions, ScreenPorts} from '@recado/lib/ports';

import type {BrowserPhone} from '../browser/browserPhone';
import {displayStandIn} from './display';
import {filesStandIn} from './files';

const subscribeTo =
  <Listener>(listeners: Set<Listener>) =>
  (listener: Listener) => {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  };

const permissionsStandIn = (phone: BrowserPhone): Permissions => ({
  isGranted: name => phone.state.granted[name] ?? false,
  async request(name) {
    if (phone.state.restricted && name === 'sms') {
      return 'blocked';
    }
    if (!(phone.state.restricted && name === 'notificationAccess')) {
      phone.setGranted(name, await phone.ask(name));
    }
    return 'asked';
  },
  async openAppInfo() {
    if (await phone.ask('appInfo')) {
      phone.change({restricted: false});
    }
  },
  isListenerConnected: () => phone.state.listenerConnected,
  reconnectListener: () => phone.change({listenerConnected: true}),
});

export const screenPortStandIns = (phone: BrowserPhone): ScreenPorts => ({
  display: displayStandIn(phone.state),
  files: filesStandIn,
  permissions: permissionsStandIn(phone),
  shell: {
    onResume: subscribeTo(phone.resumeListeners),
    onNotificationTap: subscribeTo(phone.tapListeners),
    copyText: text => navigator.clipboard.writeText(text),
  },
  sourceUrl: 'https://example.org/recado',
});
