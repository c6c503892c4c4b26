import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  isGranted(name: string): boolean | null;
  /** What to prompt for. Empty when only a settings page can grant it. */
  runtimePermissions(name: string): string[];
  /** False when this phone has no such page. */
  openSettings(name: string): Promise<boolean>;
  openAppInfo(): void;
  isListenerConnected(): boolean;
  reconnectListener(): void;
}

export const NativePermissions =
  TurboModuleRegistry.getEnforcing<Spec>('RecadoPermissions');
