import type { UserRow } from '../../server/src/accounts/userRow';
import type { AdRow } from '../../server/src/ads/adRow';
import type { Server } from '../../server/src/server';
import type { callAs } from './callAs';
import type { logins } from './logins';

export interface SampleServer extends Server {
  /** Sets the server's clock back, so that what is made next looks this many milliseconds old. */
  backdate(ms: number): void;
  /** Calls an endpoint over HTTP as a user. */
  call: ReturnType<typeof callAs>;
}

export interface Market {
  logins: Record<keyof typeof logins, UserRow>;
  /** Everyone, the test logins included. */
  people: UserRow[];
  ads: AdRow[];
}
