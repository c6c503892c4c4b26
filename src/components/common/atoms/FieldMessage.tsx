import {createContext, useContext, useLayoutEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import {space} from '@recado/theme';

import {IconLabel} from './IconLabel';
import {Text} from './Text';

/** The errors on screen, so that a form can scroll to the first. */
export const ShownErrors = createContext<Set<View> | null>(null);

function FieldError({error}: {error: string}) {
  const shown = useContext(ShownErrors);
  const ref = useRef<View>(null);
  useLayoutEffect(() => {
    const view = ref.current;
    if (view) {
      shown?.add(view);
      return () => {
        shown?.delete(view);
      };
    }
  }, [shown]);
  return (
    <View
      ref={ref}
      collapsable={false}
      role="alert"
      aria-live="polite"
      style={styles.message}>
      <IconLabel icon="error-outline" variant="caption" color="onError">
        {error}
      </IconLabel>
    </View>
  );
}

/** What stands under a field: its error, or else its hint. */
export function FieldMessage({
  error,
  hint,
}: {
  error?: string;
  hint?: string | null;
}) {
  if (error) {
    return <FieldError error={error} />;
  }
  return hint ? (
    <Text variant="caption" color="muted" style={styles.message}>
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  message: {paddingHorizontal: space.xs},
});
