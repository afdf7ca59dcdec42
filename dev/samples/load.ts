import { loadAbuse } from './abuse';
import { loadAdStats } from './adStats';
import { loadChats } from './chats';
import { loadDeals } from './deals';
import { loadMarket } from './market';
import { loadReports } from './reports';
import { loadReviews } from './reviews';
import { loadConfirmations, loadSale } from './sales';
import { loadSaved } from './saved';
import { loadShops } from './shops';
import { loadTrims } from './trims';
import type { SampleServer } from './types';

export async function loadSamples(server: SampleServer) {
  const market = await loadMarket(server);
  await loadConfirmations(server, market);
  loadTrims(server, market);
  await loadReviews(server, market);
  await loadReports(server, market);
  await loadShops(server, market);
  await loadAbuse(server, market);
  await loadChats(server, market);
  await loadDeals(server, market);
  await loadSaved(server, market);
  await loadAdStats(server, market);
  await loadSale(server, market);
}
