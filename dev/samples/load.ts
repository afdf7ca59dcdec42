import { loadMarket } from './market';
import type { SampleServer } from './types';

export async function loadSamples(server: SampleServer) {
  await loadMarket(server);
}
