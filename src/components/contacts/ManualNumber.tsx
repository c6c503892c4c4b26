import {useTranslation} from 'react-i18next';
import * as v from 'valibot';

import {useForm} from '@recado/hooks/useForm';
import {phoneNumber} from '@recado/lib/validation/fields';
import {problemsByField} from '@recado/lib/validation/problems';

import {Button, Notice, TextField} from '../common/atoms';
import {useGrant} from '../modals';

const schema = v.object({number: phoneNumber});

interface Props {
  cause: 'denied' | 'failed';
  onSubmit(number: string): void;
}

/** The contact picker when there are no contacts to be had. */
export function ManualNumber({cause, onSubmit}: Props) {
  const {t} = useTranslation();
  const grant = useGrant();
  const form = useForm(
    () => ({number: ''}),
    draft => problemsByField(v.safeParse(schema, draft).issues),
  );
  const submit = () =>
    form.check() && onSubmit(v.parse(schema, form.draft).number);
  const allow = {label: t('contacts.allow'), onPress: () => grant('contacts')};
  return (
    <>
      <Notice
        text={t(`contacts.${cause}`)}
        action={cause === 'denied' ? allow : undefined}
      />
      <TextField
        label={t('contacts.number')}
        inputMode="tel"
        value={form.draft.number}
        error={form.errorOf('number')}
        onChangeText={number => form.change({number})}
        onSubmitEditing={submit}
      />
      <Button label={t('contacts.useNumber')} onPress={submit} />
    </>
  );
}
