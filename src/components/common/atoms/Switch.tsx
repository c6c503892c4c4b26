import type {ComponentProps} from 'react';
import {View} from 'react-native';
import Animated, {type CSSTransitionProperties} from 'react-native-reanimated';

import {makeStyles, radius} from '@recado/theme';

import {ListRow} from './ListRow';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

const SLIDE: CSSTransitionProperties = {
  transitionProperty: 'transform',
  transitionDuration: 120,
};

function Track({isOn}: {isOn: boolean}) {
  const styles = useStyles();
  const transform = isOn
    ? [{translateX: 20}, {scale: 1}]
    : [{translateX: 0}, {scale: 0.7}];
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.thumbOn, SLIDE, {transform}]}
      />
    </View>
  );
}

export function Switch({label, isOn, onChange}: Props) {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={label}
      onPress={() => onChange(!isOn)}>
      <Track isOn={isOn} />
    </Touchable>
  );
}

/** A row that is one large switch. */
export function SwitchRow({
  isOn,
  onChange,
  ...row
}: Props & Pick<ComponentProps<typeof ListRow>, 'icon' | 'hint'>) {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<Track isOn={isOn} />}
    />
  );
}

const useStyles = makeStyles(colors => ({
  track: {
    width: 48,
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  trackOn: {borderColor: colors.accent, backgroundColor: colors.accent},
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  thumbOn: {backgroundColor: colors.onAccent},
}));
