import { publicStatuses } from '@sikka/contract/adStatus';

/** `maySee` for a guest, as a condition on the ads table. */
export const IS_PUBLIC_AD = `ads.status IN (${publicStatuses.map(status => `'${status}'`)})`;
