import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {size, space} from '@recado/theme';

/** A screen's scrolling body. The focused field and its error stay above the keyboard. */
export function ScreenScroll(
  props: ComponentProps<typeof KeyboardAwareScrollView>,
) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={size.footer + size.touch}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroll: {flex: 1},
  content: {
    flexGrow: 1,
    gap: space.s,
    paddingHorizontal: space.l,
    paddingBottom: space.l,
  },
});
