import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {IconName} from '@recado/components/common/atoms';
import {Banner} from '@recado/components/common/Banner';
import {useAttempt, useGrant} from '@recado/components/modals';
import {useServices} from '@recado/hooks/useServices';
import {DAILY_LIMIT} from '@recado/lib/forwarding/seenMessages';
import type {Blocker} from '@recado/lib/phone/blocker';

import {SetAsideSheet} from './SetAsideSheet';

const ICONS: Record<Blocker, IconName> = {
  sms: 'sms-failed',
  roaming: 'public-off',
  setAside: 'report',
  notificationAccess: 'speaker-notes-off',
  listener: 'link-off',
  limit: 'front-hand',
  battery: 'battery-alert',
};

export const BlockerBanner = observer(({blocker}: {blocker: Blocker}) => {
  const {t} = useTranslation();
  const {settings, seen, phone, ports} = useServices();
  const grant = useGrant();
  const attempt = useAttempt();
  const [isReviewing, setReviewing] = useState(false);
  const limited = phone.senderAtLimit();

  const remedies: Record<Blocker, () => unknown> = {
    sms: () => grant('sms'),
    roaming: () => settings.update({allowRoaming: true}),
    setAside: () => setReviewing(true),
    notificationAccess: () => grant('notificationAccess'),
    listener() {
      ports.permissions.reconnectListener();
      phone.refresh();
    },
    limit: () => limited && seen.liftLimit(limited.identity),
    battery: () => grant('battery'),
  };

  return (
    <>
      <Banner
        isAttached
        tone={blocker === 'sms' || blocker === 'setAside' ? 'error' : 'warning'}
        icon={ICONS[blocker]}
        title={t(`blockers.${blocker}.title`, {sender: limited?.label})}
        text={t(`blockers.${blocker}.text`, {limit: DAILY_LIMIT})}
        action={t(`blockers.${blocker}.action`)}
        onPress={() => attempt(remedies[blocker])}
      />
      {isReviewing && <SetAsideSheet onClose={() => setReviewing(false)} />}
    </>
  );
});
