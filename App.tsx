import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {CrashScreen} from '@recado/components/common/CrashScreen';
import {Preferences} from '@recado/components/common/Preferences';
import {DialogProvider, ToastProvider} from '@recado/components/modals';
import {usePhoneWatch} from '@recado/hooks/usePhoneWatch';
import {ServicesContext, useServices} from '@recado/hooks/useServices';
import type {Services} from '@recado/lib/services';
import {Routes} from '@recado/pages/Routes';
import {makeStyles, useTheme} from '@recado/theme';

export function App({services}: {services: Services}) {
  return (
    <ServicesContext value={services}>
      <Preferences>
        <Window />
      </Preferences>
    </ServicesContext>
  );
}

function Window() {
  const styles = useStyles();
  const {scheme} = useTheme();
  const {ports, reporter} = useServices();
  usePhoneWatch();
  useEffect(() => {
    ports.display.styleSystemBars(scheme);
  }, [ports, scheme]);
  return (
    <GestureHandlerRootView style={styles.window}>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={error => reporter.error(error)}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <DialogProvider>
              <ToastProvider>
                <Navigation />
              </ToastProvider>
            </DialogProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
}

function Navigation() {
  const {ports} = useServices();
  const {scheme, colors} = useTheme();
  const navigation = useNavigationContainerRef();
  const [isReady, setReady] = useState(false);
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {...base, colors: {...base.colors, background: colors.page}};
  }, [scheme, colors]);
  useEffect(() => {
    if (isReady) {
      return ports.shell.onNotificationTap(kind =>
        navigation.navigate(
          'Tabs',
          {screen: 'History', params: {kind}},
          {pop: true},
        ),
      );
    }
  }, [ports, navigation, isReady]);
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={() => setReady(true)}>
      <Routes />
    </NavigationContainer>
  );
}

const useStyles = makeStyles(colors => ({
  window: {flex: 1, backgroundColor: colors.page},
}));
