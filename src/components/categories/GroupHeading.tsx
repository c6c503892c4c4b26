import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Category} from '@recado/lib/categories/schema';
import {makeStyles, radius, space} from '@recado/theme';

import {Icon, Row, Text, Touchable} from '../common/atoms';

interface Props {
  category: Category;
  count: number;
  onToggle(): void;
}

export function GroupHeading({
  category: {name, collapsed},
  count,
  onToggle,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <Touchable
        label={`${name}, ${count}`}
        aria-expanded={!collapsed}
        onPress={onToggle}
        style={styles.heading}>
        <Row fill>
          <Text variant="heading">{name}</Text>
          <Text color="muted" style={styles.count}>
            {count}
          </Text>
        </Row>
        <Icon name={collapsed ? 'expand-more' : 'expand-less'} />
      </Touchable>
      {count === 0 && !collapsed && (
        <Text variant="caption" color="muted" centered style={styles.empty}>
          {t('list.emptyCategory')}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.xs,
  },
  count: {flexShrink: 0},
  empty: {
    marginBottom: space.s,
    padding: space.m,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.card,
    borderColor: colors.outline,
  },
}));
