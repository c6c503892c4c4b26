import {Image, StyleSheet} from 'react-native';

import {space, useTheme} from '@recado/theme';

import mark from '../../../../assets/logo.png';
import {Surface} from './Layout';

export function Logo() {
  const {colors} = useTheme();
  return (
    <Surface aria-hidden tone="accent" style={styles.tile}>
      <Image source={mark} tintColor={colors.onAccent} style={styles.mark} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  tile: {paddingHorizontal: space.s, paddingVertical: space.s},
  mark: {width: 26, height: 26},
});
