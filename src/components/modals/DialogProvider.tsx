import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {requiredContext} from '@recado/hooks/requiredContext';

import {Button} from '../common/atoms';
import {Dialog} from './Dialog';

interface Question {
  title: string;
  text: string;
  /** Without it the dialog only informs. */
  confirm?: {label: string; isSafe?: boolean; onPress(): void};
  cancelLabel?: string;
}

const [DialogContext, useDialog] =
  requiredContext<(question: Question) => void>('Dialog');

export {useDialog};

export function DialogProvider({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const [question, setQuestion] = useState<Question | null>(null);
  const confirm = question?.confirm;
  const close = () => setQuestion(null);
  return (
    <DialogContext value={setQuestion}>
      {children}
      {question && (
        <Dialog title={question.title} text={question.text} onDismiss={close}>
          <Button
            tone="quiet"
            label={
              question.cancelLabel ??
              t(confirm ? 'actions.cancel' : 'actions.close')
            }
            onPress={close}
          />
          {confirm && (
            <Button
              tone={confirm.isSafe ? 'accent' : 'error'}
              label={confirm.label}
              onPress={() => {
                close();
                confirm.onPress();
              }}
            />
          )}
        </Dialog>
      )}
    </DialogContext>
  );
}
