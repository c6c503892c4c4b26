import {makeStyles, space} from '@recado/theme';

import {Icon} from './Icon';
import {Touchable} from './Touchable';

export function Fab({label, onPress}: {label: string; onPress(): void}) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.fab}>
      <Icon name="add" color="onAccent" />
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  fab: {
    position: 'absolute',
    right: space.l,
    bottom: space.l,
    width: 56,
    height: 56,
    alignItems: 'center',
    borderRadius: space.l,
    backgroundColor: colors.accent,
    boxShadow: '0 2px 8px #00000047',
  },
}));
