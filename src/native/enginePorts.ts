import {createDiagnosticsQueue} from '@recado/lib/diagnostics/queue';
import type {EnginePorts} from '@recado/lib/ports';

import {contacts} from './contacts';
import {device} from './device';
import {createFeeds} from './feeds';
import {push} from './push';
import {openStorage} from './storage';
import {roaming, sms} from './telephony';
import {clock, scheduler} from './time';

export function createEnginePorts(
  onFeedError: (error: Error) => void,
): EnginePorts {
  return {
    ...createFeeds(onFeedError),
    clock,
    contacts,
    device,
    diagnostics: createDiagnosticsQueue(openStorage('diagnostics')),
    push,
    roaming,
    scheduler,
    sms,
    storage: {setup: openStorage('setup'), activity: openStorage('activity')},
  };
}
