import {StyleSheet} from 'react-native';

import {space, tones} from '@recado/theme';

import {Button, Column, Icon, type IconName, Row, Surface, Text} from './atoms';

interface Props {
  tone: 'warning' | 'error';
  icon: IconName;
  title: string;
  text: string;
  action: string;
  onPress(): void;
  /** Part of the card above it. */
  isAttached?: boolean;
}

/** Something that stands in the way, with the button that mends it. */
export function Banner({
  tone,
  icon,
  title,
  text,
  action,
  onPress,
  isAttached,
}: Props) {
  const {ink} = tones[tone];
  return (
    <Surface role="alert" tone={tone} style={isAttached && styles.attached}>
      <Row gap="m" style={styles.start}>
        <Icon name={icon} color={ink} />
        <Column fill style={styles.start}>
          <Column gap="none" style={styles.words}>
            <Text variant="label" color={ink}>
              {title}
            </Text>
            <Text color={ink}>{text}</Text>
          </Column>
          <Button tone="plain" label={action} onPress={onPress} />
        </Column>
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  attached: {borderTopLeftRadius: 0, borderTopRightRadius: 0},
  start: {alignItems: 'flex-start'},
  words: {alignSelf: 'stretch', paddingTop: space.xs / 2},
});
