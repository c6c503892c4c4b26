import type {EnginePorts} from '../ports';
import type {SettingsStore} from '../settings/store';

/** A fixed list, so that no event name can carry the owner's data. */
type EventName =
  | 'rule saved'
  | 'schedule saved'
  | 'forward failed'
  | 'run failed'
  | 'backup imported'
  | 'data set aside'
  | 'error';

/** The only way into diagnostics. It never throws. */
export class Reporter {
  constructor(
    private readonly ports: Pick<EnginePorts, 'device' | 'diagnostics'>,
    private readonly settings: SettingsStore,
  ) {}

  event(name: EventName, stack: string[] = []): void {
    const {device, diagnostics} = this.ports;
    try {
      if (this.settings.current.diagnostics) {
        diagnostics.track({
          name,
          appVersion: device.appVersion(),
          osVersion: device.osVersion(),
          stack,
        });
      }
    } catch {
      // There is nowhere left to report a failure to report.
    }
  }

  error(error: unknown): void {
    this.event('error', framesOf(error));
  }

  /** Runs what may fail without harm; gives undefined if it does. */
  attempt<Result>(action: () => Result): Result | undefined {
    try {
      return action();
    } catch (error) {
      this.error(error);
      return undefined;
    }
  }

  setEnabled(diagnostics: boolean): void {
    if (!diagnostics) {
      this.ports.diagnostics.clear();
    }
    this.settings.update({diagnostics});
  }
}

/** An error's message can quote a number or a text, even over several lines. */
function framesOf(error: unknown): string[] {
  if (!(error instanceof Error)) {
    return [];
  }
  const messageLines = new Set(error.message.split('\n'));
  return (error.stack ?? '')
    .split('\n')
    .filter(line => /^\s+at .*:\d+\)?$/.test(line) && !messageLines.has(line))
    .map(line => line.trim());
}
