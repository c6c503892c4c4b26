import type {ReactNode} from 'react';
import {Modal, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

import {makeStyles} from '@recado/theme';

interface Props {
  label: string;
  /** Back, Escape, or a tap outside. */
  onDismiss(): void;
  children: ReactNode;
}

/** The window above the screen that sheets and dialogs share. It shrinks for the keyboard. */
export function Overlay({label, onDismiss, children}: Props) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}>
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>
            <View
              aria-hidden
              style={StyleSheet.absoluteFill}
              onStartShouldSetResponder={() => true}
              onResponderRelease={onDismiss}
            />
            {children}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = makeStyles(colors => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  fill: {flex: 1},
}));
