import { rmSync } from 'node:fs';
import { listCasesByStage } from '../../bench/suites/routes/cases';
import { createDataset } from '../../bench/suites/routes/dataset';
import { createFixture } from '../../bench/suites/routes/fixture';
import { createVideo } from '../../bench/suites/routes/mediaFiles';
import { listUntimedRoutes, timeRequest } from '../../bench/suites/routes/routeCase';
import { APP_LINK_SETTINGS } from '../../bench/support/appLinkSettings';
import { fill } from '../../bench/support/fill';
import { photoFile } from '../support/ads';
import { scratchFolder, serverForFile, startTestServer } from '../support/server';

// The server never runs ANALYZE, so SQLite plans a small database as it plans a large one.
const AD_COUNT = 1000;

const ALLOWED_SCANS = [
  // Not stored tables: JSON arrays, and rows that an inner query has found.
  /VIRTUAL TABLE|CONSTANT ROW|^SCAN (memberships|\(subquery-\d+\))$/,
  // One row each.
  /^SCAN (catalogue_state|ad_resolution|alert_index_state)$/,
  // One row for each filter and sort.
  /^SCAN search_field_layouts$/,
  // Reference data of a few thousand rows.
  /^SCAN trims$/,
  // Emptied continually by a background job.
  /^SCAN (broadcasts|price_rating_jobs|discarded_files|sign_in_codes)$/,
  /^SCAN (search_backlog|hiding_backlog|ad_check_queue|hashing_backlog|partner_change_backlog)$/,
];

async function writeDataset(env) {
  const writer = await startTestServer({ env });
  const dataset = writer.db.transaction(() => {
    fill(writer, { ads: AD_COUNT, plates: 100, seed: 1 });
    return createDataset(writer, AD_COUNT);
  });
  await writer.stop();
  return dataset;
}

const env = { ...APP_LINK_SETTINGS, DATA_DIR: scratchFolder() };
const dataset = await writeDataset(env);
const server = await serverForFile({ env });
afterAll(() => rmSync(env.DATA_DIR, { recursive: true }));
const { connection } = server.db;

const fixture = createFixture(dataset, {
  serverUrl: server.url,
  getLatestMail: () => server.mails.at(-1),
  photos: [(await photoFile()).bytes],
  video: await createVideo(1),
});
const cases = Object.values(listCasesByStage(fixture)).flat();

/** Returns the parameters of each SQL statement that `work` executes. */
async function recordStatements(work) {
  const prototype = Object.getPrototypeOf(connection.prepare('SELECT 1'));
  const spies = ['run', 'get', 'all'].map(method => jest.spyOn(prototype, method));
  try {
    await work();
    return new Map(
      spies.flatMap(({ mock }) =>
        mock.contexts.flatMap(({ database, source }, index) =>
          database === connection ? [[source, mock.calls[index]]] : [],
        ),
      ),
    );
  } finally {
    spies.forEach(spy => spy.mockRestore());
  }
}

function listTableScans(sql, params) {
  const steps = connection.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(...params);
  return steps
    .map(({ detail }) => detail)
    .filter(detail => /^SCAN |AUTOMATIC/.test(detail))
    .filter(detail => !ALLOWED_SCANS.some(pattern => pattern.test(detail)))
    .map(detail => `${detail}: ${sql}`);
}

test('the routes benchmark has a case for every route', () => {
  expect(listUntimedRoutes(server.routes, cases)).toEqual([]);
});

test('no route or background job scans a table that grows with use', async () => {
  const statements = await recordStatements(async () => {
    for (const routeCase of cases) await timeRequest(server.url, routeCase, 0);
    await server.jobs.runAll();
  });

  expect(statements.size).toBeGreaterThan(cases.length);
  expect([...statements].flatMap(([sql, params]) => listTableScans(sql, params))).toEqual([]);
});

test('every foreign key with a delete action leads an index', () => {
  const unindexedColumns = server.db.column(
    `SELECT child.name || '.' || foreignKey."from"
     FROM sqlite_schema AS child, pragma_foreign_key_list(child.name) AS foreignKey
     WHERE child.type = 'table' AND foreignKey.on_delete != 'NO ACTION'
       AND foreignKey."from" NOT IN (SELECT name FROM pragma_table_info(child.name) WHERE pk = 1)
       AND foreignKey."from" NOT IN (
         SELECT indexColumn.name
         FROM pragma_index_list(child.name) AS childIndex,
           pragma_index_info(childIndex.name) AS indexColumn
         WHERE indexColumn.seqno = 0)`,
  );
  expect(unindexedColumns).toEqual([]);
});
