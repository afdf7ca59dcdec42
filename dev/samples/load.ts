import { loadChats } from './chats';
import { loadMarket } from './market';
import { loadTrims } from './trims';
import type { SampleServer } from './types';

export async function loadSamples(server: SampleServer) {
  const market = await loadMarket(server);
  loadTrims(server, market);
  await loadChats(server, market);
}
