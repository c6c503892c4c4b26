import {DAILY_LIMIT} from '@recado/lib/forwarding/seenMessages';
import {withoutSeparators} from '@recado/lib/text/phoneNumber';

import type {VirtualPhone} from '../phone/virtualPhone';
import {ANA, RUI} from '../samples';

/** A chat notification as a messaging app posts it, with its message list. */
export const postChat = (phone: VirtualPhone, sender: string, text: string) =>
  phone.postChat({
    title: sender,
    text,
    messages: [{sender, text, stamp: phone.now(), fromSelf: false}],
  });

/** Each takes its sample text in the app's language. */
export const PRESETS = {
  bankCode: (phone, text) =>
    phone.receiveSms('Bank', `${text} ${String(phone.now()).slice(-6)}`),
  chat: (phone, text) => postChat(phone, ANA.name, text),
  redacted: (phone, text) =>
    phone.postChat({title: 'Messages', text, redacted: true}),
  async smsWithNotification(phone, text) {
    await phone.receiveSms(withoutSeparators(RUI.number), text);
    await postChat(phone, RUI.name, text);
  },
  async flood(phone, text) {
    await Promise.all(
      Array.from({length: DAILY_LIMIT + 1}, (_, index) =>
        phone.receiveSms('1234', `${text} ${index}`),
      ),
    );
  },
} satisfies Record<
  string,
  (phone: VirtualPhone, text: string) => Promise<void>
>;
