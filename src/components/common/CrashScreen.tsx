import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

import {Button, EmptyState} from './atoms';

export function CrashScreen({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="error-outline"
      title={t('crash.title')}
      text={t('crash.text')}>
      <Button label={t('crash.retry')} onPress={resetErrorBoundary} />
    </EmptyState>
  );
}
