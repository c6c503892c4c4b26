import {openWith, seedFor} from './seed';

/** One part of the page, with its controls found as a screen reader finds them. */
class Area {
  constructor(root) {
    this.root = root;
  }

  /** A string is the whole name; a pattern may match part of it. */
  get(role, name) {
    return this.root.getByRole(role, {name, exact: true});
  }

  text(text) {
    return this.root.getByText(text).filter({visible: true});
  }

  press(name) {
    return this.get('button', name).click();
  }

  flip(name) {
    return this.get('switch', name).click();
  }

  choose(name) {
    return this.get('radio', name).click();
  }

  tab(name) {
    return this.get('tab', name).click();
  }

  fill(name, value) {
    return this.get('textbox', name)
      .or(this.get('searchbox', name))
      .fill(value);
  }
}

export class Driver {
  constructor(page) {
    this.page = page;
    this.app = new Area(page.locator('#app'));
    this.panel = new Area(page.locator('#panel'));
    /** The top sheet or dialog. */
    this.modal = new Area(page.getByRole('dialog').last());
    this.sent = this.panel
      .get('group', 'Texts that left')
      .locator('> *')
      .filter({hasNotText: 'None yet'});
    this.rules = this.app.get('button', /^Rule \d/);
  }

  launch = async scenario => openWith(this.page, await seedFor(scenario));

  receive = async (from, text, button = 'Receive SMS') => {
    await this.panel.fill('From', from);
    await this.panel.fill('Text', text);
    await this.panel.press(button);
  };

  /** Presses Import, and answers the chooser with a path or a file's content. */
  importFile = async (file, label = /^Import,/) => {
    const chooser = this.page.waitForEvent('filechooser');
    await this.app.press(label);
    await (
      await chooser
    ).setFiles(
      Buffer.isBuffer(file)
        ? {name: 'file.txt', mimeType: 'text/plain', buffer: file}
        : file,
    );
  };
}
