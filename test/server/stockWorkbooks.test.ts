import { stockEndpoints } from '@sikka/contract/stock';
import { readFileSync } from 'node:fs';
import { serverForFile } from '../support/server';
import { previewSheet } from '../support/stock';
import { buildWorkbook } from '../support/workbook';

const server = await serverForFile();
const seller = server.member();

const previewFixture = name =>
  previewSheet(seller, readFileSync(`test/fixtures/workbooks/${name}.xlsx`));

test.each(['chart-tab-last', 'no-cell-addresses'])('%s.xlsx has one Camry', async name => {
  expect((await previewFixture(name)).rows).toMatchObject([
    { ad: { modelName: 'Camry', year: 2019, priceAed: 62_000 } },
  ]);
});

test('a Windows line break in a cell is one line break', async () => {
  expect((await previewFixture('crlf')).rows[0].ad.description).toBe('One\nTwo');
});

test('a hidden tab is neither read nor offered', async () => {
  const { tabName, tabNames } = await previewFixture('first-tab-hidden');
  expect({ tabName, tabNames }).toEqual({ tabName: 'Week 2', tabNames: ['Week 2'] });
});

describe('of several tabs', () => {
  const buildTab = price => [
    ['Make', 'Model', 'Year', 'Price'],
    ['Kia', 'Rio', 2020, price],
  ];
  const tabs = [[['Read me']], buildTab(30_000), buildTab(28_000), [['Make', 'Count']]];
  const createFile = activeTab => ({ name: 'stock', bytes: buildWorkbook({ tabs, activeTab }) });

  test('the active one is read, and those with headings are offered', async () => {
    expect(await seller.call(stockEndpoints.preview, { file: createFile(2) })).toMatchObject({
      tabName: 'Tab 3',
      tabNames: ['Tab 2', 'Tab 3', 'Tab 4'],
      rows: [{ ad: { priceAed: 28_000 } }],
    });
  });

  test('the caller can choose another', async () => {
    const preview = await seller.call(stockEndpoints.preview, {
      file: createFile(2),
      tab: 'Tab 2',
    });
    expect(preview.rows).toMatchObject([{ ad: { priceAed: 30_000 } }]);
  });

  test.each([
    ['has no headings', 0],
    ['is a summary', 3],
  ])('an active one that %s is not read', async (_, activeTab) => {
    const preview = await seller.call(stockEndpoints.preview, { file: createFile(activeTab) });
    expect(preview.tabName).toBe('Tab 2');
  });

  test('an unknown name is rejected', async () => {
    const refusal = await seller.refusal(stockEndpoints.preview, { file: createFile(1), tab: 'X' });
    expect(refusal.fields).toEqual({ tab: 'notAChoice' });
  });
});
