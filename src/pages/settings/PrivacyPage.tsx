import {useTranslation} from 'react-i18next';

import {
  Icon,
  type IconName,
  Row,
  Section,
  Surface,
  Text,
} from '@recado/components/common/atoms';
import {Screen} from '@recado/components/navigation/Screen';
import {ScreenScroll} from '@recado/components/navigation/ScreenScroll';
import {FEATURE_PERMISSIONS} from '@recado/lib/ports';

import {PERMISSION_ICONS} from '../onboarding/permissionIcons';

const USES = [
  ...FEATURE_PERMISSIONS.map(
    name => [`permissions.${name}`, PERMISSION_ICONS[name]] as const,
  ),
  ['privacy.background', 'alarm'],
] as const;

const STORED = [
  ['privacy.stored.setup', 'tune'],
  ['privacy.stored.incoming', 'move-to-inbox'],
  ['privacy.stored.history', 'history'],
  ['privacy.stored.diagnostics', 'bug-report'],
  ['privacy.stored.damaged', 'report'],
  ['privacy.stored.deleted', 'delete-outline'],
] as const;

type Topic = (typeof USES | typeof STORED)[number][0];

export function PrivacyPage() {
  const {t} = useTranslation();
  const clause = ([topic, icon]: readonly [Topic, IconName]) => (
    <Surface key={topic} gap="xs">
      <Row>
        <Icon name={icon} color="accent" size={20} />
        <Text variant="strong">{t(`${topic}.name`)}</Text>
      </Row>
      <Text color="muted">{t(`${topic}.policy`)}</Text>
    </Surface>
  );
  return (
    <Screen hasBack title={t('privacy.title')}>
      <ScreenScroll tabIndex={0}>
        <Surface tone="soft">
          <Text color="onSoft">{t('privacy.summary')}</Text>
        </Surface>
        <Section title={t('permissions.title')}>{USES.map(clause)}</Section>
        <Section title={t('privacy.storedTitle')}>{STORED.map(clause)}</Section>
      </ScreenScroll>
    </Screen>
  );
}
