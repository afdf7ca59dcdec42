import { accountEndpoints } from '@sikka/contract/accounts';
import { DAY, HOUR, MINUTE } from '@sikka/contract/time';
import { randomUUID } from 'node:crypto';
import { getMailbox } from '../../server/src/accounts/mailbox';
import { openReleaseFixture } from '../support/releaseFixture';
import { serverForFile } from '../support/server';
import { newModerator } from '../support/trust';

const OWNER_IP = '203.0.113.1';
const getStrangerIp = (index = 0) => `198.51.100.${index}`;

const server = await serverForFile();
const createAddress = () => `${randomUUID()}@example.com`;
const addTag = (email, tag) => email.replace('@', `+${tag}@`);

async function post(path, ip, body) {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': ip },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, ...(text && JSON.parse(text).error) };
}

const requestCode = (email, ip = OWNER_IP) => post('/auth/code', ip, { email });
const logIn = (email, code, ip = OWNER_IP) => post('/auth/login', ip, { email, code });
const listMails = email => server.mails.filter(mail => getMailbox(mail.to) === getMailbox(email));
const readShortCode = email => listMails(email).at(-1).text.match(/\d{6}/)[0];
const readLongCode = email =>
  listMails(email)
    .at(-1)
    .text.match(/\d{5} \d{5} \d{5}/)[0];
const guessWrongly = (email, ip) =>
  logIn(email, readShortCode(email) === '000000' ? '000001' : '000000', ip);

async function repeat(count, action) {
  const results = [];
  for (let index = 0; index < count; index++) results.push(await action(index));
  return results;
}

test.each([
  ['name+1@example.com', 'name@example.com'],
  ['name+1+2@example.com', 'name@example.com'],
  ['first.last@example.com', 'first.last@example.com'],
  ['first.last+cars@googlemail.com', 'firstlast@gmail.com'],
  ['+971501234567@example.com', '+971501234567@example.com'],
])('the mailbox of %s is %s', (email, expected) => {
  expect(getMailbox(email)).toBe(expected);
});

describe('a stranger', () => {
  test('who uses up their own requests and guesses does not affect the owner', async () => {
    const email = createAddress();
    await repeat(10, () => requestCode(email, getStrangerIp()));
    await repeat(10, () => guessWrongly(email, getStrangerIp()));

    expect(await requestCode(email)).toEqual({ status: 204 });
    expect(await logIn(email, readShortCode(email))).toEqual({ status: 200 });
  });

  test('does not replace the code that the owner is typing', async () => {
    const email = createAddress();
    await requestCode(email);
    const code = readShortCode(email);
    await requestCode(email, getStrangerIp());
    expect(await logIn(email, code)).toEqual({ status: 200 });
  });

  test('with many network addresses gets 20 guesses a day', async () => {
    const email = createAddress();
    await requestCode(email);
    const replies = await repeat(30, index => guessWrongly(email, getStrangerIp(index)));
    expect(replies.filter(reply => reply.code === 'codeWrong')).toHaveLength(20);
    expect(await logIn(email, readShortCode(email))).toMatchObject({ code: 'tooManyGuesses' });
  });

  test('with many network addresses cannot disable the long code', async () => {
    const email = createAddress();
    await repeat(30, index => requestCode(email, getStrangerIp(index)));
    await repeat(30, index => guessWrongly(email, getStrangerIp(index)));
    expect(await logIn(email, readLongCode(email))).toEqual({ status: 200 });
  });

  test.each([
    ['a plain address', createAddress],
    ['an alias that has an account', () => server.signIn(addTag(createAddress(), 'cars')).email],
    ['a Gmail address with dots', () => 'layla.haddad@gmail.com'],
  ])('who uses up a mailbox through aliases leaves a code for %s', async (_, createOwner) => {
    const email = createOwner();
    await repeat(12, index => requestCode(addTag(email, index), getStrangerIp(index)));
    server.travel(30 * MINUTE);

    expect(await requestCode(email)).toMatchObject({ code: 'tooManyCodes' });
    expect(await logIn(email, readShortCode(email))).toEqual({ status: 200 });
  });
});

test('the aliases of a mailbox share 10 mails an hour', async () => {
  const email = createAddress();
  await repeat(30, index => requestCode(addTag(email, index), getStrangerIp(index)));
  expect(listMails(email)).toHaveLength(10);
});

test('a client’s sixth code request is refused for an hour', async () => {
  const email = createAddress();
  await repeat(5, () => requestCode(email));
  expect((await requestCode(email)).retryAfterSeconds).toBeCloseTo(3600, -2);
  server.travel(HOUR);
  expect(await requestCode(email)).toEqual({ status: 204 });
});

test('five wrong guesses disable a client’s short codes for a day', async () => {
  const email = createAddress();
  await requestCode(email);
  await repeat(5, () => guessWrongly(email));
  expect(await logIn(email, readShortCode(email))).toMatchObject({ code: 'tooManyGuesses' });

  server.travel(DAY);
  await requestCode(email);
  expect(await logIn(email, readShortCode(email))).toEqual({ status: 200 });
});

test('a wrong long code is refused', async () => {
  const email = createAddress();
  await requestCode(email);
  expect(await logIn(email, '0'.repeat(15))).toMatchObject({ code: 'codeWrong' });
});

test('an alias’s code does not sign in to another address of the mailbox', async () => {
  const email = createAddress();
  await requestCode(addTag(email, 1));
  expect(await logIn(email, readLongCode(email))).toMatchObject({ code: 'codeExpired' });
});

describe('a new alias is refused', () => {
  const expectBarred = (barringServer, email) =>
    expect(() => barringServer.signIn(addTag(email, 1))).toThrow('can no longer be used');

  test('while its mailbox has a hidden account', async () => {
    const user = server.member();
    await newModerator(server).hide(user);
    expectBarred(server, user.email);
  });

  test('after that account is deleted', async () => {
    const user = server.member();
    await newModerator(server).hide(user);
    await user.call(accountEndpoints.remove);
    expectBarred(server, user.email);
  });

  test('if 0.1.0 barred its mailbox', async () => {
    const fixture = await openReleaseFixture('0.1.0');
    try {
      expectBarred(fixture.server, fixture.readJson('server.json').barredEmail);
    } finally {
      await fixture.close();
    }
  });
});
