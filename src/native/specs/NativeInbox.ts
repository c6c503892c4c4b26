import {TurboModuleRegistry, type TurboModule} from 'react-native';

type InboxEntry = {id: string; json: string};

export interface Spec extends TurboModule {
  /** The entries of the `sms` or the `chat` feed, oldest first. */
  pending(feed: string): Promise<InboxEntry[]>;
  remove(id: string): Promise<void>;
}

export const NativeInbox =
  TurboModuleRegistry.getEnforcing<Spec>('RecadoInbox');
