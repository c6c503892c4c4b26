import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {makeStyles, radius, space} from '@recado/theme';

import {Column, Row, Text} from '../common/atoms';
import {Overlay} from './Overlay';

interface Props {
  title: string;
  text: string;
  onDismiss(): void;
  /** Its buttons. */
  children: ReactNode;
}

export function Dialog({title, text, onDismiss, children}: Props) {
  const styles = useStyles();
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <Column gap="l" style={styles.dialog}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <ScrollView>
          <Text color="muted">{text}</Text>
        </ScrollView>
        <Row wrap style={styles.buttons}>
          {children}
        </Row>
      </Column>
    </Overlay>
  );
}

const useStyles = makeStyles(colors => ({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '85%',
    margin: 'auto',
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  buttons: {justifyContent: 'flex-end'},
}));
