import {StyleSheet, Text as NativeText, type TextProps} from 'react-native';

import {type ColorName, typography, useTheme} from '@recado/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
  /** Takes the room that is left in its row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  fill,
  style,
  ...props
}: Props) {
  const {colors} = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        styles.text,
        styles[variant],
        {color: colors[color]},
        centered && styles.centered,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: {flexShrink: 1, minWidth: 0, maxWidth: '100%'},
  centered: {textAlign: 'center'},
  fill: {flex: 1},
});
