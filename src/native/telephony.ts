import type {
  REFUSALS,
  RoamingProbe,
  SendResult,
  SmsGateway,
} from '@recado/lib/ports';

import {NativeTelephony} from './specs/NativeTelephony';

/** `Activity.RESULT_OK`. */
const SENT = -1;

/** `SmsManager`'s codes. Any other one counts as the carrier's refusal. */
const REASONS: Record<number, (typeof REFUSALS)[number]> = {
  2: 'airplane mode', // RESULT_ERROR_RADIO_OFF
  4: 'no signal', // RESULT_ERROR_NO_SERVICE
  9: 'no signal', // RESULT_RADIO_NOT_AVAILABLE
  100: 'no signal', // RESULT_RIL_RADIO_NOT_AVAILABLE
  116: 'no signal', // RESULT_RIL_NETWORK_NOT_READY
  135: 'no signal', // RESULT_RIL_NO_NETWORK_FOUND
};

function toResult(codes: number[] | null): SendResult {
  if (codes === null) {
    return {status: 'failed', reason: 'no permission'};
  }
  const failure = codes.find(code => code !== SENT);
  if (failure === undefined) {
    return {status: 'sent'};
  }
  if (codes.includes(SENT)) {
    return {status: 'failed', reason: 'partial'};
  }
  return {status: 'failed', reason: REASONS[failure] ?? 'carrier refusal'};
}

export const sms: SmsGateway = {
  send: async (number, body) =>
    toResult(await NativeTelephony.send(number, body)),
};

export const roaming: RoamingProbe = {
  state() {
    const isRoaming = NativeTelephony.isRoaming();
    if (isRoaming === null) {
      return 'unknown';
    }
    return isRoaming ? 'roaming' : 'home';
  },
};
