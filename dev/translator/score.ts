import { program } from 'commander';
import { pino } from 'pino';
import { createCatalogue } from '../../server/src/catalogue/catalogue';
import { openDatabase } from '../../server/src/core/db';
import { createJobs } from '../../server/src/core/jobs';
import { namesOf } from '../../server/src/translation/descriptions';
import { createModelProcess } from '../../server/src/translation/models/modelProcess';
import { textTranslator } from '../../server/src/translation/text';
import { scratchFolder } from '../../bench/support/folders';
import { heldOut, tuning, type GulfAd } from './gulfAds';
import { MODELS_DIR } from './modelsDir';

const { show } = program
  .name('npm run score:translation --')
  .description('Counts the key facts of Gulf ads that survive translation into English.')
  .option('--show', 'print the translations of the tuning half, and the facts that they lose')
  .parse()
  .opts<{ show?: true }>();

const models = createModelProcess(MODELS_DIR);
if (!models.languages().includes('ar')) {
  program.error(
    `${MODELS_DIR} has no Arabic models. \`npm run dev\` or \`fetch-models\` gets them.`,
  );
}
const db = await openDatabase(scratchFolder());
const catalogue = createCatalogue({ db, jobs: createJobs(db, pino()) });

async function withoutHelp([, , text]: GulfAd) {
  const segments = new Intl.Segmenter('ar', { granularity: 'sentence' }).segment(text);
  const sentences = [...segments].map(({ segment }) => segment.trim());
  return (await models.run(sentences, { from: 'ar', to: 'en' })).join(' ');
}

const withHelp = ([makeName, modelName, text]: GulfAd) =>
  textTranslator(models).translate(
    { text, names: namesOf(catalogue, { makeName, modelName }) },
    'en',
  );

async function score(ads: GulfAd[], translate: (ad: GulfAd) => Promise<string>) {
  let [kept, all] = [0, 0];
  for (const ad of ads) {
    const [, , , ...facts] = ad;
    const english = await translate(ad);
    const forms = [english, english.replace(/(?<=\d)[, ](?=\d{3}\b)/g, '')];
    const lost = facts.filter(
      fact => !forms.some(form => new RegExp(`(?<!\\d)(${fact})(?!\\d)`, 'i').test(form)),
    );
    if (show && ads === tuning)
      console.log(`${english}\n  Lost: ${lost.join('; ') || 'nothing'}\n`);
    kept += facts.length - lost.length;
    all += facts.length;
  }
  return `${kept} of ${all} (${Math.round((100 * kept) / all)}%)`;
}

const scoreBoth = async (ads: GulfAd[]) => ({
  'model alone': await score(ads, withoutHelp),
  // "Translation unavailable" keeps no fact.
  'with help': await score(ads, ad => withHelp(ad).catch(() => '')),
});

console.table({ tuning: await scoreBoth(tuning), 'held out': await scoreBoth(heldOut) });
models.stop?.();
