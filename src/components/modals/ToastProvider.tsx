import {type ReactNode, useCallback, useEffect, useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {requiredContext} from '@recado/hooks/requiredContext';
import {makeStyles, radius, size, space} from '@recado/theme';

import {Column, Text} from '../common/atoms';

/** Clears the tab bar. */
const LIFT = 94;

const readingTime = (text: string) => 2500 + 50 * text.length;

const [ToastContext, useToast] =
  requiredContext<(text: string) => void>('Toast');

export {useToast};

export function ToastProvider({children}: {children: ReactNode}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{text: string} | null>(null);
  const show = useCallback((text: string) => setToast({text}), []);
  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(null), readingTime(toast.text));
      return () => clearTimeout(timer);
    }
  }, [toast]);
  return (
    <ToastContext value={show}>
      {children}
      <Column
        role="status"
        aria-live="polite"
        style={[styles.region, {bottom: insets.bottom + LIFT}]}>
        {toast && (
          <Text color="page" style={styles.toast}>
            {toast.text}
          </Text>
        )}
      </Column>
    </ToastContext>
  );
}

const useStyles = makeStyles(colors => ({
  region: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: size.content,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
}));
