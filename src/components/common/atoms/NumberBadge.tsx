import {StyleSheet} from 'react-native';

import {radius, space} from '@recado/theme';

import {Surface} from './Layout';
import {Text} from './Text';

export function NumberBadge({
  value,
  highlighted,
}: {
  value: number;
  highlighted?: boolean;
}) {
  return (
    <Surface tone={highlighted ? 'soft' : 'neutral'} style={styles.badge}>
      <Text variant="tag" color={highlighted ? 'onSoft' : 'text'} centered>
        {value}
      </Text>
    </Surface>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 28,
    borderRadius: radius.round,
    paddingHorizontal: space.xs,
    paddingVertical: 6,
  },
});
