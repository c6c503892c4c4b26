import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  offsetAt(instant: number): number;
  uptime(): number;
  bootCount(): number;
}

export const NativeClock =
  TurboModuleRegistry.getEnforcing<Spec>('RecadoClock');
