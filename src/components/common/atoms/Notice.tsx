import {StyleSheet} from 'react-native';

import {radius, space, type Tone, tones} from '@recado/theme';

import {Button} from './Button';
import {IconLabel} from './IconLabel';
import {Row, Surface} from './Layout';

interface Props {
  text: string;
  tone?: Tone;
  action?: {label: string; onPress(): void};
}

/** One line of caution beside the thing that it is about. */
export function Notice({text, tone = 'warning', action}: Props) {
  const {ink} = tones[tone];
  return (
    <Surface tone={tone} gap="none" style={styles.notice}>
      <IconLabel icon="info" variant="caption" color={ink}>
        {text}
      </IconLabel>
      {action && (
        <Row style={styles.action}>
          <Button {...action} tone="quiet" ink={ink} />
        </Row>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radius.inner,
    paddingHorizontal: 10,
    paddingVertical: space.s,
  },
  action: {justifyContent: 'flex-end', margin: -space.s},
});
