import {StyleSheet, View, type ViewProps} from 'react-native';

import {radius, space, type Tone, tones, useTheme} from '@recado/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left in its parent. */
  fill?: boolean;
}

export function Column({gap = 's', fill, style, ...props}: Props) {
  // Two longhands, so that a style can override one of them.
  const spacing = gap !== 'none' && {rowGap: space[gap], columnGap: space[gap]};
  // Android drops a view that only lays out, and its meaning with it.
  const isPlain = !props.role && !props['aria-live'];
  return (
    <View
      collapsable={isPlain}
      {...props}
      style={[spacing, fill && styles.fill, style]}
    />
  );
}

export function Row({wrap, style, ...props}: Props & {wrap?: boolean}) {
  return <Column {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

/** The flat rounded card that rows, notices and groups stand on. */
export function Surface({
  tone = 'plain',
  style,
  ...props
}: Props & {tone?: Tone}) {
  const {colors} = useTheme();
  const ground = {backgroundColor: colors[tones[tone].ground]};
  return <Column {...props} style={[styles.surface, ground, style]} />;
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap', rowGap: space.xs},
  surface: {
    borderRadius: radius.card,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
});
