import {createEngine, type Engine} from '@recado/lib/engine';
import type {EnginePorts} from '@recado/lib/ports';

/** Sees each port call, such as `setup.set`, before it runs. May throw. */
export type PortObserver = (call: string, args: unknown[]) => void;

/** One life of the app. Once it is killed, nothing it does reaches the phone. */
export class AppProcess {
  isAlive = true;
  private started: Engine | undefined;

  constructor(
    private readonly ports: EnginePorts,
    private readonly observe: PortObserver,
  ) {}

  get engine(): Engine {
    return (this.started ??= createEngine(this.fenced('', this.ports)));
  }

  private fenced<Port extends object>(name: string, port: Port): Port {
    const members = Object.entries(port).map(([key, member]) => [
      key,
      typeof member === 'function'
        ? (...args: unknown[]) => {
            this.admit(`${name}.${key}`, args);
            return member(...args);
          }
        : this.fenced(key, member),
    ]);
    return Object.fromEntries(members);
  }

  private admit(call: string, args: unknown[]): void {
    if (this.isAlive) {
      this.observe(call, args);
    }
    if (!this.isAlive) {
      throw new Error('The process was killed');
    }
  }
}
