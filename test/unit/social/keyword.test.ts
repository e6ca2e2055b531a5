import fc from 'fast-check';
import { keywordSchema, tagOf } from '../../../contracts/social';

test.each([
  ['msft', 'msft', 'msft'],
  ['$msft', '$MSFT', 'MSFT'],
  [' $ msft, ', '$MSFT', 'MSFT'],
  ['＄ＭＳＦＴ', '$MSFT', 'MSFT'],
  ['$brk.b', '$BRK-B', 'BRKB'],
  ['$0005.hk', '$0005.HK', '0005HK'],
  ['$^rut', '$^RUT', 'RUT'],
  ['#earnings', '#earnings', 'earnings'],
  ['“rate \u00a0cut”', 'rate cut', 'ratecut'],
  ['S&P 500', 'S&P 500', 'SP500'],
  ['#Börse', '#Börse', 'Börse'],
  ['a/b?c', 'a/b?c', 'abc'],
])('%j is the keyword %s, read from #%s', (typed, keyword, tag) => {
  expect(keywordSchema.parse(typed)).toBe(keyword);
  expect(tagOf(keyword)).toBe(tag);
});

test.each([
  ['', 'needs a letter'],
  ['$', 'needs a letter'],
  ['2024', 'needs a letter'],
  ['🚀', 'needs a letter'],
  ['$MSFT $NVDA', 'one symbol or topic'],
  ['$MSFT earnings', 'one symbol or topic'],
  ['msft, nvda', 'one symbol or topic'],
  ['@sample', 'not a person'],
  ['$MS*FT', 'is not a symbol'],
  ['x'.repeat(61), 'at most 60'],
])('%j is refused with a reason', (typed, reason) => {
  expect(keywordSchema.safeParse(typed).error.issues[0].message).toContain(
    reason,
  );
});

test('the function accepts, unchanged, any keyword that the app has accepted', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'$# .,-/"@abL1') }),
      typed => {
        const keyword = keywordSchema.safeParse(typed).data;
        return !keyword || keywordSchema.parse(keyword) === keyword;
      },
    ),
    { numRuns: 3000 },
  );
});
