import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {makeStyles, radius, size, space} from '@recado/theme';

import {Icon, Row, Text, Touchable} from '../common/atoms';
import {TAB_ICONS, type TabRoutes} from './routes';

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <Row gap="none" role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              label={t(`tabs.${name}`)}
              onPress={() => navigation.navigate(name, route.params)}
              style={styles.tab}>
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Icon
                  name={TAB_ICONS[name]}
                  color={isSelected ? 'onSoft' : 'muted'}
                />
              </View>
              <Text
                variant="tag"
                color={isSelected ? 'text' : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {alignItems: 'center', backgroundColor: colors.card},
  tabs: {alignItems: 'stretch', width: '100%', maxWidth: size.content},
  // A long label takes room from its neighbours.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 10,
  },
  pill: {
    paddingHorizontal: 18,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  selectedPill: {backgroundColor: colors.soft},
}));
