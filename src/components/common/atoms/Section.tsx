import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {space} from '@recado/theme';

import {Column} from './Layout';
import {Text} from './Text';

export function Section({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}) {
  return (
    <Column>
      <Text variant="heading" role="heading" style={styles.heading}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: space.m, marginHorizontal: space.xs},
});
