import {useEffect, useState, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Column} from '@recado/components/common/atoms';
import {Preferences} from '@recado/components/common/Preferences';
import {ServicesContext} from '@recado/hooks/useServices';
import type {Services} from '@recado/lib/services';
import {makeStyles, space, useTheme} from '@recado/theme';

import type {BrowserPhone} from '../browser/browserPhone';
import {ClockSection} from './ClockSection';
import {PhoneContext} from './context';
import {Intro} from './Intro';
import {OutputSections} from './OutputSections';
import {PromptDialog} from './PromptDialog';
import {ReceiveSection} from './ReceiveSection';
import {
  NetworkSection,
  PermissionsSection,
  SystemSection,
} from './SettingsSections';
import {StatusBar} from './StatusBar';

/** The same breakpoint as in page.css. */
const wideWindow = matchMedia('(min-width: 900px)');

function watchWidth(onChange: () => void) {
  wideWindow.addEventListener('change', onChange);
  return () => wideWindow.removeEventListener('change', onChange);
}

/** Everything around the app: the status bar, system prompts and the controls. */
export function Panel({
  phone,
  services,
}: {
  phone: BrowserPhone;
  services: Services;
}) {
  return (
    <PhoneContext value={phone}>
      <ServicesContext value={services}>
        <Preferences>
          <Surroundings />
        </Preferences>
      </ServicesContext>
    </PhoneContext>
  );
}

function Surroundings() {
  const styles = useStyles();
  const {colors} = useTheme();
  const {language} = useTranslation().i18n;
  const isWide = useSyncExternalStore(watchWidth, () => wideWindow.matches);
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    document.body.style.background = `color-mix(in srgb, ${colors.outline} 45%, ${colors.page})`;
    document.documentElement.lang = language;
  }, [colors, language]);
  return (
    <>
      <StatusBar
        isOpen={isOpen}
        onToggle={isWide ? null : () => setOpen(!isOpen)}
      />
      {(isWide || isOpen) && (
        <View id="controls" style={styles.panel}>
          <ScrollView contentContainerStyle={styles.content}>
            <Intro />
            <View style={styles.columns}>
              <Column style={styles.column}>
                <ReceiveSection />
                <OutputSections />
              </Column>
              <Column style={styles.column}>
                <ClockSection />
                <NetworkSection />
                <PermissionsSection />
                <SystemSection />
              </Column>
            </View>
          </ScrollView>
        </View>
      )}
      <PromptDialog />
    </>
  );
}

const useStyles = makeStyles(colors => ({
  panel: {overflow: 'hidden', backgroundColor: colors.page},
  content: {padding: 20},
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xl,
    rowGap: space.s,
  },
  column: {flexGrow: 1, flexShrink: 1, flexBasis: 320},
}));
