import { describeRequest } from '@sikka/contract/endpoint';
import { mediaEndpoints } from '@sikka/contract/media';
import { MINUTE } from '@sikka/contract/time';
import type { Core } from '../core/core';
import { keyedHash, sameSecret } from '../core/secrets';
import type { Size } from './mediaRow';

// An address stays the same for a whole period, so phones can cache it, and works for one more.
const SIGNING_PERIOD = 30 * MINUTE;

export function createAddresses({ settings, now }: Core) {
  const sign = (key: string, expires: number) =>
    keyedHash(settings.secret, 'media', `${key} ${expires}`);

  return {
    open: (key: string, size: Size) =>
      `${settings.publicUrl}/media/${key}${size === 'card' ? '?size=card' : ''}`,

    signed(key: string, size: Size) {
      const expires = (Math.floor(now() / SIGNING_PERIOD) + 2) * SIGNING_PERIOD;
      const input = { key, size, expires, signature: sign(key, expires) };
      return settings.publicUrl + describeRequest(mediaEndpoints.download, input).url;
    },

    isSigned: (key: string, { expires = 0, signature = '' }) =>
      expires > now() && sameSecret(signature, sign(key, expires)),
  };
}
