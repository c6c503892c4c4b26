import {StyleSheet} from 'react-native';

import {space, type Tone, tones} from '@recado/theme';

import {Icon, type IconName} from './Icon';
import {Surface} from './Layout';

export function IconBadge({
  icon,
  tone = 'soft',
}: {
  icon: IconName;
  tone?: Tone;
}) {
  return (
    <Surface tone={tone} style={styles.badge}>
      <Icon name={icon} color={tones[tone].ink} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  badge: {paddingHorizontal: space.s, paddingVertical: space.s},
});
