import { LRUCache } from 'lru-cache';
import { constants, getPriority, setPriority } from 'node:os';
import { loadModel, type Model } from './loadModel';
import type { Job, JobResult } from './modelProcess';

// Both directions of one language, or the two steps through English.
const MAX_LOADED_MODELS = 2;

const modelsByDirectory = new LRUCache<string, Model>({
  max: MAX_LOADED_MODELS,
  dispose: model => model.freeMemory(),
});

function getModel(directory: string) {
  const cached = modelsByDirectory.get(directory);
  if (cached) return cached;
  // Evict before loading, because WebAssembly memory never shrinks from its peak.
  if (modelsByDirectory.size === MAX_LOADED_MODELS) modelsByDirectory.pop();
  const model = loadModel(directory);
  modelsByDirectory.set(directory, model);
  return model;
}

function runJob({ modelDirectory, sentences }: Job): JobResult {
  try {
    return { sentences: getModel(modelDirectory).translateSentences(sentences) };
  } catch (error) {
    return { error: String(error) };
  }
}

// Under CPU contention, the server process that answers searches takes precedence.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
process.on('message', (job: Job) => process.send?.(runJob(job)));
process.on('disconnect', () => process.exit());
