import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {size} from '@recado/theme';

interface Props extends PressableProps {
  /** What a screen reader calls it. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Every control is one of these: named, thumb-sized, and dimmed when pressed. */
export function Touchable({label, role = 'button', style, ...props}: Props) {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.touch,
    minHeight: size.touch,
    justifyContent: 'center',
  },
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.35},
});
