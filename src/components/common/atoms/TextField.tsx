import {type ReactNode, useState} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';

import {makeStyles, space, typography, useTheme} from '@recado/theme';

import {FieldMessage} from './FieldMessage';
import {useFieldStyles} from './fieldStyles';
import {Column} from './Layout';
import {Text} from './Text';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  error?: string;
  hint?: string | null;
  /** A button at the end of the field. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  accessory,
  ...input
}: TextFieldProps) {
  const [isFocused, setFocused] = useState(false);
  const {colors} = useTheme();
  const field = useFieldStyles();
  const styles = useStyles();
  return (
    <Column gap="xs">
      <View
        style={[
          field.box,
          isFocused && field.focused,
          error ? field.invalid : null,
        ]}>
        <View style={field.content}>
          <Text aria-hidden variant="caption" color="muted">
            {label}
          </Text>
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            selectionHandleColor={colors.accent}
            selectionColor={colors.soft}
            {...input}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[styles.input, input.multiline && styles.multiline]}
          />
        </View>
        {accessory}
      </View>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

const useStyles = makeStyles(colors => ({
  // It reaches over its label, so that the whole box takes a tap.
  input: {
    ...typography.value,
    marginTop: -space.xl,
    marginBottom: -space.s,
    paddingTop: space.xl,
    paddingBottom: space.s,
    paddingHorizontal: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 118,
    marginTop: 0,
    paddingTop: 0,
    verticalAlign: 'top',
  },
}));
