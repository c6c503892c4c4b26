import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  post(
    tag: string,
    channel: string,
    channelName: string,
    title: string,
    text: string,
  ): void;
  /** The channel of the last notification tapped. Gives each tap once. */
  takeTappedChannel(): string | null;
}

export const NativeNotifier =
  TurboModuleRegistry.getEnforcing<Spec>('RecadoNotifier');
