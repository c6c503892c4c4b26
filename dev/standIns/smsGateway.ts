import type {SmsGateway} from '@recado/lib/ports';

import type {PhoneState} from '../phone/state';

export const smsGatewayStandIn = (
  state: PhoneState,
  now: () => number,
  onLeft: () => void,
): SmsGateway => ({
  async send(to, body) {
    const network = state.granted.sms ? state.network : 'no permission';
    state.attempts.push({at: now(), to});
    if (network === 'ok' || network === 'partial' || network === 'silent') {
      state.sent.push({at: now(), to, body});
      onLeft();
    }
    if (network === 'silent') {
      return new Promise(() => {});
    }
    return network === 'ok'
      ? {status: 'sent'}
      : {status: 'failed', reason: network};
  },
});
