import {describeRefusal, readBackup} from '@recado/lib/backup/read';
import {type ImportMode, restoreBackup} from '@recado/lib/backup/restore';
import {DAY, HOUR, MINUTE, SECOND} from '@recado/lib/time/durations';
import {toIso} from '@recado/lib/time/localTime';

import {newPhoneState} from '../phone/state';
import {VirtualPhone} from '../phone/virtualPhone';
import {applySetUp} from './setUp';
import type {PhoneChange, Scenario, Step} from './types';

const UNITS: Record<string, number> = {s: SECOND, m: MINUTE, h: HOUR, d: DAY};

function parseDuration(text: string): number {
  const duration = Number(text.slice(0, -1)) * (UNITS[text.slice(-1)] ?? NaN);
  if (!(duration >= 0)) {
    throw new Error(`"${text}" is not a duration such as 90s, 5m, 2h or 1d`);
  }
  return duration;
}

function parseInstant(text: string): number {
  const instant = Date.parse(text);
  if (Number.isNaN(instant)) {
    throw new Error(`"${text}" is not an instant such as 2027-01-11T08:00:00Z`);
  }
  return instant;
}

/** Does to a virtual phone what a scenario's steps say. */
export class Player {
  readonly phone: VirtualPhone;
  private readonly importErrors: {message: string}[] = [];
  private readonly refusedSchedules: ReturnType<typeof applySetUp>;

  constructor(scenario: Scenario) {
    const {
      start = '2027-01-11T08:00:00Z',
      zone = 'Europe/Lisbon',
      contacts = [],
    } = scenario;
    this.phone = new VirtualPhone(
      newPhoneState({clockOffset: parseInstant(start), zone, contacts}),
    );
    this.refusedSchedules = applySetUp(this.phone.app, scenario);
  }

  async run(steps: Step[]): Promise<void> {
    await this.phone.settle();
    for (const step of steps) {
      await this.take(step);
      await this.phone.settle();
    }
  }

  outcome() {
    const {app, state} = this.phone;
    const dated = <Event extends {at: number}>(event: Event) => ({
      ...event,
      at: toIso(event.at),
    });
    return {
      sent: state.sent.map(dated),
      attempts: state.attempts.map(dated),
      notifications: state.notifications.map(({title, text}) => ({
        text: `${title}\n${text}`,
      })),
      forwardLog: app.forwardLog.newest().reverse(),
      sentLog: app.sentLog.newest().reverse(),
      rules: app.rules.items,
      schedules: app.schedules.items,
      categories: [...app.rules.categories, ...app.schedules.categories],
      settings: app.settings.current,
      importErrors: this.importErrors,
      refusedSchedules: this.refusedSchedules,
    };
  }

  private async take(step: Step): Promise<void> {
    const {phone} = this;
    if ('sms' in step) {
      const {from, body, stamp} = step.sms;
      await phone.receiveSms(
        from,
        body,
        stamp ? parseInstant(stamp) : undefined,
      );
    } else if ('chat' in step) {
      const messages = (step.chat.messages ?? []).map(
        ({sender, text, stamp, fromSelf = false}) => ({
          sender: sender ?? '',
          text,
          stamp: parseInstant(stamp),
          fromSelf,
        }),
      );
      await phone.postChat({title: '', text: '', ...step.chat, messages});
    } else if ('wait' in step) {
      await phone.wait(parseDuration(step.wait));
    } else if ('off' in step) {
      await phone.switchOff(parseDuration(step.off));
    } else if ('restart' in step && step.restart === 'now') {
      phone.kill();
      await phone.wake();
    } else if ('restart' in step) {
      phone.diesAfterNextSend = true;
    } else if ('phone' in step) {
      this.change(step.phone);
    } else {
      await this.actAsOwner(step);
      // Opening the app wakes it, which matters if its process had died.
      await phone.wake();
    }
  }

  private async actAsOwner(step: Step): Promise<void> {
    const {settings, rules, schedules} = this.phone.app;
    if ('settings' in step) {
      settings.update(step.settings);
    } else if ('toggle' in step) {
      const {id, enabled} = step.toggle;
      (rules.find(id) ? rules : schedules).setEnabled(id, enabled);
    } else if ('import' in step) {
      await this.importFile(step.import.text, step.import.mode);
    } else {
      throw new Error(`Unknown step: ${JSON.stringify(step)}`);
    }
  }

  private change({
    smsPermission,
    contactsPermission,
    zone,
    clock,
    ...radio
  }: PhoneChange): void {
    const {granted} = Object.assign(this.phone.state, radio);
    granted.sms = smsPermission ?? granted.sms;
    granted.contacts = contactsPermission ?? granted.contacts;
    if (zone) {
      this.phone.setZone(zone);
    }
    if (clock) {
      this.phone.setClock(parseInstant(clock));
    }
  }

  private async importFile(text: string, mode: ImportMode): Promise<void> {
    const {app} = this.phone;
    const {backup, refusal} = await readBackup({
      size: Buffer.byteLength(text),
      read: async () => text,
    });
    if (backup) {
      restoreBackup(app, backup, mode);
    } else {
      this.importErrors.push({
        message: describeRefusal(app.translator(), refusal),
      });
    }
  }
}

export async function play(scenario: Scenario) {
  const player = new Player(scenario);
  await player.run([...(scenario.steps ?? []), {wait: '10s'}]);
  return player.outcome();
}
