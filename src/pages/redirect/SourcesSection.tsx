import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';

import {
  FieldMessage,
  Notice,
  Section,
  Tile,
  TileGrid,
} from '@recado/components/common/atoms';
import {useGrant} from '@recado/components/modals';
import type {Form} from '@recado/hooks/useForm';
import {useServices} from '@recado/hooks/useServices';
import {CHANNELS, type RuleDraft} from '@recado/lib/rules/schema';

export const SourcesSection = observer(({form}: {form: Form<RuleDraft>}) => {
  const {t} = useTranslation();
  const {phone} = useServices();
  const grant = useGrant();
  const {sources} = form.draft;
  const lacksAccess = phone.lacks('notificationAccess');
  return (
    <Section title={t('ruleEditor.sources')}>
      <TileGrid role="group" label={t('ruleEditor.sources')}>
        {CHANNELS.map(channel => {
          const isInactive = channel === 'rcs' && lacksAccess;
          return (
            <Tile
              key={channel}
              role="checkbox"
              icon={sources[channel] ? 'check-box' : 'check-box-outline-blank'}
              label={
                isInactive ? t('rules.rcsInactive') : t(`channels.${channel}`)
              }
              isChosen={sources[channel]}
              isInactive={isInactive}
              onPress={() =>
                form.change({
                  sources: {...sources, [channel]: !sources[channel]},
                })
              }
            />
          );
        })}
      </TileGrid>
      <FieldMessage
        error={form.errorOf('sources')}
        hint={t('ruleEditor.bestEffort')}
      />
      {lacksAccess && sources.rcs && (
        <Notice
          text={t('ruleEditor.rcsNeedsAccess')}
          action={{
            label: t('blockers.notificationAccess.action'),
            onPress: () => grant('notificationAccess'),
          }}
        />
      )}
    </Section>
  );
});
