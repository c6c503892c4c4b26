import {useTranslation} from 'react-i18next';

import {
  Section,
  TextField,
  Tile,
  TileGrid,
} from '@recado/components/common/atoms';
import {ContactField} from '@recado/components/contacts/ContactField';
import type {PickedContact} from '@recado/components/contacts/ContactSheet';
import type {Form} from '@recado/hooks/useForm';
import {MATCH_TYPES, type RuleDraft} from '@recado/lib/rules/schema';

const ICONS = {
  any: 'all-inclusive',
  contains: 'text-fields',
  exact: 'dialpad',
  contact: 'person',
} as const;

export function MatcherSection({
  form: {draft, change, errorOf},
}: {
  form: Form<RuleDraft>;
}) {
  const {t} = useTranslation();
  const {matchType, matchValue} = draft;
  const isText = matchType === 'contains';

  const pick = ({name, number}: PickedContact) =>
    change(
      isText
        ? {matchValue: name ?? number, contactName: null}
        : {matchValue: number, contactName: name},
    );

  return (
    <Section title={t('ruleEditor.from')}>
      <TileGrid label={t('ruleEditor.from')}>
        {MATCH_TYPES.map(type => (
          <Tile
            key={type}
            icon={ICONS[type]}
            label={t(`ruleEditor.types.${type}`)}
            isChosen={type === matchType}
            onPress={() => change({matchType: type})}
          />
        ))}
      </TileGrid>
      {matchType !== 'any' && (
        <ContactField
          key={matchType}
          startsOpen={matchType === 'contact' && matchValue === ''}
          label={t(`ruleEditor.values.${matchType}`)}
          inputMode={isText ? 'text' : 'tel'}
          value={matchValue}
          hint={isText ? t('ruleEditor.containsHint') : draft.contactName}
          error={errorOf('matchValue')}
          onChangeText={text => change({matchValue: text, contactName: null})}
          onPick={pick}
        />
      )}
      <TextField
        label={t('ruleEditor.body')}
        placeholder={t('ruleEditor.anyMessage')}
        autoCapitalize="none"
        value={draft.bodyContains ?? ''}
        onChangeText={text => change({bodyContains: text || null})}
      />
    </Section>
  );
}
