import {observer} from 'mobx-react-lite';
import {type ReactNode, useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';

import {resolveLanguage} from '@i18n/languages';
import {translations} from '@i18n/translations';
import {useServices} from '@recado/hooks/useServices';
import {paletteFor, type Theme, ThemeContext} from '@recado/theme';

/** Hands down the theme and the language that the settings and the phone ask for. */
export const Preferences = observer(({children}: {children: ReactNode}) => {
  const {settings, phone} = useServices();
  const chosen = settings.current;

  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen.theme === 'system' ? systemScheme : chosen.theme;
  const systemColors = chosen.dynamicColor ? phone.systemColors() : null;
  const theme = useMemo(
    (): Theme => ({scheme, colors: paletteFor(scheme, systemColors)}),
    [scheme, systemColors],
  );

  const language = resolveLanguage(chosen.language, phone.locale());
  const i18n = useMemo(
    () => translations().cloneInstance({lng: language}),
    [language],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>{children}</ThemeContext>
    </I18nextProvider>
  );
});
