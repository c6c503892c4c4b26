import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {observer} from 'mobx-react-lite';

import type {
  StackRoutes,
  TabRoutes,
} from '@recado/components/navigation/routes';
import {TabBar} from '@recado/components/navigation/TabBar';
import {useServices} from '@recado/hooks/useServices';

import {HistoryPage} from './history/HistoryPage';
import {OnboardingPage} from './onboarding/OnboardingPage';
import {PermissionsPage} from './onboarding/PermissionsPage';
import {RedirectPage} from './redirect/RedirectPage';
import {RuleEditorPage} from './redirect/RuleEditorPage';
import {ScheduleEditorPage} from './schedule/ScheduleEditorPage';
import {SchedulePage} from './schedule/SchedulePage';
import {DiagnosticsPage} from './settings/DiagnosticsPage';
import {PrivacyPage} from './settings/PrivacyPage';
import {SettingsPage} from './settings/SettingsPage';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

const NO_HEADER = {headerShown: false};

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

function Tabs() {
  return (
    <Tab.Navigator screenOptions={NO_HEADER} tabBar={renderTabBar}>
      <Tab.Screen name="Redirect" component={RedirectPage} />
      <Tab.Screen name="Schedule" component={SchedulePage} />
      <Tab.Screen
        name="History"
        component={HistoryPage}
        initialParams={{kind: 'forwarded'}}
      />
      <Tab.Screen name="Settings" component={SettingsPage} />
    </Tab.Navigator>
  );
}

export const Routes = observer(() => {
  const {settings} = useServices();
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      {settings.current.onboarded ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="RuleEditor" component={RuleEditorPage} />
          <Stack.Screen name="ScheduleEditor" component={ScheduleEditorPage} />
          <Stack.Screen name="Permissions" component={PermissionsPage} />
          <Stack.Screen name="Privacy" component={PrivacyPage} />
          <Stack.Screen name="Diagnostics" component={DiagnosticsPage} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingPage} />
      )}
    </Stack.Navigator>
  );
});
