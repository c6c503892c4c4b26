import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useServices} from '@recado/hooks/useServices';

import {CategoryField} from '../categories/CategoryField';
import {
  Button,
  Column,
  IconButton,
  Section,
  ShownErrors,
  SwitchRow,
} from '../common/atoms';
import {useAttempt, useDialog, useToast} from '../modals';
import {Screen} from '../navigation/Screen';
import {ScreenScroll} from '../navigation/ScreenScroll';
import type {CommonDraft, Editor} from './useEditor';
import {useLeaveGuard} from './useLeaveGuard';
import {useScrollToError} from './useScrollToError';

interface Props {
  editor: Editor<CommonDraft>;
  /** Fields for the Details section, ahead of the category. */
  details?: ReactNode;
  children: ReactNode;
}

/** What both editors share: Save, Delete, the category and the switch. */
export function EditorScreen({
  editor: {store, id, isNew, form},
  details,
  children,
}: Props) {
  const {t} = useTranslation();
  const {reporter} = useServices();
  const ask = useDialog();
  const toast = useToast();
  const attempt = useAttempt();
  const leave = useLeaveGuard(form.isEdited);
  const {scrollRef, contentRef, shownErrors, scrollToError} =
    useScrollToError();
  const strings = `${store.kind}Editor` as const;

  function save() {
    store.save(id, form.draft);
    reporter.event(`${store.kind} saved`);
    toast(t(`${strings}.saved`));
    leave();
  }

  function remove() {
    store.remove(id);
    toast(t(`${strings}.deleted`));
    leave();
  }

  const confirmRemoval = () =>
    ask({
      title: t(`${strings}.deleteTitle`),
      text: t(`${strings}.deleteText`),
      confirm: {label: t('actions.delete'), onPress: () => attempt(remove)},
    });

  return (
    <Screen
      hasBack
      title={t(`${strings}.${isNew ? 'newTitle' : 'editTitle'}`)}
      actions={
        !isNew && (
          <IconButton
            icon="delete-outline"
            label={t(`${strings}.delete`)}
            onPress={confirmRemoval}
          />
        )
      }
      footer={
        <Button
          grow
          label={t('actions.save')}
          onPress={() => (form.check() ? attempt(save) : scrollToError())}
        />
      }>
      <ScreenScroll ref={scrollRef}>
        <ShownErrors value={shownErrors}>
          <View ref={contentRef} collapsable={false}>
            <Column>
              {children}
              <Section title={t('editor.details')}>
                {details}
                <CategoryField
                  store={store}
                  value={form.draft.categoryId}
                  onChange={categoryId => form.change({categoryId})}
                />
                <SwitchRow
                  label={t('editor.enabled')}
                  isOn={form.draft.enabled}
                  onChange={enabled => form.change({enabled})}
                />
              </Section>
            </Column>
          </View>
        </ShownErrors>
      </ScreenScroll>
    </Screen>
  );
}
