import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  EmptyState,
  Surface,
  Text,
} from '@recado/components/common/atoms';
import {useAttempt} from '@recado/components/modals';
import {Screen} from '@recado/components/navigation/Screen';
import {ScreenScroll} from '@recado/components/navigation/ScreenScroll';
import {useServices} from '@recado/hooks/useServices';

/** Shows all that sharing would hand over. */
export function DiagnosticsPage() {
  const {t} = useTranslation();
  const {diagnostics, files} = useServices().ports;
  const attempt = useAttempt();
  const [events] = useState(() => diagnostics.queued());
  const share = () =>
    files.share('recado-diagnostics.json', JSON.stringify(events, null, 2));
  return (
    <Screen
      hasBack
      title={t('diagnostics.title')}
      footer={
        events.length > 0 && (
          <Button
            grow
            icon="share"
            label={t('diagnostics.share')}
            onPress={() => attempt(share)}
          />
        )
      }>
      <ScreenScroll tabIndex={0}>
        {events.length === 0 && (
          <EmptyState
            icon="bug-report"
            title={t('diagnostics.emptyTitle')}
            text={t('diagnostics.emptyText')}
          />
        )}
        {[...events]
          .reverse()
          .map(({name, appVersion, osVersion, stack}, index) => (
            <Surface key={index} gap="none">
              <Text variant="strong">
                {t(`diagnostics.events.${name}`, name)}
              </Text>
              <Text variant="caption" color="muted">
                {[
                  t('diagnostics.versions', {appVersion, osVersion}),
                  ...stack,
                ].join('\n')}
              </Text>
            </Surface>
          ))}
      </ScreenScroll>
    </Screen>
  );
}
