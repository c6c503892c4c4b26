import {observer} from 'mobx-react-lite';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Chip,
  Column,
  IconBadge,
  Row,
  Text,
  Touchable,
} from '@recado/components/common/atoms';
import {useDates} from '@recado/hooks/useDates';
import type {ForwardRow, SentRow} from '@recado/lib/history/schema';
import {makeStyles, radius, space} from '@recado/theme';

import {useOutcome} from './useOutcome';

export interface CardProps<Entry> {
  row: Entry;
  onOpen(id: string): void;
}

interface Props extends CardProps<ForwardRow | SentRow> {
  title: string;
  /** What `children` show, for a screen reader. */
  summary: string;
  tag: string;
  children: ReactNode;
}

export const EntryCard = observer(
  ({row, onOpen, title, summary, tag, children}: Props) => {
    const {t} = useTranslation();
    const styles = useStyles();
    const dates = useDates();
    const {outcome, icon, tone, nextTry} = useOutcome(row);
    const time = dates.time(dates.localOf(row.at));
    const result = t(`outcomes.${outcome}.label`);
    const retry =
      nextTry === null ? null : t('history.retriesAt', {time: nextTry});
    return (
      <Touchable
        label={[title, summary, tag, result, time, retry]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onOpen(row.id)}
        style={styles.card}>
        <IconBadge icon={icon} tone={tone} />
        <Column gap="xs" fill>
          <Column gap="none">
            <Row>
              <Text variant="strong" numberOfLines={1} fill>
                {title}
              </Text>
              <Text variant="caption" color="muted">
                {time}
              </Text>
            </Row>
            {children}
          </Column>
          <Row wrap>
            <Chip label={tag} />
            <Chip label={result} tone={tone} />
            {retry !== null && (
              <Text variant="caption" color="muted">
                {retry}
              </Text>
            )}
          </Row>
        </Column>
      </Touchable>
    );
  },
);

const useStyles = makeStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
