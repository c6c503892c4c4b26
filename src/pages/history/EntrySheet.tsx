import {observer} from 'mobx-react-lite';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type en from '@i18n/strings/en.json';
import {Icon, Row, Surface, Text} from '@recado/components/common/atoms';
import {Sheet} from '@recado/components/sheets';
import {useDates} from '@recado/hooks/useDates';
import {DAILY_LIMIT} from '@recado/lib/forwarding/seenMessages';
import type {ForwardRow, SentRow} from '@recado/lib/history/schema';
import {tones} from '@recado/theme';

import {useOutcome} from './useOutcome';

type Fact = [field: keyof typeof en.history.fields, value: string | null];

export const nameAndNumber = (name: string | null, number: string) =>
  name && name !== number ? `${name}\n${number}` : number;

interface Props {
  row: ForwardRow | SentRow;
  title: string;
  facts: Fact[];
  onClose(): void;
  /** Its buttons. */
  children: ReactNode;
}

/** A whole history entry: what happened, why, and what to do about it. */
export const EntrySheet = observer(
  ({row, title, facts, onClose, children}: Props) => {
    const {t} = useTranslation();
    const dates = useDates();
    const {outcome, icon, tone, nextTry} = useOutcome(row);
    const {ink} = tones[tone];
    const time = dates.dayAndTime(dates.localOf(row.at));
    const updated = dates.dayAndTime(dates.localOf(row.updatedAt));
    const allFacts: Fact[] = [
      ...facts,
      ['time', time],
      ['tries', row.tries > 1 ? String(row.tries) : null],
      ['updated', updated === time ? null : updated],
      ['nextTry', nextTry],
    ];
    return (
      <Sheet title={title} onClose={onClose}>
        <Surface tone={tone} gap="xs">
          <Row>
            <Icon name={icon} color={ink} />
            <Text variant="strong" color={ink}>
              {t(`outcomes.${outcome}.label`)}
            </Text>
          </Row>
          <Text color={ink}>
            {t(`outcomes.${outcome}.why`, {limit: DAILY_LIMIT})}
          </Text>
          <Text color={ink}>{t(`outcomes.${outcome}.advice`)}</Text>
        </Surface>
        <Surface>
          {allFacts.map(
            ([field, value]) =>
              value !== null && (
                <Row key={field} gap="m" style={styles.fact}>
                  <Text color="muted" style={styles.field}>
                    {t(`history.fields.${field}`)}
                  </Text>
                  <Text selectable fill>
                    {value}
                  </Text>
                </Row>
              ),
          )}
        </Surface>
        {children}
      </Sheet>
    );
  },
);

const styles = StyleSheet.create({
  fact: {alignItems: 'flex-start'},
  field: {width: '36%'},
});
