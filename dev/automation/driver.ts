import type {Locator, Page} from '@playwright/test';

import {openSeeded, type Seed} from './seed';

/** A string is the whole name; a pattern may match part of it. */
type Name = string | RegExp;

/** One part of the page, with its controls found as a screen reader finds them. */
class Area {
  constructor(readonly root: Locator) {}

  get(role: Parameters<Locator['getByRole']>[0], name?: Name) {
    return this.root.getByRole(role, {name, exact: true});
  }

  text(text: string | RegExp) {
    return this.root.getByText(text).filter({visible: true});
  }

  press(name: Name) {
    return this.get('button', name).click();
  }

  flip(name: Name) {
    return this.get('switch', name).click();
  }

  choose(name: Name) {
    return this.get('radio', name).click();
  }

  tab(name: Name) {
    return this.get('tab', name).click();
  }

  fill(name: Name, value: string) {
    return this.get('textbox', name)
      .or(this.get('searchbox', name))
      .fill(value);
  }
}

/** Uses the app and its panel as a person does. */
export function drive(page: Page) {
  const app = new Area(page.locator('#app'));
  const panel = new Area(page.locator('#panel'));
  return {
    page,
    app,
    panel,
    /** The top sheet or dialog. */
    modal: new Area(page.getByRole('dialog').last()),
    rules: app.get('button', /^Rule \d/),
    /** Newest first. */
    sent: panel
      .get('group', 'Texts that left')
      .locator('> *')
      .filter({hasNotText: 'None yet'}),

    launch: (seed?: Seed) => openSeeded(page, seed),

    async receive(from: string, text: string, button = 'Receive SMS') {
      await panel.fill('From', from);
      await panel.fill('Text', text);
      await panel.press(button);
    },

    /** Presses Import, and answers the chooser with a path or a file's content. */
    async importFile(file: string | Buffer, label: Name = /^Import,/) {
      const chooser = page.waitForEvent('filechooser');
      await app.press(label);
      await (
        await chooser
      ).setFiles(
        typeof file === 'string'
          ? file
          : {name: 'file.txt', mimeType: 'text/plain', buffer: file},
      );
    },
  };
}

export type Driver = ReturnType<typeof drive>;
