import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { loadBergamotRuntime } from './bergamotRuntime';
import { MODEL_FILE_NAMES } from './modelFiles';

// Marian's decoder options. The input is already split, so `ssplit-mode` keeps each line whole.
const DECODER_CONFIG = `
beam-size: 1
normalize: 1.0
word-penalty: 0
max-length-break: 128
max-length-factor: 2.0
mini-batch-words: 256
workspace: 16
skip-cost: true
cpu-threads: 0
quiet: true
quiet-translation: true
gemm-precision: int8shiftAlphaAll
ssplit-mode: sentence
`;
const MEMORY_ALIGNMENT_BYTES = 256;

const runtime = await loadBergamotRuntime();
const service = new runtime.BlockingService({ cacheSize: 0 });

function copyToRuntime(bytes: Buffer) {
  const memory = new runtime.AlignedMemory(bytes.length, MEMORY_ALIGNMENT_BYTES);
  memory.getByteArrayView().set(bytes);
  return memory;
}

export type Model = ReturnType<typeof loadModel>;

export function loadModel(directory: string) {
  const readModelFile = (file: keyof typeof MODEL_FILE_NAMES) =>
    readFileSync(join(directory, MODEL_FILE_NAMES[file]));

  const sourceVocabulary = readModelFile('sourceVocabulary');
  const targetVocabulary = readModelFile('targetVocabulary');
  const vocabularies = new runtime.AlignedMemoryList();
  vocabularies.push_back(copyToRuntime(sourceVocabulary));
  // A shared vocabulary must be passed once: only then may the decoder copy source tokens.
  if (!targetVocabulary.equals(sourceVocabulary)) {
    vocabularies.push_back(copyToRuntime(targetVocabulary));
  }
  const model = new runtime.TranslationModel(
    DECODER_CONFIG,
    copyToRuntime(readModelFile('weights')),
    copyToRuntime(readModelFile('shortlist')),
    vocabularies,
    null,
  );

  function translateSentences(sentences: string[]) {
    const texts = new runtime.VectorString();
    const options = new runtime.VectorResponseOptions();
    for (const sentence of sentences) {
      texts.push_back(sentence);
      options.push_back({ alignment: false, html: false, qualityScores: false });
    }
    const responseVector = service.translate(model, texts, options);
    const responses = sentences.map((_, index) => responseVector.get(index));
    const translations = responses.map(response => response.getTranslatedText());
    for (const handle of [texts, options, responseVector, ...responses]) handle.delete();
    return translations;
  }

  return { translateSentences };
}
