import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {makeStyles, radius, size, space} from '@recado/theme';

import {IconButton, Row, Text} from '../common/atoms';
import {Overlay} from '../modals';

const SLIDE = {duration: 200};
const TALL = ['92%'];

interface Props {
  title: string;
  onClose(): void;
  /** For a list that scrolls by itself. Other sheets are as tall as their content. */
  isTall?: boolean;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Sheet({title, onClose, isTall = false, children}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const content = (
    <View
      style={[
        styles.content,
        isTall && styles.tall,
        {paddingBottom: insets.bottom + space.l},
      ]}>
      <Row style={styles.header}>
        <Text variant="title" role="heading" fill>
          {title}
        </Text>
        <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
      </Row>
      {children}
    </View>
  );
  return (
    <Overlay label={title} onDismiss={onClose}>
      <View style={styles.column}>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel=""
          enablePanDownToClose
          enableContentPanningGesture={false}
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? TALL : undefined}
          topInset={insets.top + space.xl}
          animationConfigs={SLIDE}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}>
          {isTall ? (
            content
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              {content}
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </View>
    </Overlay>
  );
}

// The library's own handle and background announce themselves in English.
function Background({style}: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  handle: {alignItems: 'center', paddingTop: space.m, paddingBottom: space.xs},
  grip: {
    width: 40,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  content: {gap: space.s, paddingHorizontal: space.l},
  tall: {flex: 1},
  header: {marginLeft: space.xs, marginRight: -space.s},
}));
