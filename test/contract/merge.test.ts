import { mergeLists } from '@sikka/contract/merge';
import fc from 'fast-check';

test.each([
  ['both append', 'a', 'ax', 'ay', 'ayx'],
  ['both remove', 'abc', 'bc', 'ab', 'b'],
  ['the local side adds a first key', 'ab', 'xab', 'aby', 'xaby'],
  ['the local side reorders', 'abc', 'cab', 'abcy', 'caby'],
  ['the remote side reorders', 'abc', 'abcx', 'cab', 'cabx'],
  ['the same change arrives twice', 'ab', 'bax', 'bax', 'bax'],
])('merges lists when %s', (_case, baseline, local, remote, expected) => {
  const lists = { baseline: [...baseline], local: [...local], remote: [...remote] };
  expect(mergeLists(lists).join('')).toBe(expected);
});

test('a merged list has every added key once, and no removed key', () => {
  const baseline = [...'abcd'];
  const version = fc.shuffledSubarray([...'abcdwxyz']);
  const property = fc.property(version, version, (local, remote) => {
    const expected = [...new Set([...local, ...remote])].filter(
      key => !baseline.includes(key) || (local.includes(key) && remote.includes(key)),
    );
    expect(mergeLists({ baseline, local, remote }).sort()).toEqual(expected.sort());
  });
  fc.assert(property, { seed: 1 });
});
