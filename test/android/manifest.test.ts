import {existsSync} from 'node:fs';
import path from 'node:path';

import {dependencies} from '../../package.json';
import {MAIN, ROOT, elements, kotlin} from './project';

const MANIFEST = `${MAIN}/AndroidManifest.xml`;
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const LIBRARY_MANIFESTS = Object.keys(dependencies)
  .map(name => path.join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
  .filter(file => existsSync(file));

const [application] = elements(MANIFEST, 'application');

const nameOf = element => element.getAttribute('android:name');

function components(file) {
  return ['activity', 'provider', 'receiver', 'service'].flatMap(tag => elements(file, tag));
}

test('a release asks for these permissions only, counting its libraries', () => {
  const entries = [MANIFEST, RELEASE_MANIFEST, ...LIBRARY_MANIFESTS].flatMap(file =>
    elements(file, 'uses-permission'),
  );
  const removed = entries.filter(entry => entry.getAttribute('tools:node') === 'remove').map(nameOf);
  const kept = new Set(entries.map(nameOf).filter(name => !removed.includes(name)));

  // The privacy policy explains each one, so a change here is a change there.
  expect([...kept].sort()).toEqual([
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.READ_CONTACTS',
    'android.permission.READ_PHONE_STATE',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.RECEIVE_SMS',
    'android.permission.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.SEND_SMS',
    'android.permission.WAKE_LOCK',
  ]);
});

test('the manifest names exactly the components that the Kotlin defines', () => {
  const pattern = /^class (\w+) :\s+(?:Application|ReactActivity|BroadcastReceiver|\w*Service)\(\)/m;
  const defined = Object.values(kotlin)
    .filter(source => pattern.test(source))
    .map(source => `${source.match(/^package (.+)/)[1]}.${source.match(pattern)[1]}`);
  const named = [application, ...components(MANIFEST)].map(element => `app.recado${nameOf(element)}`);

  expect(named.sort()).toEqual(defined.sort());
});

test('other apps can reach only the launcher activity', () => {
  const open = [MANIFEST, ...LIBRARY_MANIFESTS]
    .flatMap(components)
    .filter(element => element.getAttribute('android:exported') !== 'false')
    .filter(element => !element.hasAttribute('android:permission'));

  expect(open.map(nameOf)).toEqual(['.MainActivity']);
});

test.each([
  ['.sms.SmsReceiver', 'BROADCAST_SMS'],
  ['.chat.ChatListener', 'BIND_NOTIFICATION_LISTENER_SERVICE'],
])('only the system can hand a message to %s', (name, permission) => {
  const component = components(MANIFEST).find(element => nameOf(element) === name);

  expect(component.getAttribute('android:permission')).toBe(`android.permission.${permission}`);
});

test.each([
  ['android.provider.Telephony.SMS_RECEIVED', '.sms.SmsReceiver'],
  ['android.service.notification.NotificationListenerService', '.chat.ChatListener'],
  ['android.intent.action.BOOT_COMPLETED', '.wake.WakeReceiver'],
  ['android.intent.action.MY_PACKAGE_REPLACED', '.wake.WakeReceiver'],
  ['android.intent.action.TIME_SET', '.wake.WakeReceiver'],
  ['android.intent.action.TIMEZONE_CHANGED', '.wake.WakeReceiver'],
  ['android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED', '.wake.WakeReceiver'],
])('%s reaches %s', (action, component) => {
  const takers = elements(MANIFEST, 'action')
    .filter(element => nameOf(element) === action)
    .map(element => nameOf(element.parentNode.parentNode));

  expect(takers).toEqual([component]);
});

test.each(['cloud-backup', 'device-transfer'])('no data leaves by %s', route => {
  const excluded = elements(`${MAIN}/res/xml/data_extraction_rules.xml`, 'exclude')
    .filter(rule => rule.parentNode.nodeName === route && rule.getAttribute('path') === '.')
    .map(rule => rule.getAttribute('domain'));

  expect(application.getAttribute('android:allowBackup')).toBe('false');
  expect(application.getAttribute('android:dataExtractionRules')).toBe('@xml/data_extraction_rules');
  expect(excluded.sort()).toEqual(['database', 'external', 'file', 'root', 'sharedpref']);
});
