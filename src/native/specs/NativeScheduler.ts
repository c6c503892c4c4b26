import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  wakeAt(instant: number): void;
  cancelWake(): void;
  wakeNow(): void;
}

export const NativeScheduler =
  TurboModuleRegistry.getEnforcing<Spec>('RecadoScheduler');
