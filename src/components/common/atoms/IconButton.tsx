import {StyleSheet} from 'react-native';

import {type ColorName, radius} from '@recado/theme';

import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({icon, color, onPress, ...props}: Props) {
  return (
    <Touchable {...props} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', borderRadius: radius.round},
});
