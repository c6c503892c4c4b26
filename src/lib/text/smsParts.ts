import {SegmentedMessage} from 'sms-segments-calculator';

interface SmsSize {
  parts: number;
  /** Characters that still fit in the last part. */
  left: number;
  /** The first character that forces Unicode, where a part holds 70, not 160. */
  unicodeCause: string | null;
}

export function measureSms(text: string): SmsSize {
  const message = new SegmentedMessage(text);
  const bitsPerCharacter = message.encodingName === 'GSM-7' ? 7 : 16;
  const freeBits = message.segments.at(-1)?.freeSizeInBits() ?? 0;
  return {
    parts: message.segmentsCount,
    left: Math.floor(freeBits / bitsPerCharacter),
    unicodeCause: message.getNonGsmCharacters()[0] ?? null,
  };
}
