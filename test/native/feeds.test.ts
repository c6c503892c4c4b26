import {createFeeds} from '@recado/native/feeds';
import {NativeInbox} from '@recado/native/specs/NativeInbox';

import {captures, kotlin} from '../android/project';

jest.mock('@recado/native/specs/NativeInbox', () => ({
  NativeInbox: {pending: jest.fn(), remove: jest.fn()},
}));

const SMS = {receivedAt: 2000, from: 'Bank', body: 'Olá 👋', stamp: 1000};
const ENTRY = {sender: 'Ana', text: 'Hi', stamp: 1000, fromSelf: false};
const CHAT = {
  receivedAt: 2000,
  package: 'com.android.mms',
  title: 'Ana',
  text: 'Hi',
  isGroupSummary: false,
  ongoing: false,
  redacted: false,
  messages: [ENTRY],
};

const onError = jest.fn();
const {notificationFeed, smsFeed} = createFeeds(onError);

const file = (id, event) => ({id, json: JSON.stringify(event)});

beforeEach(() => jest.resetAllMocks());

test.each([
  ['SMS', smsFeed, SMS],
  ['CHAT', notificationFeed, CHAT],
])(
  'the %s feed keeps an event until it is acknowledged',
  async (name, feed, event) => {
    NativeInbox.pending.mockResolvedValue([file('a', event)]);

    expect(await feed.pending()).toEqual([{id: 'a', ...event}]);
    const [[asked]] = NativeInbox.pending.mock.calls;
    expect(kotlin['inbox/Inbox']).toContain(`const val ${name} = "${asked}"`);
    expect(NativeInbox.remove).not.toHaveBeenCalled();
    expect(onError).not.toHaveBeenCalled();

    await feed.acknowledge('a');
    expect(NativeInbox.remove).toHaveBeenCalledWith('a');
  },
);

// A field renamed on one side only would have every message dropped as damaged.
test.each([
  ['sms/SmsReceiver', [SMS]],
  ['chat/ChatEvent', [CHAT, ENTRY]],
])('%s writes the fields that its feed reads', (source, records) => {
  expect(captures(kotlin[source], /\.put\("(\w+)"/g).sort()).toEqual(
    records.flatMap(record => Object.keys(record)).sort(),
  );
});

test.each(['', '{"from":"Ba', 'null', '{"body":7}'])(
  'the damaged file %j is reported and removed, and the others get through',
  async json => {
    NativeInbox.pending.mockResolvedValue([
      file('a', SMS),
      {id: 'b', json},
      file('c', SMS),
    ]);

    expect((await smsFeed.pending()).map(event => event.id)).toEqual([
      'a',
      'c',
    ]);
    expect(NativeInbox.remove.mock.calls).toEqual([['b']]);
    expect(onError).toHaveBeenCalledTimes(1);
  },
);

test('a damaged file that cannot be removed blocks nothing', async () => {
  NativeInbox.pending.mockResolvedValue([{id: 'a', json: ''}, file('b', SMS)]);
  NativeInbox.remove.mockRejectedValue(new Error('read-only'));

  expect(await smsFeed.pending()).toEqual([{id: 'b', ...SMS}]);
});
