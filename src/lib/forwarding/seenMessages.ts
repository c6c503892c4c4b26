import type {Clock} from '../ports';
import type {Sender} from '../rules/message';
import type {Database} from '../storage/database';
import {PagedLog} from '../storage/pagedLog';
import {fingerprint} from '../text/fingerprint';
import {fold} from '../text/normalise';
import {parseNumbers} from '../text/phoneNumber';
import {DAY} from '../time/durations';
import type {SteadyClock} from '../time/steadyClock';
import {FROM} from './outgoingText';
import {
  bestTwin,
  explainsRedaction,
  isRepeat,
  type Sighting,
  sightingSchema,
} from './sighting';

/** Forwards from one sender in any 24 hours. */
export const DAILY_LIMIT = 100;

const PAGE_SIZE = 10;

/** The same for a person's SMS and chats. */
const identityOf = ({addresses, label}: Omit<Sender, 'name'>) =>
  parseNumbers(addresses)[0]?.tail ?? fold(label);

/** The last day's messages, against duplicates, loops and runaway bills. */
export class SeenMessages {
  private readonly log: PagedLog<Sighting>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly steady: SteadyClock,
  ) {
    this.log = new PagedLog(db, 'activity/seen', sightingSchema, PAGE_SIZE);
  }

  add(sighting: Sighting, forwardedAs: string | null = null): void {
    const text = forwardedAs?.trimEnd();
    this.log.append(
      text
        ? {
            ...sighting,
            outgoing: {length: text.length, text: fingerprint(text)},
            countsFor: identityOf(sighting),
          }
        : sighting,
    );
  }

  findRepeat(sighting: Sighting): Sighting | undefined {
    return this.log.select(old => isRepeat(sighting, old), 1)[0];
  }

  hasSmsAround(chat: Sighting): boolean {
    return this.log.select(old => explainsRedaction(chat, old), 1).length > 0;
  }

  /** Uses up the message's copy from the other channel, if one came. */
  pairOff(sighting: Sighting, body: string): boolean {
    const candidates = this.log.select(
      old =>
        old.opening === sighting.opening &&
        old.unpaired &&
        old.channel !== sighting.channel,
    );
    const twin = bestTwin(sighting, body, candidates);
    if (twin) {
      this.log.replace(old => old === twin, {...twin, unpaired: false});
    }
    return twin !== undefined;
  }

  /** Whether the text ends with the whole of one that this phone forwarded. */
  isEcho(body: string): boolean {
    const text = body.trimEnd();
    const endsWith = ({outgoing}: Sighting) =>
      outgoing !== null &&
      outgoing.length <= text.length &&
      outgoing.text === fingerprint(text.slice(-outgoing.length));
    return text.includes(FROM) && this.today(endsWith).length > 0;
  }

  isAtLimit(sender: Sender): boolean {
    return this.countedFor(identityOf(sender)).length >= DAILY_LIMIT;
  }

  /** A sender whose messages are being held back. */
  get senderAtLimit(): {identity: string; label: string} | null {
    const counts = new Map<string, number>();
    for (const {countsFor: identity, label} of this.today(() => true)) {
      if (identity !== null) {
        counts.set(identity, (counts.get(identity) ?? 0) + 1);
        if (counts.get(identity) === DAILY_LIMIT) {
          return {identity, label};
        }
      }
    }
    return null;
  }

  liftLimit(identity: string): void {
    this.db.commit(() => {
      for (const counted of this.countedFor(identity)) {
        this.log.replace(old => old === counted, {...counted, countsFor: null});
      }
    });
  }

  /** A chat stays until its own timestamp is too old for it to be forwarded. */
  forgetOld(): void {
    const arrivedBefore = this.steady.now() - DAY;
    const stampedBefore = this.clock.now() - DAY;
    this.log.remove(
      ({at, channel, stamp}) =>
        at < arrivedBefore &&
        (channel === 'sms' || (stamp ?? 0) < stampedBefore),
    );
  }

  private countedFor(identity: string): Sighting[] {
    return this.today(old => old.countsFor === identity);
  }

  private today(accepts: (sighting: Sighting) => boolean): Sighting[] {
    const since = this.steady.now() - DAY;
    return this.log.select(old => old.at > since && accepts(old));
  }
}
