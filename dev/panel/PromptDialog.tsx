import {observer} from 'mobx-react-lite';

import {Button} from '@recado/components/common/atoms';
import {Dialog} from '@recado/components/modals';

import {usePanel} from './context';

/** Plays Android's permission prompts and its App info page. */
export const PromptDialog = observer(() => {
  const {phone, t} = usePanel();
  if (!phone.prompt) {
    return null;
  }
  const {subject, answer} = phone.prompt;
  const text =
    subject === 'appInfo'
      ? t('prompt.appInfo')
      : t('prompt.permission', {
          name: t(`translation:permissions.${subject}.name`),
        });
  return (
    <Dialog
      title={t('prompt.title')}
      text={text}
      onDismiss={() => answer(false)}>
      <Button
        tone="quiet"
        label={t('prompt.deny')}
        onPress={() => answer(false)}
      />
      <Button label={t('prompt.allow')} onPress={() => answer(true)} />
    </Dialog>
  );
});
