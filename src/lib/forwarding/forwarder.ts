import type {Core} from '../core';
import type {Outbox} from '../outbox/outbox';
import {type ForwardEntry, untried} from '../outbox/schema';
import {lookUpSender, type Message, type Sender} from '../rules/message';
import type {Rule} from '../rules/schema';
import {DAY} from '../time/durations';
import type {Arrival} from './arrivals';
import {decide, type Verdict} from './decide';
import {type ForwardOrigin, roamingNow} from './forwardOrigin';
import type {LastText} from './lastText';
import {type Sighting, sightingOf} from './sighting';

/** Takes each message from its arrival to its verdict or its outbox entry. */
export class Forwarder {
  constructor(
    private readonly core: Core,
    private readonly outbox: Outbox,
    private readonly origin: ForwardOrigin,
  ) {}

  /** What would become of the message now. Sends and stores nothing. */
  judge(message: Message): Verdict {
    const {rules, settings, seen} = this.core;
    return decide(message, rules.items, {
      settings: settings.current,
      roaming: roamingNow(this.core),
      isEcho: seen.isEcho(message.body),
      isAtLimit: seen.isAtLimit(message.sender),
    });
  }

  /** If Contacts fails, the sender stays as it would with Contacts denied. */
  identify(sender: Sender): Promise<Sender> {
    return lookUpSender(sender, this.core.ports.contacts).catch(error => {
      this.core.reporter.error(error);
      return sender;
    });
  }

  /** Safe to repeat: all that a message changes is stored in one commit. */
  async receive(bare: Arrival): Promise<void> {
    const {db, steady, seen} = this.core;
    const {channel, stamp, receivedAt} = bare;
    if (channel === 'rcs' && stamp !== null && receivedAt - stamp > DAY) {
      return;
    }
    const at = Math.min(steady.fromInstant(receivedAt), steady.now());
    const sighting = sightingOf(bare, at);
    const repeat = seen.findRepeat(sighting);
    if (repeat) {
      // Reposts are routine, and so is rereading an event after a kill.
      if (channel === 'sms' && repeat.receivedAt !== receivedAt) {
        this.noteFate(bare, 'duplicate');
      }
      return;
    }
    const sender = await this.identify(bare.sender);
    db.commit(() =>
      this.admit({...bare, sender}, {...sighting, addresses: sender.addresses}),
    );
  }

  private admit(arrival: Arrival, sighting: Sighting): void {
    const {seen} = this.core;
    const isSms = arrival.channel === 'sms';
    const isCopy = arrival.redacted
      ? seen.hasSmsAround(sighting)
      : seen.pairOff(sighting, arrival.body);
    if (isCopy) {
      seen.add(sighting);
      if (isSms) {
        this.noteFate(arrival, 'duplicate');
      }
      return;
    }
    const verdict = this.judge(arrival);
    const wasTaken = verdict.text !== null || verdict.reason === 'loop';
    seen.add(
      {...sighting, unpaired: isSms || (wasTaken && !arrival.redacted)},
      verdict.reason === 'forward' ? verdict.text : null,
    );
    this.carryOut(verdict, arrival, sighting.at);
  }

  private carryOut(verdict: Verdict, arrival: Arrival, at: number): void {
    if (verdict.text === null) {
      this.noteFate(arrival, verdict.reason, verdict.rule?.id);
      return;
    }
    const entry: ForwardEntry = {
      kind: 'forward',
      id: arrival.id,
      to: verdict.rule.targetNumber,
      body: verdict.text,
      facts: factsOf(arrival, verdict.rule),
      ...untried(at),
    };
    this.noteFate(arrival, 'queued', verdict.rule.id, entry.id);
    if (verdict.reason === 'forward') {
      this.outbox.add([entry]);
    } else {
      this.origin.record(entry, verdict.reason, null);
    }
  }

  private noteFate(
    {receivedAt, sender}: Arrival,
    fate: LastText['fate'],
    ruleId: string | null = null,
    entryId: string | null = null,
  ): void {
    this.core.lastText.set({
      receivedAt,
      sender: sender.name ?? sender.label,
      fate,
      ruleId,
      entryId,
    });
  }
}

function factsOf(
  {channel, sender}: Message,
  rule: Rule,
): ForwardEntry['facts'] {
  const {matchType, matchValue, contactName, bodyContains} = rule;
  return {
    channel,
    sender: sender.label,
    senderName: sender.name,
    ruleId: rule.id,
    ruleName: rule.name ?? '',
    matcher: {matchType, matchValue, contactName, bodyContains},
  };
}
