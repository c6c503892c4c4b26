interface FeedEvent {
  id: string;
  /** When the phone got it, by the phone's clock. */
  receivedAt: number;
}

/** Keeps each event, across restarts, until it is acknowledged. */
export interface Feed<Event extends FeedEvent> {
  /** Oldest first. */
  pending(): Promise<Event[]>;
  acknowledge(id: string): Promise<void>;
}

export interface SmsEvent extends FeedEvent {
  /** Empty when the network withheld it. */
  from: string;
  body: string;
  /** The network's timestamp. */
  stamp: number;
}

interface ChatEntry {
  /** Empty when the entry names no author. */
  sender: string;
  text: string;
  stamp: number;
  fromSelf: boolean;
}

export interface NotificationEvent extends FeedEvent {
  package: string;
  title: string;
  text: string;
  isGroupSummary: boolean;
  ongoing: boolean;
  /** Android replaced the content, because it holds a passcode. */
  redacted: boolean;
  /** Empty when the notification has no message list. */
  messages: ChatEntry[];
}

export type SmsFeed = Feed<SmsEvent>;

/** Carries notifications of the apps in `config/messaging-apps.json` only. */
export type NotificationFeed = Feed<NotificationEvent>;
