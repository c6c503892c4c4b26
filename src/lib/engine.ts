import {createCore} from './core';
import {Forwarder} from './forwarding/forwarder';
import {ForwardOrigin} from './forwarding/forwardOrigin';
import {Outbox} from './outbox/outbox';
import type {EnginePorts} from './ports';
import {ScheduleRunner} from './schedules/runner';
import {RunOrigin} from './schedules/runOrigin';
import {createWake} from './wake';

/** Everything that works with no screen open. One per process. */
export function createEngine(ports: EnginePorts) {
  const core = createCore(ports);
  const origins = {forward: new ForwardOrigin(core), run: new RunOrigin(core)};
  const outbox = new Outbox({...core, sms: ports.sms, origins});
  const forwarder = new Forwarder(core, outbox, origins.forward);
  const runner = new ScheduleRunner(core, outbox, origins.run);
  const wake = createWake({core, outbox, forwarder, runner});
  return {...core, outbox, forwarder, wake};
}

export type Engine = ReturnType<typeof createEngine>;
