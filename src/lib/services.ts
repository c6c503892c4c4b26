import type {Engine} from './engine';
import {createPhoneStatus} from './phone/phoneStatus';
import type {ScreenPorts} from './ports';

/** What screens work with. They ask `Scheduler` for a wake, and never run one. */
export function createServices(
  engine: Omit<Engine, 'wake'>,
  screenPorts: ScreenPorts,
) {
  return {
    ...engine,
    ports: {...engine.ports, ...screenPorts},
    phone: createPhoneStatus(engine, screenPorts),
  };
}

export type Services = ReturnType<typeof createServices>;
