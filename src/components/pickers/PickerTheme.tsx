import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';
import {type ComponentProps, type ReactNode, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
} from 'react-native-paper';
import {en, pt, registerTranslation} from 'react-native-paper-dates';

import {fonts, type Theme, typography, useTheme} from '@recado/theme';

import type {IconName} from '../common/atoms';

const ICONS: Record<string, IconName> = {
  'chevron-left': 'chevron-left',
  'chevron-right': 'chevron-right',
  'menu-up': 'arrow-drop-up',
};

/** Paper names its icons after another font. */
const SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({name, color, size}) => (
    <MaterialIcons
      aria-hidden
      name={ICONS[name] ?? 'arrow-drop-down'}
      color={color}
      size={size}
    />
  ),
};

function toPaperTheme({scheme, colors}: Theme) {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const scale = configureFonts({
    config: {fontFamily: fonts.regular, fontWeight: '400'},
  });
  return {
    ...base,
    // The calendar writes its days in `bodySmall`.
    fonts: {...scale, bodySmall: {...scale.bodySmall, ...typography.body}},
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.soft,
      onPrimaryContainer: colors.onSoft,
      tertiaryContainer: colors.soft,
      onTertiaryContainer: colors.onSoft,
      surface: colors.page,
      onSurface: colors.text,
      surfaceVariant: colors.raised,
      onSurfaceVariant: colors.text,
      outline: colors.outline,
      elevation: {...base.colors.elevation, level3: colors.page},
    },
  };
}

/** Dresses the date and time pickers in the app's colours, font and language. */
export function PickerTheme({
  locale,
  children,
}: {
  locale: string;
  children: ReactNode;
}) {
  const {i18n} = useTranslation();
  const theme = useTheme();
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);
  // The pickers look their words up under the whole tag, such as `pt-BR`.
  registerTranslation(locale, i18n.language === 'pt' ? pt : en);
  return (
    <PaperProvider theme={paperTheme} settings={SETTINGS}>
      {children}
    </PaperProvider>
  );
}
