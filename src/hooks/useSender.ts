import {useCallback} from 'react';

import {bareSender, type Sender} from '@recado/lib/rules/message';
import type {Channel} from '@recado/lib/rules/schema';

import {useAsync} from './useAsync';
import {useServices} from './useServices';

/** The sender as forwarding would see it, once Contacts has answered. */
export function useSender(channel: Channel, from: string): Sender {
  const {forwarder, phone} = useServices();
  const isDenied = phone.lacks('contacts');
  const bare = bareSender(channel, from);
  const identified = useAsync(
    useCallback(
      async () =>
        isDenied ? null : forwarder.identify(bareSender(channel, from)),
      [forwarder, isDenied, channel, from],
    ),
  );
  return identified?.label === bare.label ? identified : bare;
}

export const useContactName = (number: string) => useSender('sms', number).name;
