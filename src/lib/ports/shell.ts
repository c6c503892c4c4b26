import type {HistoryKind} from './push';

type Unsubscribe = () => void;

/** What the system does around the app's window. */
export interface Shell {
  /** The app came back to the front, so the phone's settings may differ. */
  onResume(listener: () => void): Unsubscribe;
  /** Also reports the tap that launched the app. */
  onNotificationTap(listener: (kind: HistoryKind) => void): Unsubscribe;
  copyText(text: string): void;
}
