import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  Button,
  Chip,
  Column,
  Icon,
  IconBadge,
  Notice,
  Row,
  Surface,
  Text,
} from '@recado/components/common/atoms';
import {useAttempt, wayAroundRefusal} from '@recado/components/modals';
import {useServices} from '@recado/hooks/useServices';
import type {PermissionName} from '@recado/lib/ports';

import {PERMISSION_ICONS} from './permissionIcons';

const TONES = {granted: 'soft', denied: 'error', notAsked: 'neutral'} as const;

export const PermissionCard = observer(({name}: {name: PermissionName}) => {
  const {t} = useTranslation();
  const {phone, ports} = useServices();
  const attempt = useAttempt();
  const status = phone.statusOf(name);
  if (status === 'unavailable') {
    return null;
  }

  const title = t(`permissions.${name}.name`);
  const shown = status === 'blocked' ? 'denied' : status;
  // Android's page for Notification Access does not say why it was not granted.
  const mayBeRefused =
    status === 'blocked' ||
    (status === 'denied' && name === 'notificationAccess');
  return (
    <Surface role="group" aria-label={title}>
      <Row gap="m" wrap style={styles.row}>
        <IconBadge icon={PERMISSION_ICONS[name]} />
        <Column gap="xs" style={styles.words}>
          <Column gap="none">
            <Text variant="strong">{title}</Text>
            <Text variant="caption" color="muted">
              {t(`permissions.${name}.purpose`)}
            </Text>
          </Column>
          <Row>
            <Chip
              label={t(`permissions.status.${shown}`)}
              tone={TONES[shown]}
            />
          </Row>
        </Column>
        {status === 'granted' ? (
          <Icon name="check-circle" color="accent" />
        ) : (
          <Button
            label={t('actions.grant')}
            spokenLabel={t('permissions.grant', {name: title})}
            onPress={() => attempt(() => phone.request(name))}
          />
        )}
      </Row>
      {mayBeRefused && (
        <Notice
          text={t(wayAroundRefusal(name))}
          action={{
            label: t('permissions.appInfo'),
            onPress: () => ports.permissions.openAppInfo(),
          }}
        />
      )}
    </Surface>
  );
});

// Where the words would be squeezed, the button drops below them.
const styles = StyleSheet.create({
  row: {justifyContent: 'flex-end'},
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 136},
});
