import type {Engine} from '@recado/lib/engine';
import type {NotificationEvent, StorageAreas} from '@recado/lib/ports';
import {MINUTE} from '@recado/lib/time/durations';

import messagingApps from '../../config/messaging-apps.json';
import {enginePortStandIns, randomId} from '../standIns/enginePorts';
import {memoryStorage} from '../standIns/storage';
import {AppProcess, type PortObserver} from './process';
import type {PhoneState} from './state';

const BACKSTOP_DELAY = 5 * MINUTE;

export type Chat = Pick<NotificationEvent, 'title' | 'text'> &
  Partial<Omit<NotificationEvent, 'id' | 'receivedAt'>>;

interface Hardware {
  storage: StorageAreas;
  /** Time that passes by itself. With a constant, only `wait` moves the clock. */
  timeSource(): number;
  /** Calls back once every pending promise has run. */
  nextTurn(callback: () => void): void;
}

/** Android's part: it delivers events, fires alarms and starts the app. */
export class VirtualPhone {
  readonly storage: StorageAreas;
  wakes = 0;
  diesAfterNextSend = false;
  onPortCall: PortObserver | null = null;
  private process: AppProcess | null = null;

  constructor(
    readonly state: PhoneState,
    private readonly hardware: Hardware = {
      storage: {setup: memoryStorage(), activity: memoryStorage()},
      timeSource: () => 0,
      nextTurn: callback => setImmediate(callback),
    },
  ) {
    this.storage = hardware.storage;
  }

  /** The running app, started if need be. */
  get app(): Engine {
    return this.runningProcess().engine;
  }

  get nextAlarm(): number | null {
    const {alarmAt, backstopAt} = this.state;
    const next = Math.min(alarmAt ?? Infinity, backstopAt ?? Infinity);
    return next === Infinity ? null : next;
  }

  now(): number {
    return this.hardware.timeSource() + this.state.clockOffset;
  }

  /** Resolves when the app has done all it can without time passing. */
  wake(): Promise<void> {
    const process = this.runningProcess();
    this.wakes++;
    this.state.backstopAt = this.now() + BACKSTOP_DELAY;
    Promise.resolve()
      .then(() => process.engine.wake())
      .then(() => {
        if (process.isAlive) {
          this.state.backstopAt = null;
        }
      })
      // An app that cannot start leaves the backstop to try again.
      .catch(() => {});
    return this.settle();
  }

  settle(): Promise<void> {
    return new Promise(resolve => this.hardware.nextTurn(resolve));
  }

  receiveSms(from: string, body: string, stamp = this.now()): Promise<void> {
    this.state.smsInbox.push({
      id: randomId(),
      receivedAt: this.now(),
      from,
      body,
      stamp,
    });
    return this.wake();
  }

  async postChat(chat: Chat): Promise<void> {
    const {granted, listenerConnected, notificationInbox} = this.state;
    const event: NotificationEvent = {
      id: randomId(),
      receivedAt: this.now(),
      package: 'com.google.android.apps.messaging',
      isGroupSummary: false,
      ongoing: false,
      redacted: false,
      messages: [],
      ...chat,
    };
    if (
      granted.notificationAccess &&
      listenerConnected &&
      messagingApps.includes(event.package)
    ) {
      notificationInbox.push(event);
      await this.wake();
    }
  }

  /** Lets time pass, with each alarm firing on time. */
  async wait(duration: number): Promise<void> {
    const end = this.now() + duration;
    for (
      let at = this.nextAlarm;
      at !== null && at <= end;
      at = this.nextAlarm
    ) {
      this.advanceTo(at);
      if (this.state.alarmAt === at) {
        this.state.alarmAt = null;
      }
      await this.wake();
    }
    this.advanceTo(end);
  }

  setClock(instant: number): Promise<void> {
    this.state.clockOffset += instant - this.now();
    return this.wake();
  }

  setZone(zone: string): Promise<void> {
    this.state.zone = zone;
    return this.wake();
  }

  /** Switches the phone off for that long, then boots it. */
  switchOff(duration: number): Promise<void> {
    this.kill();
    this.state.alarmAt = null;
    this.state.clockOffset += duration;
    this.state.uptimeOffset = -this.hardware.timeSource();
    this.state.bootCount++;
    return this.wake();
  }

  kill(): void {
    if (this.process) {
      this.process.isAlive = false;
      this.process = null;
    }
  }

  onTextLeft(): void {
    if (this.diesAfterNextSend) {
      this.diesAfterNextSend = false;
      this.kill();
    }
  }

  private advanceTo(instant: number): void {
    const gap = Math.max(0, instant - this.now());
    this.state.clockOffset += gap;
    this.state.uptimeOffset += gap;
  }

  private runningProcess(): AppProcess {
    return (this.process ??= new AppProcess(
      enginePortStandIns(this),
      (call, args) => this.onPortCall?.(call, args),
    ));
  }
}
