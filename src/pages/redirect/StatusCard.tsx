import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  Icon,
  Row,
  Surface,
  Switch,
  Text,
} from '@recado/components/common/atoms';
import {useAttempt} from '@recado/components/modals';
import {useServices} from '@recado/hooks/useServices';
import {findBlocker} from '@recado/lib/phone/blocker';
import {space, tones} from '@recado/theme';

import {BlockerBanner} from './BlockerBanner';
import {useLastTextLine} from './useLastTextLine';

const LOOKS = {
  on: {tone: 'soft', icon: 'check-circle'},
  off: {tone: 'plain', icon: 'pause-circle'},
  blocked: {tone: 'plain', icon: 'do-not-disturb-on'},
} as const;

export const StatusCard = observer(() => {
  const {t} = useTranslation();
  const services = useServices();
  const {settings, phone} = services;
  const attempt = useAttempt();
  const lastTextLine = useLastTextLine();

  const isOn = settings.current.masterEnabled;
  const blocker = findBlocker(services, phone);
  const whileOn = blocker === 'sms' || blocker === 'roaming' ? 'blocked' : 'on';
  const state = isOn ? whileOn : 'off';
  const {tone, icon} = LOOKS[state];
  const {ink} = tones[tone];

  return (
    <View>
      <Surface
        tone={tone}
        gap="none"
        aria-live="polite"
        style={[styles.card, blocker && styles.aboveBanner]}>
        <Row>
          <Icon name={icon} color={ink} />
          <Text variant="strong" color={ink} fill>
            {t(`status.${state}`)}
          </Text>
          <Switch
            label={t('status.switch')}
            isOn={isOn}
            onChange={masterEnabled =>
              attempt(() => settings.update({masterEnabled}))
            }
          />
        </Row>
        <Text color={ink}>{lastTextLine}</Text>
      </Surface>
      {blocker && <BlockerBanner blocker={blocker} />}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {paddingTop: space.s},
  aboveBanner: {borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
});
