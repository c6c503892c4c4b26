import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Segmented,
  Surface,
  Text,
  TextField,
} from '@recado/components/common/atoms';
import {ContactField} from '@recado/components/contacts/ContactField';
import type {PickedContact} from '@recado/components/contacts/ContactSheet';
import {Sheet} from '@recado/components/sheets';
import {type Channel, CHANNELS} from '@recado/lib/rules/schema';
import {isBlank} from '@recado/lib/text/normalise';
import {withoutSeparators} from '@recado/lib/text/phoneNumber';

import {TrialResult} from './TrialResult';

/** An SMS comes from a contact's number, and a chat from their name. */
const asSender = ({name, number}: PickedContact, channel: Channel) =>
  (channel === 'rcs' && name) || withoutSeparators(number);

export function TrialSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const [channel, setChannel] = useState<Channel>('sms');
  const [sender, setSender] = useState<string | PickedContact>('');
  const [body, setBody] = useState('');
  const settledBody = useDeferredValue(body);
  const from = typeof sender === 'string' ? sender : asSender(sender, channel);
  return (
    <Sheet title={t('trial.title')} onClose={onClose}>
      <Segmented
        label={t('trial.channel')}
        options={CHANNELS}
        labelOf={option => t(`channels.${option}`)}
        value={channel}
        onChange={setChannel}
      />
      <ContactField
        label={t('trial.sender')}
        inputMode="text"
        value={from}
        onChangeText={setSender}
        onPick={setSender}
      />
      <TextField
        label={t('trial.message')}
        value={body}
        onChangeText={setBody}
      />
      <Surface aria-live="polite">
        {isBlank(from) ? (
          <Text color="muted">{t('trial.prompt')}</Text>
        ) : (
          <TrialResult channel={channel} from={from} body={settledBody} />
        )}
      </Surface>
    </Sheet>
  );
}
