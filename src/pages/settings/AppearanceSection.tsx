import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';

import {Section} from '@recado/components/common/atoms';
import {useServices} from '@recado/hooks/useServices';
import {LANGUAGE_CHOICES, THEME_CHOICES} from '@recado/lib/settings/schema';

import {ChoiceRow} from './ChoiceRow';
import {SettingSwitch} from './SettingSwitch';

export const AppearanceSection = observer(() => {
  const {t} = useTranslation();
  const {settings, phone} = useServices();
  return (
    <Section title={t('settings.appearance')}>
      <ChoiceRow
        icon="contrast"
        label={t('settings.theme')}
        options={THEME_CHOICES.map(value => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={settings.current.theme}
        onChange={theme => settings.update({theme})}
      />
      <SettingSwitch
        name="dynamicColor"
        icon="palette"
        label={t('settings.dynamicColor')}
        hint={phone.systemColors() ? undefined : t('settings.noDynamicColor')}
      />
      <ChoiceRow
        icon="translate"
        label={t('settings.language')}
        options={LANGUAGE_CHOICES.map(value => ({
          value,
          label: t(`settings.languages.${value}`),
        }))}
        value={settings.current.language}
        onChange={language => settings.update({language})}
      />
    </Section>
  );
});
