import {MAIN, elements} from './project';

test.each(['ic_launcher_foreground', 'ic_notification'])('%s draws the logo', name => {
  const [logo] = elements('assets/logo.svg', 'path');
  const [icon] = elements(`${MAIN}/res/drawable/${name}.xml`, 'path');

  expect(icon.getAttribute('android:pathData')).toBe(logo.getAttribute('d'));
});
