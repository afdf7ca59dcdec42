import { pino } from 'pino';
import { publishCar } from '../support/ads';
import { browserForFile } from '../support/browser';
import { newChat, say } from '../support/chat';
import { clean, fixedPrice, testModels } from '../support/models';
import { serverForFile } from '../support/server';

const models = testModels();
const server = await serverForFile({
  translator: models.translator,
  log: pino({ level: 'silent' }),
});
const browser = await browserForFile(server);

beforeEach(() => {
  models.reset();
});

async function openAd(description, options) {
  const ad = await publishCar(server.member(), { description });
  return browser.open(`/ad/${ad.id}`, options);
}

test('an Arabic ad turns English with one tap, and toggles back', async () => {
  const page = await openAd(clean.ar);
  await page.push('Translate');
  await page.sees(clean.en);
  await page.sees('Machine translation');
  await page.stopsSeeing(clean.ar);

  await page.push('Show original');
  await page.sees(clean.ar);
  await page.stopsSeeing('Machine translation');

  await page.setOffline(true);
  await page.push('Translate');
  await page.sees(clean.en);
});

test("an ad in the app's language offers the server's other languages", async () => {
  const page = await openAd(clean.en);
  await page.push('Translate');
  await page.sees('Translate to');
  expect(await page.getByRole('radio').count()).toBe(2);
  await page.getByText('العربية').click();
  await page.sees('تويوتا كامري 2019');
  await page.sees(clean.ar);

  await page.push('Arabic · Change language');
  await page.getByText('Русский').click();
  await page.sees(clean.ru);
});

test('a failure leaves the original, and another tap tries again', async () => {
  models.fail();
  const page = await openAd(fixedPrice.ar);
  await page.push('Translate');
  await page.sees('Translation unavailable');
  await page.sees(fixedPrice.ar);

  models.reset();
  await page.disableIdleWait();
  const release = models.hold();
  await page.push('Translate');
  await page.sees('Translating');
  release();
  await page.sees(fixedPrice.en);
  await page.stopsSeeing('Translation unavailable');
});

test('a clause that loses its negation is shown as written and marked', async () => {
  models.answer = () => 'I travelled in it';
  const page = await openAd('صبغ وكالة، ما سافرت فيها');
  await page.push('Translate');
  await page.sees('Original paint,');
  await page.sees('Not translated');
  await page.sees('ما سافرت فيها');
});

test('a server with no models says so, in Arabic too', async () => {
  models.languages = [];
  const page = await openAd(fixedPrice.en, { language: 'ar' });
  await page.push('ترجم');
  await page.sees('الترجمة غير متاحة');
  await page.sees(fixedPrice.en);
});

test('only a received message in another language has Translate', async () => {
  const { buyer, seller, chat } = await newChat(server);
  await say(server, buyer, chat, clean.ar);
  await say(server, seller, chat, fixedPrice.ar);
  await say(server, seller, chat, 'Come and see it.');
  const page = await browser.open(`/chat/${chat.id}`, { user: buyer });
  await page.sees(clean.ar);
  expect(await page.getByRole('button', { name: 'Translate' }).count()).toBe(1);

  await page.push('Translate');
  await page.sees(fixedPrice.en);
  await page.sees('Machine translation');
  await page.push('Show original');
  await page.sees(fixedPrice.ar);
});
