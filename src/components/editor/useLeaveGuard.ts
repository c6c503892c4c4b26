import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useDialog} from '../modals';

/** Asks before an edited form is left. Returns the way out that does not ask. */
export function useLeaveGuard(isEdited: boolean): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const ask = useDialog();
  const isDone = useRef(false);

  usePreventRemove(isEdited, ({data}) => {
    const leave = () => navigation.dispatch(data.action);
    if (isDone.current) {
      leave();
    } else {
      ask({
        title: t('editor.discardTitle'),
        text: t('editor.discardText'),
        cancelLabel: t('editor.keepEditing'),
        confirm: {label: t('editor.discard'), onPress: leave},
      });
    }
  });

  return () => {
    if (!isDone.current) {
      isDone.current = true;
      navigation.goBack();
    }
  };
}
