import {StyleSheet} from 'react-native';

import {
  type ColorName,
  radius,
  space,
  type Tone,
  tones,
  useTheme,
} from '@recado/theme';

import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  /** `quiet` is text alone, in `ink`. */
  tone?: Tone | 'quiet';
  ink?: ColorName;
  icon?: IconName;
  /** For a screen reader, where `label` needs what stands beside it. */
  spokenLabel?: string;
  grow?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  tone = 'accent',
  ink = 'accent',
  icon,
  spokenLabel,
  grow,
  disabled,
}: Props) {
  const {colors} = useTheme();
  const color = tone === 'quiet' ? ink : tones[tone].ink;
  const ground = tone !== 'quiet' && {
    backgroundColor: colors[tones[tone].ground],
  };
  return (
    <Touchable
      label={spokenLabel ?? label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, ground, grow && styles.grow]}>
      {icon && <Icon name={icon} color={color} size={20} />}
      <Text variant="heading" color={color} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.card,
  },
  grow: {flexGrow: 1},
});
