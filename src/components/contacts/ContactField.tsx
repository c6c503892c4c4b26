import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton, TextField, type TextFieldProps} from '../common/atoms';
import {ContactSheet, type PickedContact} from './ContactSheet';

interface Props extends TextFieldProps {
  onPick(contact: PickedContact): void;
  startsOpen?: boolean;
}

/** A field that is typed in, or filled from the contact picker. */
export function ContactField({onPick, startsOpen = false, ...field}: Props) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(startsOpen);
  return (
    <>
      <TextField
        inputMode="tel"
        autoCorrect={false}
        {...field}
        accessory={
          <IconButton
            icon="contacts"
            color="accent"
            label={t('contacts.pick', {field: field.label})}
            onPress={() => setOpen(true)}
          />
        }
      />
      {isOpen && (
        <ContactSheet
          onClose={() => setOpen(false)}
          onPick={contact => {
            setOpen(false);
            onPick(contact);
          }}
        />
      )}
    </>
  );
}
