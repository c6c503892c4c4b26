import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '@recado/hooks/useServices';

import {useDialog} from './DialogProvider';

/** Runs something that writes to the disk, and tells the owner if it fails. */
export function useAttempt() {
  const {t} = useTranslation();
  const {reporter} = useServices();
  const ask = useDialog();
  return useCallback(
    async (write: () => unknown) => {
      try {
        await write();
      } catch (error) {
        reporter.error(error);
        ask({title: t('failure.title'), text: t('failure.text')});
      }
    },
    [t, reporter, ask],
  );
}
