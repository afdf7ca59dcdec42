// Input builders for the access tables. The first argument is the seller.
import { viewingEndpoints } from '@sikka/contract/proposals';
import { publishPlate } from './ads';
import { addBuyer, makeOffer, proposeViewing } from './deals';

export async function receiveOffer(owner, { server }) {
  const { buyer, chat } = await addBuyer(server, await publishPlate(owner));
  return makeOffer(buyer, chat);
}

export async function createOwnOffer(owner, { server }) {
  const { chat } = await addBuyer(server, await publishPlate(owner));
  return makeOffer(owner, chat);
}

export async function receiveViewing(owner, { server }) {
  const { buyer, chat } = await addBuyer(server, await publishPlate(owner));
  return proposeViewing(server, buyer, chat);
}

export async function createOwnViewing(owner, { server }) {
  const { chat } = await addBuyer(server, await publishPlate(owner));
  return proposeViewing(server, owner, chat);
}

export const acceptViewing = async (owner, context) =>
  owner.call(viewingEndpoints.accept, await receiveViewing(owner, context));
