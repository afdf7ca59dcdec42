import { z } from 'zod';

export const MOZILLA_REGISTRY_URL =
  'https://storage.googleapis.com/moz-fx-translations-data--303e-prod-translations-data/db/models.json';

const gzipFile = z.object({ path: z.string() });

const commonFiles = z.object({
  model: gzipFile.extend({ uncompressedSize: z.number(), uncompressedHash: z.string() }),
  lexicalShortlist: gzipFile,
});

/** English to Chinese has one vocabulary for each side. The other models share one. */
const modelFiles = z.union([
  commonFiles.extend({ srcVocab: gzipFile, trgVocab: gzipFile }),
  commonFiles
    .extend({ vocab: gzipFile })
    .transform(({ vocab, ...files }) => ({ ...files, srcVocab: vocab, trgVocab: vocab })),
]);

/** `files` is parsed only for the selected entry, since unreleased entries may be incomplete. */
export const registrySchema = z.object({
  baseUrl: z.url(),
  models: z.record(
    z.string(),
    z.array(
      z.object({
        architecture: z.string().nullish(),
        releaseStatus: z.string().nullish(),
        files: z.unknown(),
      }),
    ),
  ),
});
export type Registry = z.output<typeof registrySchema>;

/** Selects a model that Firefox ships, preferring base-memory: near base in quality, and smaller. */
export function selectModelFiles(registry: Registry, modelName: string) {
  const entries = registry.models[modelName] ?? [];
  const released = entries.filter(({ releaseStatus }) => releaseStatus?.startsWith('Release'));
  const entry = released.find(({ architecture }) => architecture === 'base-memory') ?? released[0];
  if (!entry) throw new Error(`The registry has no released model for ${modelName}.`);
  return modelFiles.parse(entry.files);
}
