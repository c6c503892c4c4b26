export type HistoryKind = 'forwarded' | 'sent';

export interface LocalNotification {
  /** Posting the same id again updates the notification. */
  id: string;
  /** Its notification channel, and the history that a tap opens. */
  kind: HistoryKind;
  /** What Android's settings call that channel. */
  channelName: string;
  title: string;
  text: string;
}

export interface PushGateway {
  post(notification: LocalNotification): void;
}
