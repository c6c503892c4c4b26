import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {radius, space} from '@recado/theme';

import {Icon, type IconName} from './Icon';
import {Column, Surface} from './Layout';
import {Text} from './Text';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  /** The button that leads on. */
  children?: ReactNode;
}

export function EmptyState({icon, title, text, children}: Props) {
  return (
    <Column style={styles.state}>
      <Surface tone="soft" style={styles.emblem}>
        <Icon name={icon} color="onSoft" size={40} />
      </Surface>
      <Text variant="title" role="heading" centered>
        {title}
      </Text>
      <Text color="muted" centered style={styles.text}>
        {text}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
  },
  emblem: {
    marginBottom: space.s,
    borderRadius: radius.sheet,
    paddingHorizontal: space.xl,
    paddingVertical: space.xl,
  },
  text: {maxWidth: 300, marginBottom: space.m},
});
