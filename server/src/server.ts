import { once } from 'node:events';
import { createContactAccess } from './accounts/contactAccess';
import { createAccountDeletion } from './accounts/deletion';
import { createSessions } from './accounts/sessions';
import { createUsers } from './accounts/users';
import { createAds } from './ads/ads';
import { createCards } from './ads/cards';
import { createCatalogue } from './catalogue/catalogue';
import { acquireDataDirectory } from './core/dataDirectory';
import { openDatabase } from './core/db';
import { createEventBus } from './core/events';
import { createJobs } from './core/jobs';
import type { Context, Parts } from './feature';
import { allFeatures } from './features';
import { configureApp } from './http/app';
import { createDrain } from './http/drain';
import { createHttpServer } from './http/httpServer';
import { createLive } from './live/live';
import { acceptSockets } from './live/sockets';
import { createMediaStore } from './media/mediaStore';
import { createSearch } from './search/search';
import { createVinDecoder } from './vin/decoder';

async function createContext(parts: Parts): Promise<Context> {
  const db = await openDatabase(parts.settings.dataDir, { log: parts.log });
  const core = { ...parts, db, events: createEventBus(), jobs: createJobs(db, parts.log) };
  const catalogue = createCatalogue(core);
  const media = createMediaStore(core);
  const users = createUsers(core, media);
  const sessions = createSessions(core);
  return {
    ...core,
    catalogue,
    media,
    users,
    sessions,
    accountDeletion: createAccountDeletion({ ...core, media, users, sessions }),
    contactAccess: createContactAccess({ ...core, users }),
    ads: createAds(core, catalogue, media),
    cards: createCards(core, catalogue, media),
    search: createSearch({ db, catalogue }),
    live: createLive(core),
    vinDecoder: createVinDecoder(core, catalogue),
  };
}

/** Puts the server together from its parts, and listens unless `http` already does. */
export async function startServer(parts: Parts, { app, http } = createHttpServer()) {
  const releaseDataDirectory = acquireDataDirectory(parts.settings.dataDir);
  const context = await createContext(parts);
  const features = allFeatures.map(feature => feature(context));
  const routes = features.flatMap(feature => feature.routes ?? []);
  const frames = features.flatMap(feature => feature.frames ?? []);
  features.flatMap(feature => feature.listeners ?? []).forEach(context.events.listen);
  features.flatMap(feature => feature.erasure ?? []).forEach(context.accountDeletion.addErasure);
  await context.accountDeletion.deleteRevivedAccounts();

  configureApp(app, context, routes);
  http.setTimeout(parts.settings.idleTimeoutMs);
  const sockets = acceptSockets(context, http, frames);
  const drainConnections = createDrain(http);
  if (!http.listening)
    await once(http.listen(parts.settings.port, parts.settings.host), 'listening');
  // Picks up the work that the last run left unfinished.
  void context.jobs.runAll();

  async function stop() {
    sockets.close();
    await drainConnections();
    await context.jobs.stop();
    await Promise.all(features.map(feature => feature.stop?.()));
    context.db.connection.close();
    releaseDataDirectory();
  }

  return { ...context, routes, frames, stop };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
