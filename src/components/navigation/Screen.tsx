import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {SafeAreaView, useSafeAreaInsets} from 'react-native-safe-area-context';

import {makeStyles, size, space} from '@recado/theme';

import {IconButton, Row, Text} from '../common/atoms';

interface Props {
  title: string;
  hasBack?: boolean;
  leading?: ReactNode;
  actions?: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A header over a column of readable width, clear of the system's bars. */
export function Screen({
  title,
  hasBack,
  leading,
  actions,
  footer,
  children,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <SafeAreaView
      edges={isAboveTabs ? ['top', 'left', 'right'] : undefined}
      style={styles.page}>
      <View style={styles.column}>
        <Row gap="none" style={styles.header}>
          {hasBack && (
            <IconButton
              icon="arrow-back"
              color="text"
              label={t('actions.back')}
              onPress={navigation.goBack}
            />
          )}
          <Row gap="m" fill style={styles.title}>
            {leading}
            <Text variant={hasBack ? 'title' : 'display'} role="heading">
              {title}
            </Text>
          </Row>
          {actions}
        </Row>
        {children}
        {footer ? (
          <KeyboardStickyView offset={{opened: insets.bottom}}>
            <Row style={styles.footer}>{footer}</Row>
          </KeyboardStickyView>
        ) : null}
      </View>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page},
  column: {flex: 1, width: '100%', maxWidth: size.content, alignSelf: 'center'},
  header: {minHeight: 64, padding: space.s},
  title: {paddingLeft: space.m},
  footer: {
    minHeight: size.footer,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    backgroundColor: colors.page,
  },
}));
