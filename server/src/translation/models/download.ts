import { MB } from '@sikka/contract/limits';
import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MODEL_FILE_NAMES } from './modelFiles';
import { registrySchema, selectModelFiles, type Registry } from './registry';

const PROGRESS_STEP_PERCENT = 10;

async function requestUrl(url: string) {
  const response = await fetch(url).catch((error: Error) => {
    throw new Error(`GET ${url} failed: ${error.cause ?? error.message}`);
  });
  if (!response.ok) throw new Error(`GET ${url} returned HTTP ${response.status}.`);
  return response;
}

export async function downloadRegistry(url: string) {
  const response = await requestUrl(url);
  return registrySchema.parse(await response.json());
}

/** Rejects if the gzip stream is truncated or fails its CRC-32. */
async function downloadGzipFile(url: string, onProgress?: (byteCount: number) => void) {
  const { body } = await requestUrl(url);
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body?.pipeThrough(new DecompressionStream('gzip')) ?? []) {
    chunks.push(chunk);
    byteCount += chunk.length;
    onProgress?.(byteCount);
  }
  return Buffer.concat(chunks);
}

function createProgressLogger(modelName: string, totalBytes: number) {
  let nextPercent = PROGRESS_STEP_PERCENT;
  return (byteCount: number) => {
    while (nextPercent <= Math.min(100, (100 * byteCount) / totalBytes)) {
      console.log(`${modelName}: ${nextPercent}% of ${Math.round(totalBytes / MB)} MB`);
      nextPercent += PROGRESS_STEP_PERCENT;
    }
  };
}

export async function downloadModel(
  registry: Registry,
  modelName: string,
  outputDirectory: string,
) {
  const { model, lexicalShortlist, srcVocab, trgVocab } = selectModelFiles(registry, modelName);
  const getUrl = ({ path }: { path: string }) => `${registry.baseUrl}/${path}`;

  const logProgress = createProgressLogger(modelName, model.uncompressedSize);
  const weights = await downloadGzipFile(getUrl(model), logProgress);
  const hash = createHash('sha256').update(weights).digest('hex');
  if (hash !== model.uncompressedHash) {
    throw new Error(`${model.path} has SHA-256 ${hash}, expected ${model.uncompressedHash}.`);
  }

  const contentsByFileName = {
    [MODEL_FILE_NAMES.weights]: weights,
    [MODEL_FILE_NAMES.shortlist]: await downloadGzipFile(getUrl(lexicalShortlist)),
    [MODEL_FILE_NAMES.sourceVocabulary]: await downloadGzipFile(getUrl(srcVocab)),
    [MODEL_FILE_NAMES.targetVocabulary]: await downloadGzipFile(getUrl(trgVocab)),
  };
  await mkdir(outputDirectory, { recursive: true });
  for (const [fileName, contents] of Object.entries(contentsByFileName)) {
    await writeFile(join(outputDirectory, fileName), contents, { flush: true });
  }
}
