import {StyleSheet} from 'react-native';

import {radius, space, type Tone, tones} from '@recado/theme';

import {Surface} from './Layout';
import {Text} from './Text';

export function Chip({label, tone = 'neutral'}: {label: string; tone?: Tone}) {
  return (
    <Surface tone={tone} style={styles.chip}>
      <Text variant="tag" color={tones[tone].ink}>
        {label}
      </Text>
    </Surface>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    borderRadius: radius.chip,
    paddingHorizontal: space.s,
    paddingVertical: 3,
  },
});
