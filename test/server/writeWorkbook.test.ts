import { range } from 'd3-array';
import { strFromU8, unzipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { PassThrough, Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { writeWorkbook } from '../../server/src/sheets/writeWorkbook';

const createContent = (rows, columnCount = 1) => ({
  tabName: 'Stock',
  columns: range(columnCount).map(index => ({ heading: `Column ${index}`, width: 10 })),
  rows,
});

test('the column after Z is AA', async () => {
  const stream = new PassThrough();
  const [bytes] = await Promise.all([buffer(stream), writeWorkbook(createContent([], 27), stream)]);
  const worksheet = strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml']);
  expect(worksheet.match(/(?<=<c r=")\w+/g).slice(-2)).toEqual(['Z1', 'AA1']);
});

test('rows are read only a little ahead of the destination', async () => {
  let rowCount = 0;
  function* generateRows() {
    while (++rowCount < 20_000) yield [randomBytes(1000).toString('base64')];
  }
  let writtenBytes = 0;
  const destination = new Writable({
    write(chunk, _encoding, done) {
      writtenBytes += chunk.length;
      done(writtenBytes > 100_000 ? new Error('Destination closed') : null);
    },
  });
  await expect(writeWorkbook(createContent(generateRows()), destination)).rejects.toThrow(
    'Destination closed',
  );
  expect(rowCount).toBeLessThan(2000);
});

test('an error while reading rows rejects the write', async () => {
  function* generateRows() {
    yield ['First'];
    throw new Error('Query failed');
  }
  const destination = new PassThrough().resume();
  await expect(writeWorkbook(createContent(generateRows()), destination)).rejects.toThrow(
    'Query failed',
  );
});
