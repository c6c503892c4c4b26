import {useTranslation} from 'react-i18next';

import {Button, Surface, Text} from '@recado/components/common/atoms';
import {useAttempt, useDialog} from '@recado/components/modals';
import {Sheet} from '@recado/components/sheets';
import {useServices} from '@recado/hooks/useServices';

export function SetAsideSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const {db, ports} = useServices();
  const ask = useDialog();
  const attempt = useAttempt();

  const share = () =>
    ports.files.share(
      'recado-damaged-data.json',
      JSON.stringify(db.setAside, null, 2),
    );
  const discard = () => {
    db.discardSetAside();
    onClose();
  };
  const confirmDiscard = () =>
    ask({
      title: t('setAside.discardTitle'),
      text: t('setAside.discardText'),
      confirm: {label: t('actions.delete'), onPress: () => attempt(discard)},
    });

  return (
    <Sheet title={t('blockers.setAside.title')} onClose={onClose}>
      <Surface>
        <Text>{t('setAside.explanation')}</Text>
      </Surface>
      <Button
        icon="upload"
        label={t('setAside.share')}
        onPress={() => attempt(share)}
      />
      <Button
        tone="error"
        label={t('setAside.discard')}
        onPress={confirmDiscard}
      />
    </Sheet>
  );
}
