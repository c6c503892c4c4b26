import type {ReactNode} from 'react';

import {makeStyles, radius, space} from '@recado/theme';

import {Icon, type IconName} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface GridProps {
  label: string;
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

export function TileGrid({label, role = 'radiogroup', children}: GridProps) {
  const styles = useStyles();
  return (
    <Row wrap role={role} aria-label={label} style={styles.grid}>
      {children}
    </Row>
  );
}

interface TileProps {
  label: string;
  isChosen: boolean;
  /** It can be chosen, but has no effect for now. */
  isInactive?: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
  /** Tiles with icons stand two to a row, others three. */
  icon?: IconName;
}

export function Tile({
  label,
  isChosen,
  isInactive,
  onPress,
  role = 'radio',
  icon,
}: TileProps) {
  const styles = useStyles();
  const isLit = isChosen && !isInactive;
  const unlit = isInactive ? 'muted' : 'text';
  const color = isLit ? 'onSoft' : unlit;
  return (
    <Touchable
      role={role}
      aria-checked={isChosen}
      label={label}
      onPress={onPress}
      style={[
        styles.tile,
        icon && styles.wide,
        isLit && styles.chosen,
        isInactive && styles.inactive,
      ]}>
      {icon && <Icon name={icon} color={color} />}
      <Text variant="label" color={color} centered={!icon}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  grid: {alignItems: 'stretch', rowGap: space.s},
  tile: {
    flexDirection: 'row',
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.s,
    paddingVertical: 2,
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  wide: {flexBasis: '45%', justifyContent: 'flex-start', paddingHorizontal: 10},
  inactive: {borderColor: colors.raised, backgroundColor: colors.raised},
  chosen: {borderColor: colors.accent, backgroundColor: colors.soft},
}));
