import {useNavigation} from '@react-navigation/native';
import {computed} from 'mobx';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';

import {
  ItemCard,
  type ItemRowProps,
} from '@recado/components/categories/ItemCard';
import {
  Chip,
  Column,
  IconLabel,
  Notice,
  NumberBadge,
  Row,
  Text,
} from '@recado/components/common/atoms';
import {useAttempt} from '@recado/components/modals';
import {useServices} from '@recado/hooks/useServices';
import {describeMatcher} from '@recado/lib/rules/describe';
import {CHANNELS, type Rule} from '@recado/lib/rules/schema';
import {findShadow} from '@recado/lib/rules/shadowing';

export const RuleRow = observer((props: ItemRowProps<Rule>) => {
  const {item: rule} = props;
  const {t} = useTranslation();
  const {rules, phone} = useServices();
  const navigation = useNavigation();
  const attempt = useAttempt();

  // Computed, so that a change to another rule seldom renders this one.
  const shadowOrder = computed(
    () => findShadow(rule, rules.items)?.order,
  ).get();
  const matcher = describeMatcher(t, rule);
  const title = rule.name ?? matcher;
  const badges = CHANNELS.filter(channel => rule.sources[channel]).map(
    channel =>
      channel === 'rcs' && phone.lacks('notificationAccess')
        ? t('rules.rcsInactive')
        : t(`channels.${channel}`),
  );
  const label = t('rules.rowLabel', {
    position: rule.order + 1,
    summary: rule.name ? `${rule.name}, ${matcher}` : matcher,
    target: rule.targetNumber,
  });

  return (
    <ItemCard
      {...props}
      name={title}
      label={[label, ...badges].join(', ')}
      isOn={rule.enabled}
      onToggle={enabled => attempt(() => rules.setEnabled(rule.id, enabled))}
      onOpen={() => navigation.navigate('RuleEditor', {id: rule.id})}
      notice={
        shadowOrder !== undefined && (
          <Notice text={t('rules.shadowed', {position: shadowOrder + 1})} />
        )
      }>
      <Row gap="m">
        <NumberBadge value={rule.order + 1} />
        <Column gap="xs" fill>
          <Column gap="none">
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
            {rule.name !== null && (
              <Text color="muted" numberOfLines={2}>
                {matcher}
              </Text>
            )}
          </Column>
          <Row wrap>
            <IconLabel icon="east" iconColor="accent">
              {rule.targetNumber}
            </IconLabel>
            <Row gap="xs" wrap>
              {badges.map(badge => (
                <Chip key={badge} label={badge} />
              ))}
            </Row>
          </Row>
        </Column>
      </Row>
    </ItemCard>
  );
});
