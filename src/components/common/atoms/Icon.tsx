import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';
import type {ComponentProps} from 'react';

import {type ColorName, size as sizes, useTheme} from '@recado/theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({name, color = 'muted', size = sizes.icon}: Props) {
  const {colors} = useTheme();
  return (
    <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />
  );
}
