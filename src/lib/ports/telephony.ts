/** Failures in which nothing left the phone, so that trying again is safe. */
export const REFUSALS = [
  'no permission',
  'airplane mode',
  'no signal',
  'carrier refusal',
] as const;

export type SendResult =
  | {status: 'sent'}
  | {status: 'failed'; reason: (typeof REFUSALS)[number] | 'partial'};

export interface SmsGateway {
  /**
   * Sends one text, in several parts if it is long. The promise may never
   * settle, and a rejection means that nobody knows whether the text left.
   */
  send(number: string, body: string): Promise<SendResult>;
}

export type RoamingState = 'home' | 'roaming' | 'unknown';

export interface RoamingProbe {
  /** Of the SIM that would send. Unknown without Phone State. */
  state(): RoamingState;
}
