import type {Files} from '@recado/lib/ports';

/** The browser's own file chooser and download. */
export const filesStandIn: Files = {
  pick: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? {size: file.size, read: () => file.text()} : null);
      };
      input.click();
    }),

  async share(name, text) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(
      new Blob([text], {type: 'application/json'}),
    );
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
