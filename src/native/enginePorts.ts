import {createDiagnosticsQueue} from '@recado/lib/diagnostics/queue';
import type {EnginePorts} from '@recado/lib/ports';

import {contacts} from './contacts';
import {device} from './device';
import {notificationFeed, smsFeed} from './feeds';
import {push} from './push';
import {openStorage} from './storage';
import {roaming, sms} from './telephony';
import {clock, scheduler} from './time';

export function createEnginePorts(): EnginePorts {
  return {
    clock,
    contacts,
    device,
    diagnostics: createDiagnosticsQueue(openStorage('diagnostics')),
    notificationFeed,
    push,
    roaming,
    scheduler,
    sms,
    smsFeed,
    storage: {setup: openStorage('setup'), activity: openStorage('activity')},
  };
}
