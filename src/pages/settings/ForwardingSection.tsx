import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';

import {Notice, Section, TextField} from '@recado/components/common/atoms';
import {useAttempt, useGrant} from '@recado/components/modals';
import {useServices} from '@recado/hooks/useServices';
import {outgoingText} from '@recado/lib/forwarding/outgoingText';
import {PREFIX_LIMIT} from '@recado/lib/settings/schema';
import {measureSms} from '@recado/lib/text/smsParts';

import {SettingSwitch} from './SettingSwitch';

export const ForwardingSection = observer(() => {
  const {t} = useTranslation();
  const {settings, phone} = useServices();
  const attempt = useAttempt();
  const grant = useGrant();
  const {prefix, allowRoaming, notifyOnForward} = settings.current;
  const {unicodeCause} = measureSms(prefix);

  /** Says so where a setting can have no effect. */
  const noticeIfLacking = (name: 'phoneState' | 'postNotifications') =>
    phone.lacks(name) && (
      <Notice
        text={t(`settings.lacking.${name}`)}
        action={{
          label: t('permissions.grant', {name: t(`permissions.${name}.name`)}),
          onPress: () => grant(name),
        }}
      />
    );

  return (
    <Section title={t('settings.forwarding')}>
      <SettingSwitch
        name="prefixEnabled"
        icon="short-text"
        label={t('settings.addPrefix')}
        hint={outgoingText(
          t('settings.sampleSender'),
          t('settings.sampleBody'),
          settings.current,
        )}
      />
      <TextField
        label={t('settings.prefix')}
        maxLength={PREFIX_LIMIT}
        autoCorrect={false}
        value={prefix}
        hint={
          unicodeCause && t('scheduleEditor.unicode', {character: unicodeCause})
        }
        onChangeText={text => attempt(() => settings.update({prefix: text}))}
      />
      <SettingSwitch
        name="allowRoaming"
        icon="public"
        label={t('settings.allowRoaming')}
      />
      {!allowRoaming && noticeIfLacking('phoneState')}
      <SettingSwitch
        name="notifyOnForward"
        icon="notifications"
        label={t('settings.notify')}
      />
      {notifyOnForward && noticeIfLacking('postNotifications')}
    </Section>
  );
});
