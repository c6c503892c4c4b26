import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';

import {type ColorName, size} from '@recado/theme';

import {Icon, type IconName} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';

interface Props extends ComponentProps<typeof Text> {
  icon: IconName;
  iconColor?: ColorName;
}

export function IconLabel({icon, iconColor, ...text}: Props) {
  return (
    <Row gap="none" style={styles.row}>
      <Icon name={icon} color={iconColor ?? text.color} size={size.smallIcon} />
      <Text {...text} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {gap: 6, maxWidth: '100%'},
});
