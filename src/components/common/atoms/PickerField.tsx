import {StyleSheet, View} from 'react-native';

import {space} from '@recado/theme';

import {FieldMessage} from './FieldMessage';
import {useFieldStyles} from './fieldStyles';
import {Icon, type IconName} from './Icon';
import {Column} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  /** Null shows the placeholder. */
  value: string | null;
  placeholder?: string;
  icon: IconName;
  onPress(): void;
  error?: string;
  /** For an error that is written elsewhere. */
  isInvalid?: boolean;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({
  label,
  value,
  placeholder,
  icon,
  onPress,
  error,
  isInvalid = Boolean(error),
}: Props) {
  const field = useFieldStyles();
  return (
    <Column gap="xs" style={styles.field}>
      <Touchable
        label={`${label}, ${value ?? placeholder}`}
        onPress={onPress}
        style={[field.box, styles.box, isInvalid && field.invalid]}>
        <View style={[field.content, styles.content]}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="value" color={value === null ? 'muted' : 'text'}>
            {value ?? placeholder}
          </Text>
        </View>
        <Icon name={icon} color="accent" />
      </Touchable>
      <FieldMessage error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // Fields that stand side by side are equally tall.
  field: {flexGrow: 1},
  box: {flexGrow: 1, paddingRight: space.m},
  content: {paddingRight: space.xs},
});
