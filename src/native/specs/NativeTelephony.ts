import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Android's result code for each part; null without the permission. */
  send(number: string, body: string): Promise<number[] | null>;
  /** Null without Phone State, or without a SIM. */
  isRoaming(): boolean | null;
}

export const NativeTelephony =
  TurboModuleRegistry.getEnforcing<Spec>('RecadoTelephony');
