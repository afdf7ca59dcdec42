import { adEndpoints } from '@sikka/contract/ads';
import { alertEndpoints } from '@sikka/contract/alerts';
import { errorReply, PATH_PARAM } from '@sikka/contract/endpoint';
import { textLanguages } from '@sikka/contract/textLanguage';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { pino } from 'pino';
import { z } from 'zod';
import { draftCar, photoFile, publishCar, publishPlate, uploadPhoto } from '../support/ads';
import { createInputArbitrary, serializeInput } from '../support/arbitraryInput';
import { startChat } from '../support/chat';
import { serverForFile } from '../support/server';
import { openSocket } from '../support/socket';
import { leaveReview, report } from '../support/trust';
import { workbookOf } from '../support/workbook';

const SAMPLING = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? 50),
};
// The deepest arrays that fit the limits on a URL and on a frame.
const QUERY_NESTING_DEPTH = 1500;
const BODY_NESTING_DEPTH = 8000;

const loggedErrors = [];
const server = await serverForFile({
  env: { RATE_LIMIT_FACTOR: '1000' },
  log: pino({ level: 'error' }, { write: line => loggedErrors.push(JSON.parse(line).err?.stack) }),
  translator: { languages: () => textLanguages, translate: async ({ text }) => ({ text }) },
});

const sampleFiles = [
  (await photoFile()).bytes,
  readFileSync('test/fixtures/located.mp4'),
  Buffer.from('make,model,year,price,mileage\nToyota,Camry,2019,75000,60000\n'),
  workbookOf([
    ['vin', 'price'],
    ['1HGCM82633A004352', 9000],
  ]),
];

/** A sample file, either intact or with some bytes overwritten. */
const fileArbitrary = fc
  .tuple(
    fc.constantFrom(...sampleFiles),
    fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 4 }),
  )
  .map(([original, edits]) => {
    const bytes = Buffer.from(original);
    for (const [offset, value] of edits) bytes[offset % bytes.length] = value;
    return bytes;
  });

/** Creates one of each entity, so that generated requests get past the ownership checks. */
async function createFixture() {
  const seller = server.member({ sellerType: 'trader' });
  const buyer = server.member();
  const moderator = server.member({ role: 'moderator' });
  const car = await publishCar(seller, { description: 'One owner' });
  const ads = [car, await publishPlate(seller), await draftCar(seller)];
  const conversation = await startChat(server, buyer, car);
  const review = await leaveReview(server, buyer, car, 4, 'Helpful');
  const alert = await buyer.call(alertEndpoints.create, {
    kind: 'car',
    filters: { priceTo: 90_000 },
  });
  const uploads = [await uploadPhoto(seller), await uploadPhoto(buyer, 'chat'), ...car.media];
  const trims = await (await buyer.fetch('GET', '/catalogue/trims?make=Toyota')).json();
  await report(buyer, car);

  const idsByEntity = {
    ad: ads.map(ad => ad.id),
    alert: [alert.id],
    conversation: [conversation.id],
    generation: [trims.items[0].generation.id],
    media: uploads.map(upload => upload.mediaKey),
    review: [review.id],
    seller: [seller.id],
    target: [car.id, review.id, seller.id],
    trim: [trims.items[0].id],
    user: [seller.id, buyer.id],
  };
  const valuesByField = {
    after: ['', '', '', '1', 'newest_1_1', 'priceAsc_1_1'],
    clientId: ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'],
    code: ['A', '123456'],
    email: [buyer.email],
    make: ['Toyota'],
    makeName: ['Toyota', 'تويوتا'],
    model: ['Camry'],
    modelName: ['Camry'],
    number: ['777', '1?1'],
    page: [1],
    refreshToken: [server.member().refreshToken],
    seq: [1, '1'],
    targetType: ['ad', 'review', 'user'],
    vin: ['1HGCM82633A004352'],
    year: [2019],
  };

  function getExamples(fieldName) {
    const singular = fieldName.replace(/s$/, '');
    const entity = singular.match(/^(.*)(^id|Id|Key)$/)?.[1];
    const ids = entity === undefined ? undefined : (idsByEntity[entity] ?? idsByEntity.ad);
    return valuesByField[singular] ?? ids;
  }

  return { seller, buyer, moderator, getExamples };
}

/** Half of the values keep the schema's shape, and half are corrupted. */
const createMixedArbitrary = (schema, getExamples) =>
  fc.oneof(
    createInputArbitrary(schema, getExamples, false),
    createInputArbitrary(schema, getExamples, true),
  );

function createUrlArbitrary({ path, query = z.object({}) }, getExamples) {
  // "/ads/:id" becomes "/ads/:adId", and "/media/:key" becomes "/media/:mediaId".
  const template = path.replace(/(\w+?)(s?)\/:(id|key)\b/g, '$1$2/:$1Id');
  const names = [...template.matchAll(PATH_PARAM)].map(([, name]) => name);
  const paramsSchema = z.object(Object.fromEntries(names.map(name => [name, z.string()])));
  const encodeValue = value =>
    encodeURIComponent(
      typeof value === 'string' ? value.toWellFormed() : serializeInput(value, QUERY_NESTING_DEPTH),
    );

  return fc
    .tuple(
      createMixedArbitrary(paramsSchema, getExamples),
      createMixedArbitrary(query, getExamples),
    )
    .map(([params, queryValues]) => {
      const pairs = Object.entries(queryValues)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => `${name}=${encodeValue(value)}`);
      return `${template.replace(PATH_PARAM, (_, name) => encodeValue(params[name]))}?${pairs.join('&')}`;
    })
    .filter(url => url.length < 15_000);
}

function createBodyArbitrary({ body, upload }, getExamples) {
  if (upload) {
    return fileArbitrary.map(bytes => {
      const form = new FormData();
      form.append('file', new Blob([bytes]), 'upload');
      return form;
    });
  }
  if (!body) return fc.constant(undefined);
  return createMixedArbitrary(body, getExamples).map(value =>
    serializeInput(value, BODY_NESTING_DEPTH),
  );
}

function createRequestArbitrary(endpoint, { seller, buyer, moderator, getExamples }) {
  const usersByAccess = { public: [server.guest, seller, buyer], moderator: [moderator] };
  return fc.record({
    user: fc.constantFrom(...(usersByAccess[endpoint.access] ?? [seller, buyer])),
    url: createUrlArbitrary(endpoint, getExamples),
    body: createBodyArbitrary(endpoint, getExamples),
  });
}

const sendRequest = (method, { user, url, body }) =>
  fetch(server.url + url, {
    method,
    body,
    redirect: 'manual',
    headers: {
      ...(user.accessToken && { Authorization: `Bearer ${user.accessToken}` }),
      ...(typeof body === 'string' && { 'Content-Type': 'application/json' }),
    },
  });

/** Includes the errors of background jobs, which run on what the requests stored. */
async function takeLoggedErrors() {
  await server.jobs.runAll();
  return [...new Set(loggedErrors.splice(0))];
}

const readOnlyFixture = await createFixture();

test('the generator produces both accepted and invalid requests', async () => {
  const requests = fc.sample(
    createRequestArbitrary(adEndpoints.create, await createFixture()),
    SAMPLING,
  );
  const statuses = [];
  for (const request of requests) statuses.push((await sendRequest('POST', request)).status);
  expect(statuses).toEqual(expect.arrayContaining([200, 400]));
});

test.each(server.routes.map(({ endpoint }) => endpoint))(
  '$method $path never fails with a 5xx status',
  async endpoint => {
    const fixture = endpoint.method === 'GET' ? readOnlyFixture : await createFixture();
    const failedRequests = [];

    for (const request of fc.sample(createRequestArbitrary(endpoint, fixture), SAMPLING)) {
      const response = await sendRequest(endpoint.method, request);
      const text = await response.text();
      if (response.status >= 500)
        failedRequests.push(`${request.url} ${request.body}`.slice(0, 300));
      else if (!response.ok && !endpoint.produces) errorReply.parse(JSON.parse(text));
    }
    expect([...failedRequests, ...(await takeLoggedErrors())]).toEqual([]);
  },
);

test.each(server.frames.map(({ kind }) => kind))(
  'the $type frame never fails with serverError',
  async ({ schema }) => {
    const { buyer, getExamples } = await createFixture();
    const client = await openSocket(server, buyer);
    const frameArbitrary = createMixedArbitrary(schema, getExamples)
      .map(frame => serializeInput(frame, BODY_NESTING_DEPTH))
      .filter(text => text.length < 30_000);

    for (const text of fc.sample(frameArbitrary, { ...SAMPLING, numRuns: 10 * SAMPLING.numRuns })) {
      client.socket.send(text);
    }
    client.send({ type: 'ping' });
    await client.next('pong');

    expect(await takeLoggedErrors()).toEqual([]);
    expect(client.unread.filter(frame => frame.code === 'serverError')).toEqual([]);
  },
);
