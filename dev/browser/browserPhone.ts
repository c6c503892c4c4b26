import {createAtom} from 'mobx';

import type {HistoryKind, PermissionName} from '@recado/lib/ports';

import {newPhoneState, type PhoneState} from '../phone/state';
import {VirtualPhone} from '../phone/virtualPhone';
import {SAMPLE_CONTACTS} from '../samples';
import {WALLPAPERS} from '../standIns/display';
import {browserStorage} from '../standIns/storage';

const TICK = 250;
const STATE_KEY = 'phone';

const saved = browserStorage('recado:');

export interface SystemPrompt {
  subject: PermissionName | 'appInfo';
  answer(isAllowed: boolean): void;
}

const savedState = () =>
  newPhoneState({
    granted: {},
    contacts: SAMPLE_CONTACTS,
    wallpaper: WALLPAPERS.lagoon,
    zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    locale: Intl.DateTimeFormat().resolvedOptions().locale,
    ...JSON.parse(saved.get(STATE_KEY) ?? '{}'),
  });

/** The virtual phone on a ticking clock, kept in the browser's storage. */
export class BrowserPhone extends VirtualPhone {
  prompt: SystemPrompt | null = null;
  readonly resumeListeners = new Set<() => void>();
  readonly tapListeners = new Set<(kind: HistoryKind) => void>();
  private readonly changes = createAtom('phone');
  private readonly timer = setInterval(() => this.tick(), TICK);
  private readonly save = () =>
    saved.set(STATE_KEY, JSON.stringify(this.state));

  constructor() {
    super(savedState(), {
      storage: {
        setup: browserStorage('recado:setup:'),
        activity: browserStorage('recado:activity:'),
      },
      timeSource: Date.now,
      nextTurn: callback => setTimeout(callback),
    });
    window.addEventListener('pagehide', this.save);
  }

  /** Lets an observer follow the phone, whose state is plain data. */
  observe(): this {
    this.changes.reportObserved();
    return this;
  }

  /** As if the owner changed it in Android's settings and came back. */
  change(changes: Partial<PhoneState>): void {
    Object.assign(this.state, changes);
    this.resumeListeners.forEach(listener => listener());
    this.changes.reportChanged();
  }

  setGranted(name: PermissionName, isGranted: boolean): void {
    this.change({granted: {...this.state.granted, [name]: isGranted}});
  }

  async ask(subject: SystemPrompt['subject']): Promise<boolean> {
    const isAllowed = await new Promise<boolean>(answer => {
      this.prompt = {subject, answer};
      this.changes.reportChanged();
    });
    this.prompt = null;
    this.changes.reportChanged();
    return isAllowed;
  }

  reset(): void {
    clearInterval(this.timer);
    window.removeEventListener('pagehide', this.save);
    saved.keys().forEach(key => saved.remove(key));
    location.reload();
  }

  private tick(): void {
    this.wait(0);
    this.changes.reportChanged();
  }
}
