import type { PretrainedModelOptions } from '@huggingface/transformers';
import type { TextLanguage } from '@sikka/contract/textLanguage';
import { availableParallelism } from 'node:os';
import { TARGET_TOKENS } from './opusMt';

const BATCH_SIZE = 8;

export type Model = Awaited<ReturnType<typeof loadModel>>;

/** `source` is a folder, or a name on the model hub. */
export async function loadModel(source: string, options: PretrainedModelOptions) {
  // Imported late, so that the operator's other commands do not load the runtime.
  const { env, LogLevel, pipeline } = await import('@huggingface/transformers');
  env.logLevel = LogLevel.ERROR;
  const generate = await pipeline('translation', source, {
    ...options,
    dtype: 'q8',
    device: 'cpu',
    session_options: {
      intraOpNumThreads: availableParallelism() >= 4 ? 2 : 1,
      // Higher levels have refused these models' 8-bit files with "Missing required scale".
      graphOptimizationLevel: 'basic',
      // Unpacks the output layer once, and not again for every word.
      extra: { session: { disable_quant_qdq: '1', intra_op: { allow_spinning: '0' } } },
    },
  });

  async function translate(sentences: string[], to: TextLanguage) {
    // A batch takes as long as its longest sentence, so like lengths go together.
    const waiting = [...new Set(sentences)].sort((a, b) => a.length - b.length);
    const answers = new Map<string, string | undefined>();
    while (waiting.length > 0) {
      const batch = waiting.splice(0, BATCH_SIZE);
      const tokens = Math.max(...batch.map(text => generate.tokenizer.encode(text).length));
      const outputs = await generate(
        batch.map(text => (TARGET_TOKENS[to] ?? '') + text),
        // The library follows only the first beam. The limit ends a model that repeats itself.
        { num_beams: 1, max_new_tokens: 3 * tokens + 8 },
      );
      batch.forEach((text, at) => answers.set(text, outputs[at]?.translation_text));
    }
    return sentences.map(text => answers.get(text) ?? '');
  }

  return { translate, unload: () => generate.dispose() };
}
