import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  uses24HourClock(): boolean;
  /** A colour of `android.R.color` as `#RRGGBB`; null before Android 12. */
  systemColor(name: string): string | null;
  setLightSystemBars(light: boolean): void;
}

export const NativeDisplay =
  TurboModuleRegistry.getEnforcing<Spec>('RecadoDisplay');
