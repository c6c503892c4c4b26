import {observer} from 'mobx-react-lite';

import {Button, Section, SwitchRow} from '@recado/components/common/atoms';
import {PERMISSION_ICONS} from '@recado/pages/onboarding/permissionIcons';

import {NETWORKS, PERMISSIONS} from '../phone/state';
import {WALLPAPERS} from '../standIns/display';
import {Choice, keysOf} from './Choice';
import {usePanel} from './context';

const ZONES = {
  lisbon: 'Europe/Lisbon',
  saoPaulo: 'America/Sao_Paulo',
  kolkata: 'Asia/Kolkata',
};
const LOCALES = ['en-GB', 'en-US', 'pt-BR'];

export const NetworkSection = observer(() => {
  const {phone, state, t} = usePanel();
  return (
    <Section title={t('network.title')}>
      <Choice
        label={t('network.label')}
        options={NETWORKS}
        labelOf={network => t(`network.${network}`)}
        isChosen={network => network === state.network}
        onChoose={network => phone.change({network})}
      />
      <SwitchRow
        icon="public"
        label={t('network.roaming')}
        isOn={state.roaming === 'roaming'}
        onChange={isOn => phone.change({roaming: isOn ? 'roaming' : 'home'})}
      />
    </Section>
  );
});

export const PermissionsSection = observer(() => {
  const {phone, state, t} = usePanel();
  return (
    <Section title={t('translation:permissions.title')}>
      {PERMISSIONS.map(name => (
        <SwitchRow
          key={name}
          icon={PERMISSION_ICONS[name]}
          label={t(`translation:permissions.${name}.name`)}
          isOn={state.granted[name] ?? false}
          onChange={isOn => phone.setGranted(name, isOn)}
        />
      ))}
      <SwitchRow
        icon="link"
        label={t('system.listener')}
        isOn={state.listenerConnected}
        onChange={listenerConnected => phone.change({listenerConnected})}
      />
      <SwitchRow
        icon="lock"
        label={t('system.restricted')}
        hint={t('system.restrictedHint')}
        isOn={state.restricted}
        onChange={restricted => phone.change({restricted})}
      />
    </Section>
  );
});

export const SystemSection = observer(() => {
  const {phone, state, t} = usePanel();

  function damageRules() {
    phone.storage.setup.set(
      'setup/rules',
      (phone.storage.setup.get('setup/rules') ?? '[]').slice(0, -1),
    );
    location.reload();
  }

  return (
    <Section title={t('system.title')}>
      <Choice
        label={t('system.wallpaper')}
        options={keysOf(WALLPAPERS)}
        labelOf={name => t(`wallpapers.${name}`)}
        isChosen={name => WALLPAPERS[name] === state.wallpaper}
        onChoose={name => phone.change({wallpaper: WALLPAPERS[name]})}
      />
      <Choice
        label={t('system.zone')}
        options={keysOf(ZONES)}
        labelOf={name => t(`zones.${name}`)}
        isChosen={name => ZONES[name] === state.zone}
        onChoose={name => phone.change({zone: ZONES[name]})}
      />
      <Choice
        label={t('system.locale')}
        options={LOCALES}
        labelOf={locale => locale}
        isChosen={locale => locale === state.locale}
        onChoose={locale => phone.change({locale})}
      />
      <SwitchRow
        icon="schedule"
        label={t('system.hours24')}
        isOn={state.uses24HourClock}
        onChange={uses24HourClock => phone.change({uses24HourClock})}
      />
      <Button
        tone="plain"
        icon="report"
        label={t('system.damage')}
        onPress={damageRules}
      />
    </Section>
  );
});
