import type {NotificationEvent, SmsEvent} from '../ports';
import {bareSender, type Message} from '../rules/message';
import {isBlank, tidy} from '../text/normalise';

/** A message as the phone received it. */
export interface Arrival extends Message {
  /** The same each time its event is read, so no notification is doubled. */
  id: string;
  receivedAt: number;
  redacted: boolean;
}

export function arrivalsInSms({from, ...event}: SmsEvent): Arrival[] {
  const sender = bareSender('sms', tidy(from) || '?');
  return [{...event, channel: 'sms', sender, redacted: false}];
}

export function arrivalsInNotification(event: NotificationEvent): Arrival[] {
  const {title, redacted, receivedAt} = event;
  if (event.isGroupSummary || event.ongoing) {
    return [];
  }
  // Redaction leaves an entry with no author, which is not the owner's reply,
  // and whose timestamp may be new each time that it is posted.
  const listed = event.messages.filter(
    entry => !redacted || !(entry.fromSelf || isBlank(entry.sender)),
  );
  const entries =
    listed.length > 0
      ? listed.filter(entry => !entry.fromSelf)
      : [{sender: title, text: event.text, stamp: null}];
  return entries
    .filter(({text}) => !isBlank(text))
    .map(({sender, text, stamp}, index) => ({
      id: `${event.id}/${index}`,
      channel: 'rcs',
      sender: bareSender('rcs', tidy(sender) || tidy(title) || '?'),
      body: text,
      stamp,
      receivedAt,
      redacted,
    }));
}
