import type {NavigatorScreenParams} from '@react-navigation/native';

import type {HistoryKind} from '@recado/lib/ports';
import type {RuleDraft} from '@recado/lib/rules/schema';

import type {IconName} from '../common/atoms';

export type TabRoutes = {
  Redirect: undefined;
  Schedule: undefined;
  History: {kind: HistoryKind};
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  RuleEditor: {id?: string; preset?: Partial<RuleDraft>};
  ScheduleEditor: {id?: string; enable?: boolean};
  Permissions: undefined;
  Privacy: undefined;
  Diagnostics: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

export const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Redirect: 'alt-route',
  Schedule: 'schedule-send',
  History: 'history',
  Settings: 'settings',
};
