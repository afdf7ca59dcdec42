import { loadChats } from './chats';
import { loadMarket } from './market';
import type { SampleServer } from './types';

export async function loadSamples(server: SampleServer) {
  const market = await loadMarket(server);
  await loadChats(server, market);
}
