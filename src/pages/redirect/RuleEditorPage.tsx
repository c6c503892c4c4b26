import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';

import {Notice, Section, TextField} from '@recado/components/common/atoms';
import {ContactField} from '@recado/components/contacts/ContactField';
import {EditorScreen} from '@recado/components/editor/EditorScreen';
import {useEditor} from '@recado/components/editor/useEditor';
import type {StackRoutes} from '@recado/components/navigation/routes';
import {useContactName} from '@recado/hooks/useSender';
import {useServices} from '@recado/hooks/useServices';
import {cautionsFor} from '@recado/lib/rules/cautions';
import {BLANK_RULE, type RuleDraft} from '@recado/lib/rules/schema';

import {MatcherSection} from './MatcherSection';
import {SourcesSection} from './SourcesSection';

export function RuleEditorPage({
  route: {params},
}: NativeStackScreenProps<StackRoutes, 'RuleEditor'>) {
  const {t} = useTranslation();
  const {rules} = useServices();
  const editor = useEditor<RuleDraft>(
    rules,
    params.id,
    () => rules.find(params.id) ?? {...BLANK_RULE, ...params.preset},
  );
  const {draft, change, errorOf} = editor.form;
  const targetName = useContactName(draft.targetNumber);
  const cautions = cautionsFor(draft);
  const caution = (name: keyof typeof cautions) =>
    cautions[name] && <Notice text={t(`ruleEditor.cautions.${name}`)} />;

  return (
    <EditorScreen
      editor={editor}
      details={
        <TextField
          label={t('ruleEditor.name')}
          value={draft.name ?? ''}
          onChangeText={name => change({name: name || null})}
        />
      }>
      <MatcherSection form={editor.form} />
      {caution('takesEverything')}
      <Section title={t('ruleEditor.to')}>
        <ContactField
          label={t('ruleEditor.target')}
          value={draft.targetNumber}
          hint={targetName}
          error={errorOf('targetNumber')}
          onChangeText={targetNumber => change({targetNumber})}
          onPick={({number}) => change({targetNumber: number})}
        />
        {caution('targetIsSender')}
        {caution('targetIsShortCode')}
      </Section>
      <SourcesSection form={editor.form} />
    </EditorScreen>
  );
}
