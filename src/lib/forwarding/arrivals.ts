import type {NotificationEvent, SmsEvent} from '../ports';
import {bareSender, type Message} from '../rules/message';
import {isBlank} from '../text/normalise';

/** A message as the phone received it. */
export interface Arrival extends Message {
  receivedAt: number;
  redacted: boolean;
}

export function arrivalsInSms({
  from,
  body,
  stamp,
  receivedAt,
}: SmsEvent): Arrival[] {
  const sender = bareSender('sms', from || '?');
  return [{channel: 'sms', sender, body, stamp, receivedAt, redacted: false}];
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
    .map(({sender, text, stamp}) => ({
      channel: 'rcs',
      sender: bareSender('rcs', sender || title || '?'),
      body: text,
      stamp,
      receivedAt,
      redacted,
    }));
}
