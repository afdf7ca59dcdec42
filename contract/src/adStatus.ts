export const adStatuses = ['draft', 'active', 'paused', 'sold', 'hidden'] as const;
export type AdStatus = (typeof adStatuses)[number];

export interface AdState {
  status: AdStatus;
  /** Where a restore returns to. Set only while the ad is hidden. */
  statusBeforeHidden: AdStatus | null;
}

/** A sold ad stays sold while a moderator hides it. */
export const isSold = (ad: AdState) => (ad.statusBeforeHidden ?? ad.status) === 'sold';

export type OwnerAction = 'publish' | 'pause' | 'resume' | 'sold';
export type AdAction = OwnerAction | 'hide' | 'restore';

const moves: Record<AdAction, { from: AdStatus[]; to?: AdStatus }> = {
  publish: { from: ['draft'], to: 'active' },
  pause: { from: ['active'], to: 'paused' },
  resume: { from: ['paused'], to: 'active' },
  sold: { from: ['active', 'paused'], to: 'sold' },
  hide: { from: ['draft', 'active', 'paused', 'sold'], to: 'hidden' },
  restore: { from: ['hidden'] },
};

export const allows = (status: AdStatus, action: AdAction) => moves[action].from.includes(status);

/**
 * The state after an action, or undefined where the action is not allowed.
 * Repeating an action changes nothing, so a request whose reply was lost can be sent again.
 */
export function stateAfter(state: AdState, action: AdAction): AdState | undefined {
  const { status, statusBeforeHidden } = state;
  const to = moves[action].to ?? statusBeforeHidden ?? status;
  if (to === status) return { status, statusBeforeHidden };
  if (!allows(status, action)) return undefined;
  return { status: to, statusBeforeHidden: to === 'hidden' ? status : null };
}

export const publicStatuses: readonly AdStatus[] = ['active', 'paused', 'sold'];

interface Viewer {
  id: string;
  role: string;
  hiddenReason: string | null;
}

export const isActiveModerator = (viewer?: Viewer) =>
  viewer?.role === 'moderator' && viewer.hiddenReason === null;

/** The one rule for who may see an ad. With no viewer, it answers for a guest. */
export const maySee = (ad: { status: AdStatus; sellerId: string }, viewer?: Viewer) =>
  publicStatuses.includes(ad.status) || viewer?.id === ad.sellerId || isActiveModerator(viewer);
