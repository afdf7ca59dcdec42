import type { ContactAccess } from './accounts/contactAccess';
import type { AccountDeletion } from './accounts/deletion';
import type { Sessions, SignIn } from './accounts/sessions';
import type { Users } from './accounts/users';
import type { Ads } from './ads/ads';
import type { Cards } from './ads/cards';
import type { Catalogue } from './catalogue/catalogue';
import type { Core } from './core/core';
import type { AccountErasure } from './core/erasure';
import type { Listener } from './core/events';
import type { Route } from './http/route';
import type { FrameHandler } from './live/frameHandler';
import type { Live } from './live/live';
import type { MediaStore } from './media/mediaStore';
import type { PushSender } from './notifications/pushSender';
import type { SearchService } from './search/search';
import type { Translator } from './translation/translator';
import type { VinDecoder } from './vin/decoder';

export type { SignIn };

/** What an entry point hands to the server. */
export interface Parts extends Pick<Core, 'settings' | 'log' | 'now' | 'mailer'> {
  /** Without one, nothing is pushed. */
  push?: PushSender;
  /** Without one, no language is offered. */
  translator?: Translator;
}

/** The core, and the services that several features share. */
export interface Context extends Parts, Core {
  catalogue: Catalogue;
  media: MediaStore;
  users: Users;
  sessions: Sessions;
  accountDeletion: AccountDeletion;
  contactAccess: ContactAccess;
  ads: Ads;
  cards: Cards;
  search: SearchService;
  live: Live;
  vinDecoder: VinDecoder;
}

/** What a feature adds to the server. */
export interface Feature {
  routes?: Route[];
  frames?: FrameHandler[];
  listeners?: Listener[];
  erasure?: AccountErasure;
  /** Runs at shutdown, after the last request and before the database closes. */
  stop?(): unknown;
}
