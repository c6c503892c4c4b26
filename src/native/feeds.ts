import * as v from 'valibot';

import type {EnginePorts} from '@recado/lib/ports';

import {NativeInbox} from './specs/NativeInbox';

const SmsSchema = v.object({
  receivedAt: v.number(),
  from: v.string(),
  body: v.string(),
  stamp: v.number(),
});

const NotificationSchema = v.object({
  receivedAt: v.number(),
  package: v.string(),
  title: v.string(),
  text: v.string(),
  isGroupSummary: v.boolean(),
  ongoing: v.boolean(),
  redacted: v.boolean(),
  messages: v.array(
    v.object({
      sender: v.string(),
      text: v.string(),
      stamp: v.number(),
      fromSelf: v.boolean(),
    }),
  ),
});

function createFeed<Fields extends object>(
  name: 'sms' | 'chat',
  schema: v.GenericSchema<unknown, Fields>,
  onError: (error: Error) => void,
) {
  const FileSchema = v.pipe(v.string(), v.parseJson(), schema);

  return {
    async pending() {
      const events: (Fields & {id: string})[] = [];
      const damaged: string[] = [];
      for (const {id, json} of await NativeInbox.pending(name)) {
        const parsed = v.safeParse(FileSchema, json);
        if (parsed.success) {
          events.push({...parsed.output, id});
        } else {
          onError(new Error(`Damaged file in the ${name} inbox`));
          damaged.push(id);
        }
      }
      // Left in the inbox, a damaged file would wake the phone for ever.
      await Promise.allSettled(damaged.map(id => NativeInbox.remove(id)));
      return events;
    },
    acknowledge: (id: string) => NativeInbox.remove(id),
  };
}

/** `onError` hears of each damaged file before it is deleted. */
export function createFeeds(
  onError: (error: Error) => void,
): Pick<EnginePorts, 'smsFeed' | 'notificationFeed'> {
  return {
    smsFeed: createFeed('sms', SmsSchema, onError),
    notificationFeed: createFeed('chat', NotificationSchema, onError),
  };
}
