import Clipboard from '@react-native-clipboard/clipboard';
import {AppState} from 'react-native';

import type {Shell} from '@recado/lib/ports';

import {NativeNotifier} from './specs/NativeNotifier';

function onResume(listener: () => void) {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}

export const shell: Shell = {
  onResume,

  onNotificationTap(listener) {
    function reportTap() {
      const channel = NativeNotifier.takeTappedChannel();
      if (channel === 'forwarded' || channel === 'sent') {
        listener(channel);
      }
    }
    reportTap();
    // Android resumes the activity after every tap, even if it was in front.
    return onResume(reportTap);
  },

  copyText: text => Clipboard.setString(text),
};
