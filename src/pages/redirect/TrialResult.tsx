import type {TFunction} from 'i18next';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  Button,
  Icon,
  Notice,
  NumberBadge,
  Row,
  Surface,
  Text,
} from '@recado/components/common/atoms';
import {useSender} from '@recado/hooks/useSender';
import {useServices} from '@recado/hooks/useServices';
import type {Mismatch} from '@recado/lib/rules/matching';
import type {Channel, Rule} from '@recado/lib/rules/schema';
import {measureSms} from '@recado/lib/text/smsParts';
import {space} from '@recado/theme';

/** With more, the verdict would be pushed off the screen. */
const RULES_SHOWN = 5;

function explain(
  t: TFunction,
  rule: Rule,
  mismatch: Mismatch,
  channel: Channel,
): string {
  const key =
    mismatch === 'sender' && rule.matchType === 'contains'
      ? 'contains'
      : mismatch;
  return t(`trial.mismatch.${key}`, {
    channel: t(`channels.${channel}`),
    value: rule.contactName ?? rule.matchValue,
    text: rule.bodyContains,
  });
}

interface Props {
  channel: Channel;
  from: string;
  body: string;
}

export const TrialResult = observer(({channel, from, body}: Props) => {
  const {t} = useTranslation();
  const {forwarder, rules, phone} = useServices();
  const [showsAll, setShowsAll] = useState(false);
  const sender = useSender(channel, from);
  const {reason, rule, text, passedOver} = forwarder.judge({
    channel,
    sender,
    body,
    stamp: null,
  });
  const hidden = showsAll ? 0 : Math.max(0, passedOver.length - RULES_SHOWN);
  const needed =
    channel === 'rcs' && !phone.lacks('sms') ? 'notificationAccess' : 'sms';

  return (
    <>
      {hidden > 0 && (
        <Button
          tone="quiet"
          label={t('trial.earlierRules', {count: hidden})}
          onPress={() => setShowsAll(true)}
        />
      )}
      {passedOver.slice(hidden).map((mismatch, index) => {
        const earlier = rules.items[hidden + index];
        return (
          earlier && (
            <Row key={earlier.id} gap="m">
              <NumberBadge value={earlier.order + 1} />
              <Text color="muted">
                {explain(t, earlier, mismatch, channel)}
              </Text>
            </Row>
          )
        );
      })}
      <Row gap="m">
        {rule && <NumberBadge highlighted value={rule.order + 1} />}
        <Text variant="strong" fill>
          {t(`trial.verdict.${reason}`, {target: rule?.targetNumber})}
        </Text>
        {reason === 'forward' ? (
          <Icon name="check-circle" color="accent" />
        ) : (
          <Icon name="block" />
        )}
      </Row>
      {text !== null && (
        <>
          <Surface tone="soft" style={styles.bubble}>
            <Text color="onSoft">{text}</Text>
          </Surface>
          <Text variant="caption" color="muted" style={styles.cost}>
            {t('trial.cost', {parts: measureSms(text).parts})}
          </Text>
          {phone.lacks(needed) && (
            <Notice
              text={t('trial.needs', {name: t(`permissions.${needed}.name`)})}
            />
          )}
        </>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  bubble: {
    marginLeft: 40,
    borderRadius: space.l,
    borderBottomRightRadius: space.xs,
  },
  cost: {alignSelf: 'flex-end'},
});
