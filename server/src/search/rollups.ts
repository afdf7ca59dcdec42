import type { Db } from '../core/db';
import { layoutOf } from './layout';
import { filteredColumns, type Market } from './market';
import { concatenateBlobs } from './tally';

/**
 * Makes the function that carries logged changes into the rollups and the text index. Done once
 * for a whole transaction, that costs a fraction of doing it ad by ad.
 */
export function createRollUp(db: Db, market: Market) {
  const { rowLog, termsLog, textIndex, tallyRollups, countRollups } = layoutOf(market);

  function rounded(name: string) {
    const { ceilings } = filteredColumns(market).find(column => column.name === name) ?? {};
    const cases = ceilings?.map(ceiling => `WHEN ${name} <= ${ceiling} THEN ${ceiling}`);
    return cases ? `CASE ${cases.join(' ')} END` : name;
  }

  function regroup({ name, key }: { name: string; key: string[] }, sums: string, update: string) {
    const groups = key.map(rounded);
    return [
      `INSERT INTO ${name} SELECT ${groups}, ${sums} FROM ${rowLog} GROUP BY ${groups}, sign
       ON CONFLICT DO UPDATE SET ${update}`,
      `DELETE FROM ${name}
       WHERE ads = 0 AND (${key}) IN (SELECT ${groups} FROM ${rowLog} WHERE sign < 0)`,
    ];
  }

  const addAds = 'ads = ads + excluded.ads';
  const addBoth = `${addAds}, tally = add_tallies(tally, excluded.tally)`;
  const tally = `tally_of(${concatenateBlobs('options')}, sign)`;
  const statements = [
    ...countRollups.flatMap(spread => regroup(spread, 'sum(sign)', addAds)),
    ...tallyRollups.flatMap(rollup => regroup(rollup, `sum(sign), ${tally}`, addBoth)),
    `INSERT INTO ${textIndex} (${textIndex}, rowid, terms)
     SELECT iif(sign < 0, 'delete', NULL), ad, terms FROM ${termsLog} ORDER BY ad, rowid`,
    `DELETE FROM ${rowLog}`,
    `DELETE FROM ${termsLog}`,
  ];
  return () => statements.forEach(sql => db.run(sql));
}
