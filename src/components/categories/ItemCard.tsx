import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {makeStyles, radius, space} from '@recado/theme';

import {Row, Switch, Touchable} from '../common/atoms';

/** What the grouped list gives each of its rows. */
export interface ItemRowProps<Item> {
  item: Item;
  isLifted: boolean;
  onLift(): void;
  onNudge(id: string, step: -1 | 1): void;
}

interface Props extends ItemRowProps<{id: string}> {
  name: string;
  /** The whole row, for a screen reader. */
  label: string;
  isOn: boolean;
  onToggle(isOn: boolean): void;
  onOpen(): void;
  notice?: ReactNode;
  children: ReactNode;
}

/** A row that opens on a tap, lifts on a long press, and has its own switch. */
export function ItemCard({
  item,
  isLifted,
  onLift,
  onNudge,
  name,
  label,
  isOn,
  onToggle,
  onOpen,
  notice,
  children,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.card, isLifted && styles.lifted]}>
      <Row gap="none">
        <Touchable
          label={label}
          accessibilityHint={t('list.dragHint')}
          accessibilityActions={[
            {name: 'moveUp', label: t('list.moveUp')},
            {name: 'moveDown', label: t('list.moveDown')},
          ]}
          onAccessibilityAction={({nativeEvent}) =>
            onNudge(item.id, nativeEvent.actionName === 'moveUp' ? -1 : 1)
          }
          onPress={onOpen}
          onLongPress={onLift}
          delayLongPress={300}
          style={styles.content}>
          {children}
        </Touchable>
        <Switch
          label={t('list.toggle', {name})}
          isOn={isOn}
          onChange={onToggle}
        />
      </Row>
      {notice ? <View style={styles.notice}>{notice}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  card: {
    marginBottom: space.s,
    paddingRight: space.l,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  lifted: {boxShadow: `0 0 0 2px ${colors.accent}, 0 6px 16px #00000040`},
  content: {
    flex: 1,
    paddingVertical: space.m,
    paddingLeft: space.l,
    paddingRight: space.s,
    borderRadius: radius.card,
  },
  notice: {paddingLeft: space.l, paddingBottom: space.m},
}));
