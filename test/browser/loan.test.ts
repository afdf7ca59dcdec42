import { publishCar } from '../support/ads';
import { browserForFile } from '../support/browser';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { open } = await browserForFile(server);
const seller = server.member();

async function openLoanSheet(fields) {
  const { id } = await publishCar(seller, { priceAed: 80_000, ...fields });
  const app = await open(`/ad/${id}`);
  await app.push('AED 80,000, About AED 1,227 a month');
  return app;
}

test('the term and the rate update the monthly payment', async () => {
  const app = await openLoanSheet();

  await app.push('48', 'tab');
  await app.field('Flat rate a year').fill('3.5');
  await app.sees('AED 1,520');
});

test('the bar keeps the edited down payment after the sheet closes', async () => {
  const app = await openLoanSheet();

  await app.field('Down payment').clear();
  await app.field('Down payment').pressSequentially('20000');
  await app.push('Close');
  await app.sees('About AED 1,150 a month');
});

test('a down payment under 20% shows the minimum instead of a payment', async () => {
  const app = await openLoanSheet();

  await app.field('Down payment').fill('5000');
  await app.sees('UAE banks lend up to 80% of the price, so pay at least AED 16,000.');
  await app.stopsSeeing('AED 1,227');
});

test('a loan under AED 20,000 shows a notice', async () => {
  const app = await openLoanSheet();

  await app.field('Down payment').fill('60001');
  await app.sees('Many banks do not lend less than AED 20,000.');
});

test('the notice about the car’s age depends on the term', async () => {
  const notice = 'Some banks need the car to be under 10 years old when the loan ends.';
  const app = await openLoanSheet({ year: new Date().getFullYear() - 6 });
  await app.sees(notice);

  await app.push('24', 'tab');
  await app.stopsSeeing(notice);
});

test.each(['en', 'ar'])('a seven-digit price fits the bar at 320 wide in %s', async language => {
  const { id } = await publishCar(seller, { priceAed: 1_050_000 });
  const app = await open(`/ad/${id}`, { language, width: 320 });
  const estimateButton = app.getByRole('button', { name: /16,100/ });
  await estimateButton.waitFor();
  await app.evaluate(() => globalThis.document.fonts.ready);

  const overflows = await estimateButton.evaluate(button =>
    [...button.children].map(line => line.scrollWidth - line.clientWidth),
  );
  expect(overflows).toEqual([0, 0]);
});
