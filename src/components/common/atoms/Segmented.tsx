import {makeStyles, radius, space} from '@recado/theme';

import {Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Segmented<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <Row gap="none" role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          label={labelOf(option)}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}>
          <Text
            variant="label"
            color={option === value ? 'text' : 'muted'}
            centered>
            {labelOf(option)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(colors => ({
  track: {
    alignItems: 'stretch',
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  segment: {
    flex: 1,
    borderWidth: space.xs,
    borderRadius: radius.card,
    borderColor: colors.raised,
  },
  selected: {backgroundColor: colors.card},
}));
