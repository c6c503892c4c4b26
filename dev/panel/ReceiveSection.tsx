import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {
  Button,
  Notice,
  Row,
  Section,
  TextField,
} from '@recado/components/common/atoms';
import {useLastTextLine} from '@recado/pages/redirect/useLastTextLine';

import {keysOf} from './Choice';
import {usePanel} from './context';
import {postChat, PRESETS} from './presets';

/** What became of the last message, including one that never reached the app. */
const Verdict = observer(({wasChat}: {wasChat: boolean}) => {
  const {phone, state, t} = usePanel();
  const line = useLastTextLine();
  const fate = phone.app.lastText.current?.fate;
  if (
    wasChat &&
    !(state.granted.notificationAccess && state.listenerConnected)
  ) {
    return <Notice text={t('receive.unseen')} />;
  }
  if (wasChat && state.notificationInbox.length > 0) {
    return <Notice tone="neutral" text={t('receive.held')} />;
  }
  return fate ? (
    <Notice tone={fate === 'sent' ? 'soft' : 'warning'} text={line} />
  ) : null;
});

export const ReceiveSection = observer(() => {
  const {phone, t} = usePanel();
  const [from, setFrom] = useState('Bank');
  const [text, setText] = useState<string>(() =>
    t('translation:settings.sampleBody'),
  );
  const [wasChat, setWasChat] = useState(false);

  const deliver = (asChat: boolean) => {
    setWasChat(asChat);
    return asChat ? postChat(phone, from, text) : phone.receiveSms(from, text);
  };

  return (
    <Section title={t('receive.title')}>
      <TextField
        label={t('receive.from')}
        value={from}
        onChangeText={setFrom}
      />
      <TextField
        label={t('receive.text')}
        value={text}
        hint={text.trim() ? null : t('receive.blank')}
        onChangeText={setText}
      />
      <Row wrap>
        <Button
          grow
          icon="sms"
          label={t('receive.sms')}
          onPress={() => deliver(false)}
        />
        <Button
          grow
          icon="chat"
          label={t('receive.chat')}
          onPress={() => deliver(true)}
        />
      </Row>
      <Row gap="xs" wrap>
        {keysOf(PRESETS).map(name => (
          <Button
            key={name}
            grow
            tone="plain"
            label={t(`presets.${name}.label`)}
            onPress={() => {
              setWasChat(name === 'chat' || name === 'redacted');
              PRESETS[name](phone, t(`presets.${name}.text`));
            }}
          />
        ))}
      </Row>
      <Verdict wasChat={wasChat} />
    </Section>
  );
});
