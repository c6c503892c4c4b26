import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow, Section} from '@recado/components/common/atoms';
import {useAttempt, useDialog} from '@recado/components/modals';
import {useServices} from '@recado/hooks/useServices';
import {exportBackup} from '@recado/lib/backup/export';
import {describeRefusal, readBackup} from '@recado/lib/backup/read';
import type {Backup} from '@recado/lib/backup/schema';

import {ImportSheet} from './ImportSheet';

export function BackupSection() {
  const {t} = useTranslation();
  const services = useServices();
  const {files} = services.ports;
  const ask = useDialog();
  const attempt = useAttempt();
  const [backup, setBackup] = useState<Backup | null>(null);

  function share() {
    const {name, text} = exportBackup(services);
    return files.share(name, text);
  }

  const refuse = (reason: string) =>
    ask({
      title: t('backup.refusedTitle'),
      text: `${reason}\n\n${t('backup.unchanged')}`,
    });

  async function pick() {
    try {
      const file = await files.pick();
      const reading = file && (await readBackup(file));
      if (reading?.refusal) {
        refuse(describeRefusal(t, reading.refusal));
      }
      setBackup(reading?.backup ?? null);
    } catch (error) {
      services.reporter.error(error);
      refuse(t('problems.unreadable'));
    }
  }

  return (
    <Section title={t('settings.backup')}>
      <ListRow
        icon="upload"
        label={t('backup.export')}
        hint={t('backup.exportHint')}
        onPress={() => attempt(share)}
      />
      <ListRow
        icon="download"
        label={t('backup.import')}
        hint={t('backup.importHint')}
        onPress={pick}
      />
      {backup && (
        <ImportSheet backup={backup} onClose={() => setBackup(null)} />
      )}
    </Section>
  );
}
