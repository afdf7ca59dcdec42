import { getSubtitleTrim } from '@sikka/contract/adTitle';

test.each([
  ['GXR 4.0', 'GXR', '4.0L'],
  ['gxr full option', 'GXR', 'full option'],
  ['EX 1.5 Turbo', 'EX', '1.5 Turbo'],
  ['3.0 CSL', null, '3.0 CSL'],
  ['Sport 2.0T', 'Sport', '2.0T'],
  ['AMG G 63', 'G 63', 'AMG'],
  ['S 500 4MATIC', 'S 500', '4MATIC'],
  ['xDrive40i', null, 'xDrive40i'],
  ['E300', 'E 300', null],
  ['Platinum SE', 'SE Platinum', null],
  [null, 'GXR', null],
])(
  'trim %s under a title with variant %s has the subtitle %s',
  (trimName, variantName, expected) => {
    expect(getSubtitleTrim({ trimName, variantName })).toBe(expected);
  },
);
