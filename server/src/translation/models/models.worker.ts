import { constants, getPriority, setPriority } from 'node:os';
import { loadModel, type Model } from './loadModel';
import type { Job, JobResult } from './modelProcess';

const modelsByDirectory = new Map<string, Model>();

function getModel(directory: string) {
  const model = modelsByDirectory.get(directory) ?? loadModel(directory);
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
