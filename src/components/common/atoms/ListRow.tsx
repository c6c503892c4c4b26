import type {ComponentProps, ReactNode} from 'react';
import {View} from 'react-native';

import {makeStyles, radius, space} from '@recado/theme';

import {Icon, type IconName} from './Icon';
import {Column} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props extends Pick<
  ComponentProps<typeof Touchable>,
  'role' | 'aria-checked'
> {
  label: string;
  icon?: IconName;
  hint?: string;
  value?: string;
  /** Without it the row only informs. */
  onPress?(): void;
  /** A chevron, unless something else is given. */
  trailing?: ReactNode;
}

export function ListRow({
  label,
  icon,
  hint,
  value,
  onPress,
  trailing = <Icon name="chevron-right" />,
  ...control
}: Props) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} />}
      <Column gap="none" fill>
        <Text variant="value">{label}</Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      {value ? <Text color="muted">{value}</Text> : null}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      {...control}
      label={[label, value, hint].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
      {trailing}
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 52,
    paddingHorizontal: space.l,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
