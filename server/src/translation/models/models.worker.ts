import { constants, getPriority, setPriority } from 'node:os';
import { loadModel, type Model } from './loadModel';
import type { Answer, Job } from './modelProcess';

// Both ways of one language, or the two steps through English.
const MODELS_IN_MEMORY = 2;

/** By folder, the least recently used first. */
const loaded = new Map<string, Model>();

async function modelIn(folder: string) {
  const known = loaded.get(folder);
  loaded.delete(folder);
  for (const [oldest, model] of loaded) {
    if (loaded.size < MODELS_IN_MEMORY) break;
    loaded.delete(oldest);
    await model.unload();
  }
  const model = known ?? (await loadModel(folder, { local_files_only: true }));
  loaded.set(folder, model);
  return model;
}

async function answer({ folder, sentences, to }: Job): Promise<Answer> {
  try {
    return { sentences: await (await modelIn(folder)).translate(sentences, to) };
  } catch (error) {
    return { error: String(error) };
  }
}

// When cores are short, the server that answers searches goes first.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
process.on('message', async (job: Job) => process.send?.(await answer(job)));
process.on('disconnect', () => process.exit());
