import { constants, getPriority, setPriority } from 'node:os';
import { prepareClauses } from '../text/prepareClauses';
import { loadModel, type Model } from './loadModel';
import type { Job, JobResult } from './modelProcess';

const modelsByDirectory = new Map<string, Model>();

function getModel(directory: string) {
  const model = modelsByDirectory.get(directory) ?? loadModel(directory);
  modelsByDirectory.set(directory, model);
  return model;
}

function runJob(job: Job): JobResult {
  try {
    if ('batch' in job) return { clauses: prepareClauses(job.batch) };
    return { sentences: getModel(job.modelDirectory).translateSentences(job.sentences) };
  } catch (error) {
    return { error: String(error) };
  }
}

// Under CPU contention, the server process that answers searches takes precedence.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
process.on('message', (job: Job) => process.send?.(runJob(job)));
process.on('disconnect', () => process.exit());
