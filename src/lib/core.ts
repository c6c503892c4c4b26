import {resolveLanguage} from '@i18n/languages';
import {translations} from '@i18n/translations';

import {Reporter} from './diagnostics/reporter';
import {LastTextStore} from './forwarding/lastText';
import {SeenMessages} from './forwarding/seenMessages';
import {ForwardLog} from './history/forwardLog';
import {SentLog} from './history/sentLog';
import {Notifier} from './notifications/notifier';
import type {EnginePorts} from './ports';
import {RuleStore} from './rules/store';
import {ScheduleStore} from './schedules/store';
import {SettingsStore} from './settings/store';
import {Database} from './storage/database';
import {SteadyClock} from './time/steadyClock';

/** The stores that screens and background work share. None reads until used. */
export function createCore(ports: EnginePorts) {
  const db: Database = new Database(ports.storage, () => {
    reporter.event('data set aside');
    notifier.dataSetAside();
  });
  const settings = new SettingsStore(db);
  const steady = new SteadyClock(db, ports.clock);
  const reporter = new Reporter(ports, settings);
  const translator = () =>
    translations().getFixedT(
      resolveLanguage(settings.current.language, ports.device.locale()),
    );
  const notifier = new Notifier(ports.push, translator, reporter);
  return {
    ports,
    db,
    steady,
    reporter,
    translator,
    notifier,
    settings,
    rules: new RuleStore(db, ports),
    schedules: new ScheduleStore(db, ports),
    forwardLog: new ForwardLog(db),
    sentLog: new SentLog(db),
    seen: new SeenMessages(db, ports.clock, steady),
    lastText: new LastTextStore(db),
  };
}

export type Core = ReturnType<typeof createCore>;
