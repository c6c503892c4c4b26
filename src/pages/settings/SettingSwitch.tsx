import {observer} from 'mobx-react-lite';

import {type IconName, SwitchRow} from '@recado/components/common/atoms';
import {useAttempt} from '@recado/components/modals';
import {useServices} from '@recado/hooks/useServices';

interface Props {
  name: 'prefixEnabled' | 'allowRoaming' | 'notifyOnForward' | 'dynamicColor';
  icon: IconName;
  label: string;
  hint?: string;
}

export const SettingSwitch = observer(({name, ...row}: Props) => {
  const {settings} = useServices();
  const attempt = useAttempt();
  return (
    <SwitchRow
      {...row}
      isOn={settings.current[name]}
      onChange={isOn => attempt(() => settings.update({[name]: isOn}))}
    />
  );
});
