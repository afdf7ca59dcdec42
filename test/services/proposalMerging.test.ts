import { getNewerProposal, resolveProposal } from '../../src/store/proposalMerging';

const createOffer = (seq, status) => ({ id: `offer-${seq}`, kind: 'offer', seq, status });

test.each([
  ['an answer', createOffer(1, 'open'), createOffer(1, 'accepted')],
  ['a release', createOffer(1, 'accepted'), createOffer(1, 'withdrawn')],
  ['a later offer', createOffer(1, 'declined'), createOffer(3, 'open')],
])('%s wins in either order of arrival', (_name, older, newer) => {
  expect(getNewerProposal(older, newer)).toBe(newer);
  expect(getNewerProposal(newer, older)).toBe(newer);
});

test.each([
  ['open', 'replaced'],
  ['declined', 'declined'],
])('a card that was %s shows %s once there is a later offer', (status, expected) => {
  expect(resolveProposal(createOffer(1, status), createOffer(2, 'open')).status).toBe(expected);
});
