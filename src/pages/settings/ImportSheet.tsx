import type {TFunction} from 'i18next';
import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  Chip,
  Column,
  IconBadge,
  Row,
  Surface,
  Text,
} from '@recado/components/common/atoms';
import {useAttempt, useToast} from '@recado/components/modals';
import {OptionList, Sheet} from '@recado/components/sheets';
import {useDates} from '@recado/hooks/useDates';
import {useServices} from '@recado/hooks/useServices';
import {
  destinationsOf,
  type ImportMode,
  type ImportSummary,
  restoreBackup,
} from '@recado/lib/backup/restore';
import type {Backup} from '@recado/lib/backup/schema';

const MODES = ['merge', 'replace'] as const;
const NUMBERS_SHOWN = 12;

const countsOf = (t: TFunction, rules: number, schedules: number) =>
  t('backup.counts', {
    rules: t('backup.rules', {count: rules}),
    schedules: t('backup.schedules', {count: schedules}),
  });

const describeSummary = (
  t: TFunction,
  {rules, schedules, skipped, overdue}: ImportSummary,
) =>
  [
    t('backup.imported', {counts: countsOf(t, rules, schedules)}),
    skipped > 0 && t('backup.skipped', {count: skipped}),
    overdue > 0 && t('backup.overdue', {count: overdue}),
  ]
    .filter(Boolean)
    .join(' ');

export const ImportSheet = observer(
  ({backup, onClose}: {backup: Backup; onClose(): void}) => {
    const {t} = useTranslation();
    const services = useServices();
    const dates = useDates();
    const toast = useToast();
    const attempt = useAttempt();
    const [mode, setMode] = useState<ImportMode>('merge');
    const [shown, setShown] = useState(NUMBERS_SHOWN);
    const numbers = useMemo(() => destinationsOf(backup), [backup]);

    function restore() {
      toast(describeSummary(t, restoreBackup(services, backup, mode)));
      onClose();
    }

    return (
      <Sheet title={t('backup.title')} onClose={onClose}>
        <Surface>
          <Row gap="m">
            <IconBadge icon="description" />
            <Column gap="none" fill>
              <Text variant="strong">
                {countsOf(t, backup.rules.length, backup.schedules.length)}
              </Text>
              <Text variant="caption" color="muted">
                {t('backup.exportedAt', {
                  time: dates.dayAndTime(dates.localOf(backup.exportedAt)),
                })}
              </Text>
            </Column>
          </Row>
          {numbers.length > 0 && (
            <>
              <Text color="muted">{t('backup.destinations')}</Text>
              <Row gap="xs" wrap>
                {numbers.slice(0, shown).map(number => (
                  <Chip key={number} label={number} />
                ))}
              </Row>
            </>
          )}
          {numbers.length > shown && (
            <Button
              tone="quiet"
              label={t('backup.moreDestinations', {total: numbers.length})}
              onPress={() => setShown(numbers.length)}
            />
          )}
        </Surface>
        <OptionList
          label={t('backup.title')}
          options={MODES.map(value => ({
            value,
            label: t(`backup.${value}`),
            hint: t(`backup.${value}Hint`),
          }))}
          value={mode}
          onChange={setMode}
        />
        <Button label={t('backup.import')} onPress={() => attempt(restore)} />
      </Sheet>
    );
  },
);
