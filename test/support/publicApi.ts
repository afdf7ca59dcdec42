// The public API tests spell out routes, fields and frames and import nothing from the contract, so
// a rename that would break a third-party client fails them.
import { photoFile } from './ads';
import { clean } from './models';

export const GUEST = {};
export const ID = expect.stringMatching(/^[\da-f-]{36}$/);
export const TIMESTAMP = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);
export const CAR = {
  kind: 'car',
  vin: '4T1B11HK5KU123456',
  makeName: 'Toyota',
  modelName: 'Camry',
  year: 2019,
  mileageKm: 60_000,
  priceAed: 75_000,
  bodyType: 'sedan',
  fuel: 'petrol',
  transmission: 'automatic',
  engineL: 2.5,
  color: 'white',
  city: 'dubai',
  description: clean.ar,
  language: 'ar',
};
export const PLATE = {
  kind: 'plate',
  emirate: 'dubai',
  code: 'A',
  number: '48213',
  priceAed: 9000,
};

export const createListOfOne = item => ({ items: [item], total: 1, nextCursor: null });

export function createForm({ bytes, name }) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}

export function createPublicClient(server) {
  async function sendRequest({ accessToken }, route, body) {
    const [method, path] = route.split(' ');
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(server.url + path, {
      method,
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const { status } = response;
    return { status, body: status === 204 ? undefined : await response.json() };
  }

  /** Returns the body of a request that must succeed. */
  async function callApi(caller, route, body) {
    const reply = await sendRequest(caller, route, body);
    expect(reply.body?.error).toBeUndefined();
    return reply.body;
  }

  async function signUp() {
    const email = `user${server.mails.length}@example.com`;
    await callApi(GUEST, 'POST /auth/code', { email });
    const [code] = server.mails.at(-1).text.match(/\d{6}/);
    const { user, ...tokens } = await callApi(GUEST, 'POST /auth/login', { email, code });
    await callApi(tokens, 'PATCH /me', { displayName: 'Layla', acceptTerms: true });
    return { ...tokens, id: user.id, email };
  }

  async function createDraft(seller, fields) {
    if (fields.kind === 'plate') return callApi(seller, 'POST /ads', { ...fields, mediaKeys: [] });
    const { mediaKey } = await callApi(seller, 'POST /media', createForm(await photoFile()));
    return callApi(seller, 'POST /ads', { ...fields, mediaKeys: [mediaKey] });
  }

  async function publishAd(seller, fields) {
    const { id } = await createDraft(seller, fields);
    return callApi(seller, `POST /ads/${id}/publish`);
  }

  return { sendRequest, callApi, signUp, createDraft, publishAd };
}
