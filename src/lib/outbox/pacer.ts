import * as v from 'valibot';

import type {Cell, Database} from '../storage/database';
import {measureSms} from '../text/smsParts';
import {MINUTE} from '../time/durations';

const WINDOW = MINUTE;
const PARTS_PER_WINDOW = 30;

const sendSchema = v.object({at: v.number(), parts: v.number()});

/**
 * Past 30 parts a minute Android holds texts behind a dialog, and nobody taps
 * a dialog on a phone in a drawer.
 */
export class Pacer {
  private readonly sends: Cell<v.InferOutput<typeof sendSchema>[]>;

  constructor(db: Database) {
    this.sends = db.cell('activity/recentSends', v.array(sendSchema), () => []);
  }

  count(body: string, at: number): void {
    this.sends.set([...this.inWindow(at), {at, parts: measureSms(body).parts}]);
  }

  /** A text of over 30 parts fits once the window is empty. */
  whenFits(body: string, now: number): number {
    const newestFirst = this.inWindow(now).reverse();
    if (newestFirst.length === 0) {
      return now;
    }
    let room = PARTS_PER_WINDOW - measureSms(body).parts;
    for (const send of newestFirst) {
      room -= send.parts;
      if (room < 0) {
        return send.at + WINDOW;
      }
    }
    return now;
  }

  private inWindow(now: number) {
    return this.sends.get().filter(send => now - send.at < WINDOW);
  }
}
