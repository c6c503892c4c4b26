import * as v from 'valibot';

import {useForm} from '@recado/hooks/useForm';
import {categoryNameSchema} from '@recado/lib/categories/schema';
import {problemsByField} from '@recado/lib/validation/problems';

import {IconButton, type IconName, TextField} from '../common/atoms';
import {useAttempt} from '../modals';

const schema = v.object({name: categoryNameSchema});

interface Props {
  label: string;
  initial: string;
  action: {icon: IconName; label: string};
  onSubmit(name: string): void;
}

export function CategoryNameField({label, initial, action, onSubmit}: Props) {
  const attempt = useAttempt();
  const form = useForm(
    () => ({name: initial}),
    ({name}) =>
      problemsByField(v.safeParse(schema, {name: name.trim()}).issues),
  );
  const submit = () =>
    form.check() && attempt(() => onSubmit(form.draft.name.trim()));
  return (
    <TextField
      label={label}
      autoFocus={initial !== ''}
      value={form.draft.name}
      error={form.errorOf('name')}
      onChangeText={name => form.change({name})}
      onSubmitEditing={submit}
      accessory={<IconButton {...action} color="accent" onPress={submit} />}
    />
  );
}
