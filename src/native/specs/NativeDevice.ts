import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  locale(): string;
  newId(): string;
}

export const NativeDevice =
  TurboModuleRegistry.getEnforcing<Spec>('RecadoDevice');
