import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {Icon, ListRow, Section} from '@recado/components/common/atoms';
import {useToast} from '@recado/components/modals';
import {useServices} from '@recado/hooks/useServices';

export function AboutSection() {
  const {t} = useTranslation();
  const {sourceUrl, shell, device} = useServices().ports;
  const toast = useToast();

  const open = () =>
    Linking.openURL(sourceUrl).catch(() => toast(t('settings.noBrowser')));
  const copy = () => {
    shell.copyText(sourceUrl);
    toast(t('settings.sourceCopied'));
  };

  return (
    <Section title={t('settings.about')}>
      {sourceUrl ? (
        <>
          <ListRow
            icon="code"
            label={t('settings.source')}
            hint={sourceUrl}
            trailing={<Icon name="open-in-new" />}
            onPress={open}
          />
          <ListRow
            icon="content-copy"
            label={t('settings.copySource')}
            trailing={null}
            onPress={copy}
          />
        </>
      ) : (
        <ListRow
          icon="code"
          label={t('settings.source')}
          hint={t('settings.noSource')}
        />
      )}
      <ListRow
        icon="info-outline"
        label={t('settings.version')}
        value={device.appVersion()}
      />
    </Section>
  );
}
