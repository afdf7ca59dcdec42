import type { VinCandidate } from '@sikka/contract/vin';
import { sum } from 'd3-array';
import type { Db } from '../core/db';

const MIN_VOTES = 3;
const MIN_VOTE_SHARE = 0.9;

/** The model that sellers agree on for published cars whose VIN starts with the same 8 characters. */
export function findLearnedModel(db: Db, vin: string): VinCandidate | undefined {
  // One mailbox's many cars are one vote, and so is one car posted from many accounts.
  const tallies = db.all<VinCandidate & { votes: number }>(
    `SELECT makeName, modelName, min(count(DISTINCT mailbox), count(DISTINCT vin)) AS votes
     FROM ads CROSS JOIN users ON users.id = sellerId
     WHERE substr(vin, 1, 8) = substr(?, 1, 8) AND vin IS NOT NULL
       AND status IN ('active', 'paused', 'sold')
     GROUP BY makeName COLLATE NOCASE, modelName COLLATE NOCASE
     ORDER BY votes DESC`,
    vin,
  );
  const [leader] = tallies;
  const requiredVotes = Math.max(MIN_VOTES, MIN_VOTE_SHARE * sum(tallies, tally => tally.votes));
  if (!leader || leader.votes < requiredVotes) return undefined;
  return { makeName: leader.makeName, modelName: leader.modelName };
}
