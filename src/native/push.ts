import type {PushGateway} from '@recado/lib/ports';

import {NativeNotifier} from './specs/NativeNotifier';

export const push: PushGateway = {
  post: ({id, kind, channelName, title, text}) =>
    NativeNotifier.post(id, kind, channelName, title, text),
};
