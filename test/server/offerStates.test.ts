import { adEndpoints } from '@sikka/contract/ads';
import { offerEndpoints, OFFERS_PER_BUYER } from '@sikka/contract/proposals';
import { DAY } from '@sikka/contract/time';
import fc from 'fast-check';
import { addBuyer, createOfferInput, startDeal } from '../support/deals';
import { serverForFile } from '../support/server';

const MIN_OFFER_AED = 3000;

const server = await serverForFile();

const stepArbitrary = fc.record({
  action: fc.constantFrom('offer', 'accept', 'offer', 'accept', 'decline', 'withdraw', 'wait'),
  chatIndex: fc.nat(1),
  side: fc.constantFrom('buyer', 'seller'),
  amountAed: fc.integer({ min: 1000, max: 10_000 }),
  /** Counts back from the chat's latest offer. */
  offerAge: fc.constantFrom(0, 0, 0, 1),
});

/** The rules of docs/chat.md on a plain array. Each function returns whether it was allowed. */
function createModel() {
  const offers = [];
  const listOffers = chatIndex => offers.filter(offer => offer.chatIndex === chatIndex);
  const isReserved = () => offers.some(({ status }) => status === 'accepted');

  function addOffer({ chatIndex, side, amountAed }, id) {
    const earlier = listOffers(chatIndex);
    const countOffers = author => earlier.filter(offer => offer.side === author).length;
    const hasAllowance = countOffers('buyer') < OFFERS_PER_BUYER + countOffers('seller');
    const latest = earlier.at(-1);
    if (latest?.status === 'accepted' || (side === 'buyer' && !hasAllowance)) return false;
    if (latest?.status === 'open') latest.status = 'replaced';
    const status = side === 'buyer' && amountAed < MIN_OFFER_AED ? 'declined' : 'open';
    offers.push({ id, chatIndex, side, status, ageDays: 0 });
    return true;
  }

  function applyAction({ action, side }, offer) {
    const isAuthor = offer.side === side;
    const isOpen = offer.status === 'open';
    const isAllowed = {
      accept: !isAuthor && (offer.status === 'accepted' || (isOpen && !isReserved())),
      decline: !isAuthor && (offer.status === 'declined' || isOpen),
      withdraw: ['accepted', 'withdrawn'].includes(offer.status) || (isOpen && isAuthor),
    }[action];
    const status = { accept: 'accepted', decline: 'declined', withdraw: 'withdrawn' }[action];
    if (isAllowed) offer.status = status;
    return isAllowed;
  }

  function advanceDays(days) {
    for (const offer of offers) {
      offer.ageDays += days;
      if (offer.status === 'open' && offer.ageDays >= 3) offer.status = 'expired';
    }
  }

  return { offers, listOffers, isReserved, addOffer, applyAction, advanceDays };
}

async function runStep(step, model, { chat, ...members }) {
  const user = members[step.side];
  const offer = model.listOffers(step.chatIndex).at(-1 - step.offerAge);
  if (step.action === 'wait') {
    server.travel(2 * DAY);
    model.advanceDays(2);
  } else if (step.action === 'offer' || !offer) {
    const response = await user.send(offerEndpoints.create, createOfferInput(chat, step.amountAed));
    expect(response.ok).toBe(model.addOffer(step, (await response.json()).id));
  } else if (model.applyAction(step, offer)) {
    await user.call(offerEndpoints[step.action], offer);
  } else {
    expect([403, 409]).toContain((await user.refusal(offerEndpoints[step.action], offer)).status);
  }
}

test('any sequence of actions by two buyers and a seller agrees with the model', async () => {
  const reachedStatuses = new Set();
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 15, maxLength: 30 }),
    async steps => {
      const deal = await startDeal(server, { minOfferAed: MIN_OFFER_AED });
      const deals = [deal, { ...deal, ...(await addBuyer(server, deal.ad)) }];
      const model = createModel();
      for (const step of steps) await runStep(step, model, deals[step.chatIndex]);

      for (const { id, status } of model.offers) {
        expect(await deal.seller.call(offerEndpoints.get, { id })).toMatchObject({ status });
        reachedStatuses.add(status);
      }
      const { reserved } = await deal.seller.call(adEndpoints.get, deal.ad);
      expect(reserved).toBe(model.isReserved());
    },
  );

  await fc.assert(property, { seed: 21, numRuns: 25 });
  expect(reachedStatuses.size).toBe(6);
}, 120_000);
