import {useRef, useState} from 'react';
import type {View} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';

/** Room above an error for the field that it is about. */
const FIELD_ROOM = 240;

export function useScrollToError() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [shownErrors] = useState(() => new Set<View>());

  async function scroll() {
    const content = contentRef.current;
    if (!content || shownErrors.size === 0) {
      return;
    }
    const tops = await Promise.all(
      [...shownErrors].map(
        error =>
          new Promise<number>(resolve =>
            error.measureLayout(content, (_, top) => resolve(top)),
          ),
      ),
    );
    scrollRef.current?.scrollTo({
      y: Math.max(0, Math.min(...tops) - FIELD_ROOM),
    });
  }

  // The errors are on screen by the next frame.
  return {
    scrollRef,
    contentRef,
    shownErrors,
    scrollToError: () => requestAnimationFrame(scroll),
  };
}
