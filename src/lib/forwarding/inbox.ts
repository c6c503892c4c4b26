import type {EnginePorts, Feed, NotificationEvent, SmsEvent} from '../ports';
import {type Arrival, arrivalsInNotification, arrivalsInSms} from './arrivals';
import type {Forwarder} from './forwarder';
import {CHAT_HOLD} from './sighting';

interface Waiting {
  receivedAt: number;
  readyAt: number;
  handle(): Promise<void>;
}

/**
 * Handles every event that is ready, and returns when the next one will be.
 * An event that is on hold, or that fails, simply stays in its feed.
 */
export async function drainInbox(
  {clock, smsFeed, notificationFeed}: EnginePorts,
  forwarder: Forwarder,
  onError: (error: unknown) => void,
): Promise<number | null> {
  async function waitingIn<Event extends SmsEvent | NotificationEvent>(
    feed: Feed<Event>,
    arrivalsIn: (event: Event) => Arrival[],
    hold: number,
  ): Promise<Waiting[]> {
    try {
      return (await feed.pending()).map(event => ({
        receivedAt: event.receivedAt,
        readyAt: event.receivedAt + hold,
        async handle() {
          for (const arrival of arrivalsIn(event)) {
            await forwarder.receive(arrival);
          }
          await feed.acknowledge(event.id);
        },
      }));
    } catch (error) {
      onError(error);
      return [];
    }
  }

  // Taken first, so that every SMS from a finished hold is in the list.
  const now = clock.now();
  const feeds = await Promise.all([
    waitingIn(smsFeed, arrivalsInSms, 0),
    waitingIn(notificationFeed, arrivalsInNotification, CHAT_HOLD),
  ]);
  let deadline: number | null = null;
  for (const event of feeds.flat().sort((a, b) => a.readyAt - b.readyAt)) {
    const hasHold = event.readyAt > event.receivedAt;
    const clockWasSetBack = event.receivedAt > clock.now();
    if (hasHold && event.readyAt > now && !clockWasSetBack) {
      deadline ??= event.readyAt;
    } else {
      await event.handle().catch(onError);
    }
  }
  return deadline;
}
