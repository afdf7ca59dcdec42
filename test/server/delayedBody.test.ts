import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { reviewEndpoints } from '@sikka/contract/reviews';
import { once } from 'node:events';
import { request } from 'node:http';
import { aPlate, publishPlate } from '../support/ads';
import { startChat } from '../support/chat';
import { serverForFile } from '../support/server';
import { newModerator } from '../support/trust';

const server = await serverForFile();

/** Sends the headers of a POST. The returned function sends the body and gives the status. */
async function startPost(user, path) {
  const headers = {
    Authorization: `Bearer ${user.accessToken}`,
    'Content-Type': 'application/json',
  };
  const pendingRequest = request(`${server.url}${path}`, { method: 'POST', headers });
  pendingRequest.flushHeaders();
  await once(server.http, 'request');

  return async function sendBody(body) {
    const [response] = await once(pendingRequest.end(JSON.stringify(body)), 'response');
    return response.resume().statusCode;
  };
}

test('a review is refused if its author is hidden before its body arrives', async () => {
  const [seller, buyer] = [server.member(), server.member()];
  await startChat(server, buyer, await publishPlate(seller));
  const sendBody = await startPost(buyer, reviewEndpoints.create.path.replace(':id', seller.id));
  await newModerator(server).hide(buyer);
  expect(await sendBody({ stars: 1 })).toBe(403);
});

test('an ad is refused if its seller is deleted before its body arrives', async () => {
  const seller = server.member();
  const sendBody = await startPost(seller, adEndpoints.create.path);
  await seller.call(accountEndpoints.remove);
  expect(await sendBody(aPlate())).toBe(401);
});
