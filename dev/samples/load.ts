import { loadChats } from './chats';
import { loadMarket } from './market';
import { loadSaved } from './saved';
import { loadTrims } from './trims';
import type { SampleServer } from './types';

export async function loadSamples(server: SampleServer) {
  const market = await loadMarket(server);
  loadTrims(server, market);
  await loadChats(server, market);
  await loadSaved(server, market);
}
