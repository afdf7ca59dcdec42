// Input builders for the access tables. Each creates an object that its first argument owns, and
// returns the request input that addresses it.
import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { alertEndpoints } from '@sikka/contract/alerts';
import { licenceEndpoints } from '@sikka/contract/licences';
import { reviewEndpoints } from '@sikka/contract/reviews';
import { aPlate, draftCar, publishCar, publishPlate, uploadPhoto } from './ads';
import { say, startChat } from './chat';
import { leaveReview, report, targetOf } from './trust';

export async function hideUser(user, { moderator }) {
  await moderator.hide(user);
  return user;
}

export async function createDraft(owner) {
  const { id } = await owner.call(adEndpoints.create, aPlate());
  return { id };
}

export async function createActiveAd(owner) {
  const { id } = await publishPlate(owner);
  return { id };
}

export async function createPausedAd(owner) {
  const { id } = await owner.call(adEndpoints.pause, await publishPlate(owner));
  return { id };
}

export async function createSoldAd(owner) {
  const { id } = await owner.call(adEndpoints.sold, await publishPlate(owner));
  return { id };
}

export async function createHiddenAd(owner, { moderator }) {
  const ad = await publishPlate(owner);
  await moderator.hide(ad);
  return { id: ad.id };
}

export async function createCase(owner, { server }) {
  const ad = await publishPlate(owner);
  await report(server.member(), ad);
  return { ...targetOf(ad), reason: 'Checked' };
}

export async function createAlert(owner) {
  const { id } = await owner.call(alertEndpoints.create, { kind: 'car', filters: {} });
  return { id };
}

export async function createReview(owner, { server, otherAd }) {
  const { id } = await leaveReview(server, owner, otherAd, 5);
  return { id };
}

export async function receiveReview(owner, { server }) {
  const { id } = await leaveReview(server, server.member(), await publishPlate(owner), 5, 'Good');
  return { id };
}

export async function createReply(owner, context) {
  const { id } = await receiveReview(owner, context);
  await owner.call(reviewEndpoints.saveReply, { id, text: 'Thank you' });
  return { id };
}

export async function createChat(owner, { server }) {
  const { id } = await startChat(server, server.member(), await publishPlate(owner));
  return { id, conversationId: id, seq: 1 };
}

export async function chatWithSeller(owner, { server, otherAd }) {
  await startChat(server, owner, otherAd);
  return { id: otherAd.sellerId };
}

export async function createAdPhoto(owner) {
  const { media } = await publishCar(owner);
  return { key: media[0].mediaKey };
}

export async function createDraftPhoto(owner) {
  const { media } = await draftCar(owner);
  return { key: media[0].mediaKey };
}

export async function createChatPhoto(owner, { server }) {
  const { mediaKey } = await uploadPhoto(owner, 'chat');
  await say(server, owner, await createChat(owner, { server }), { kind: 'photo', mediaKey });
  return { key: mediaKey };
}

export async function createShop(owner) {
  await owner.call(accountEndpoints.update, { displayName: 'Oasis Motors', sellerType: 'trader' });
  return { id: owner.id };
}

export async function uploadLicence(owner) {
  await createShop(owner);
  const { mediaKey } = await uploadPhoto(owner, 'licence');
  return { mediaKey };
}

export async function createLicence(owner, { server }) {
  await owner.call(licenceEndpoints.submit, await uploadLicence(owner));
  return server.db.one('SELECT id FROM trade_licences WHERE traderId = ?', owner.id);
}

export async function requestCode({ email }, { server }) {
  await server.guest.call(accountEndpoints.requestCode, { email });
  return { email, code: server.mails.at(-1).subject.match(/\d{6}/)[0] };
}
