import {exportBackup} from '@recado/lib/backup/export';

import {LIVED_IN} from '../../../dev/automation/livedIn';
import {loadSampleSetUp} from '../../../dev/samples';
import {sms} from '../../engine/support/steps';
import {NOTHING_GRANTED} from './conditions';

const LONG = 'Maria da Conceição Albuquerque de Vasconcelos';
const UNBROKEN = 'Donaudampfschifffahrtsgesellschaftskapit';

const starting = text => new RegExp(`^${text.replace(/[()]/g, '\\$&')}`);

/**
 * Walks through every screen and state, calling `visit` at each. `launch`
 * opens a scenario, and `t` gives the strings of the language in use.
 */
export const TOURS = {
  async 'first run'({app, modal}, {launch, t, visit}) {
    await launch({
      settings: {onboarded: false},
      phone: {granted: NOTHING_GRANTED, restricted: true},
    });
    await visit('onboarding');
    await app.press(t('permissions.grant', {name: 'SMS'}));
    await visit('onboarding-refused');
    await app.press(t('actions.skip'));
    await visit('redirect-empty');
    await app.press(t('rules.create'));
    await app.press(t('actions.save'));
    await visit('rule-errors');
    await app.press(t('contacts.pick', {field: t('ruleEditor.target')}));
    await visit('contacts-denied');
    await modal.press(t('actions.close'));
    await app.choose(t('ruleEditor.types.any'));
    await app.fill(t('ruleEditor.target'), '1234');
    await visit('rule-cautions');
    await app.press(t('actions.back'));
    await visit('discard');
    await modal.press(t('editor.discard'));
    for (const tab of ['Schedule', 'History', 'Settings']) {
      await app.tab(t(`tabs.${tab}`));
      await visit(`${tab.toLowerCase()}-empty`);
    }
  },

  async forwarding({app, modal}, {launch, t, visit}) {
    await launch(LIVED_IN);
    await visit('redirect');
    await app.press(t('trial.title'));
    await modal.fill(t('trial.sender'), '28849');
    await modal.fill(t('trial.message'), 'Your sign-in code is 4821');
    await visit('trial');
    await modal.press(t('actions.close'));
    await app.press(t('categories.title'));
    await visit('categories');
    await modal.press(t('actions.close'));
    await app.press(/Bank codes/);
    await visit('rule-editor');
    await app.press(t('contacts.pick', {field: t('ruleEditor.target')}));
    await visit('contacts');
    await modal.press(t('actions.close'));
    await app.press(starting(t('categories.field')));
    await visit('category-choice');
    await modal.press(t('actions.close'));
    await app.press(t('actions.back'));
    await app.tab(t('tabs.History'));
    await visit('history');
    await app.press(/^Ana Ribeiro/);
    await visit('history-entry');
  },

  async scheduling({app, modal}, {launch, t, visit}) {
    await launch(LIVED_IN);
    await app.tab(t('tabs.Schedule'));
    await visit('schedule');
    await app.press(/^555 0163/);
    await visit('schedule-editor');
    await app.press(starting(t('scheduleEditor.stopDate')));
    await visit('date-picker');
    await modal.press(t('actions.close'));
    await app.press(starting(t('scheduleEditor.time')));
    await visit('time-picker');
    await modal.press(t('scheduleEditor.typeTime'));
    await visit('time-typed');
    await modal.press(t('actions.close'));
    await app.press(t('actions.back'));
    await app.tab(t('tabs.History'));
    await app.tab(t('history.sent.tab'));
    await visit('sent');
    await app.press(/^Mum/);
    await visit('sent-entry');
  },

  async settings({app, modal, importFile}, {launch, t, visit}) {
    let backup;
    await launch({
      settings: {prefixEnabled: true, diagnostics: true},
      prepare(engine) {
        loadSampleSetUp(engine);
        backup = exportBackup(engine).text;
      },
    });
    await app.tab(t('tabs.Settings'));
    await visit('settings');
    await app.press(starting(t('settings.theme')));
    await visit('theme');
    await modal.press(t('actions.close'));
    await importFile(
      Buffer.from(backup.replace('555 0142', '--')),
      starting(t('backup.import')),
    );
    await visit('import-refused');
    await modal.press(t('actions.close'));
    await importFile(Buffer.from(backup), starting(t('backup.import')));
    await visit('import');
    await modal.press(t('backup.import'));
    await app.text(t('settings.version')).scrollIntoViewIfNeeded();
    await visit('settings-end');
    for (const key of [
      'diagnostics.view',
      'permissions.title',
      'privacy.title',
    ]) {
      await app.press(t(key));
      await visit(key.split('.')[0]);
      await app.press(t('actions.back'));
    }
  },

  async 'long names'({app, modal}, {launch, t, visit}) {
    const number = '+55 (11) 9 5555-0100';
    await launch({
      contacts: [{name: LONG, number}],
      rules: [
        {
          name: LONG,
          matchType: 'contains',
          matchValue: UNBROKEN,
          bodyContains: 'código',
          targetNumber: number,
        },
      ],
      schedules: [
        {
          recipientName: LONG,
          recipientNumber: number,
          body: `${UNBROKEN}ã `.repeat(6),
          firstRunAt: '2027-01-11T09:00',
        },
      ],
      prepare: engine => engine.rules.addCategory(UNBROKEN),
      steps: [
        {phone: {network: 'silent'}},
        sms(UNBROKEN, 'Código 1'),
        {off: '3d'},
      ],
      phone: {listenerConnected: false, granted: {exactAlarms: false}},
    });
    await visit('long-redirect');
    await app.press(t('categories.title'));
    await visit('long-categories');
    await modal.press(t('actions.close'));
    await app.tab(t('tabs.Schedule'));
    await visit('long-schedule');
    await app.press(starting(LONG));
    await app.press(t('actions.save'));
    await visit('long-schedule-editor');
    await app.press(t('actions.back'));
    await app.tab(t('tabs.History'));
    await visit('long-history');
    await app.press(starting(UNBROKEN));
    await visit('long-history-entry');
  },
};
