import { adEndpoints } from '@sikka/contract/ads';
import { chatEndpoints } from '@sikka/contract/chat';
import { searchEndpoints } from '@sikka/contract/search';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { publishCar, publishPlate } from './ads';
import { openSocket } from './socket';

const REQUEST_INTERVAL_MS = 5;

/** Creates the users and the conversation that `createMixedLoad` needs in `server.prepared`. */
export async function prepareMixedLoad(server) {
  const seller = server.member();
  const deletingSeller = server.member();
  const buyer = server.member();
  const plate = await publishPlate(server.member());
  const conversation = await buyer.call(chatEndpoints.start, { adId: plate.id });
  return { seller, deletingSeller, buyer, conversation };
}

/** Uploads, publishes, deletes, searches and chats concurrently, and records each acknowledgement. */
export function createMixedLoad(server) {
  const seller = server.as(server.prepared.seller);
  const deletingSeller = server.as(server.prepared.deletingSeller);
  const buyer = server.as(server.prepared.buyer);
  const acknowledged = { publishedAdIds: [], deletedAdIds: [], messageClientIds: [] };
  const adIdsToDelete = [];

  async function publishAd() {
    acknowledged.publishedAdIds.push((await publishCar(seller)).id);
  }

  async function replaceAd() {
    adIdsToDelete.push((await publishCar(deletingSeller)).id);
    if (adIdsToDelete.length === 1) return;
    const id = adIdsToDelete.shift();
    await deletingSeller.call(adEndpoints.remove, { id });
    acknowledged.deletedAdIds.push(id);
  }

  const searchAds = () => buyer.call(searchEndpoints.cars, { filters: { makes: ['Toyota'] } });

  function recordFrame(data) {
    const frame = JSON.parse(data);
    if (frame.type === 'message.state') acknowledged.messageClientIds.push(frame.clientId);
  }

  /** Runs the load until `action` resolves. `action` may kill the server. */
  async function runDuring(action) {
    const client = await openSocket(server, buyer);
    client.socket.on('message', recordFrame);
    const errorResponses = [];
    let isRunning = true;

    const sendMessage = () =>
      client.send({
        type: 'message.send',
        conversationId: server.prepared.conversation.id,
        clientId: randomUUID(),
        kind: 'text',
        body: 'Is it still available?',
      });

    async function repeatOperation(operation) {
      while (isRunning) {
        try {
          await operation();
        } catch (error) {
          // Any other error is a connection that the kill closed.
          if (error.code === 'ERR_ASSERTION') errorResponses.push(error.message);
        }
        await sleep(REQUEST_INTERVAL_MS);
      }
    }

    const loops = [publishAd, replaceAd, searchAds, sendMessage].map(repeatOperation);
    try {
      await action();
    } finally {
      isRunning = false;
      await Promise.all(loops);
      client.socket.terminate();
    }
    assert.deepEqual(errorResponses, []);
  }

  return { acknowledged, runDuring };
}
