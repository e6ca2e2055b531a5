import {
  shortAddress,
  webAddressSchema,
} from '../../../src/platform/webAddress';
import { BLOCKED_ADDRESSES } from './blockedAddresses';

const reasonFor = typed =>
  webAddressSchema.safeParse(typed).error?.issues[0].message;

test.each([
  ['example.com', 'https://example.com/'],
  [' Example.COM/a b?q=1 ', 'https://example.com/a%20b?q=1'],
  ['example.com:8443/a', 'https://example.com:8443/a'],
  ['example.com/@user', 'https://example.com/@user'],
  ['example.com/?to=ftp://a', 'https://example.com/?to=ftp://a'],
  ['HTTP://example.com', 'http://example.com/'],
  ['https:/example.com', 'https://example.com/'],
  ['<https://example.com/a>\u200b\n', 'https://example.com/a'],
])('%j opens %s', (typed, url) => {
  expect(webAddressSchema.parse(typed)).toBe(url);
});

test.each([
  '',
  'msft',
  'not a url',
  'msft vs. nvda',
  '0.618',
  'https://',
  'a@example.com',
  'example..com',
])('%j is no address', typed => {
  expect(reasonFor(typed)).toContain('not a web address');
});

test.each(BLOCKED_ADDRESSES)('%j is blocked when typed', typed => {
  expect(reasonFor(typed)).toContain('only http and https');
});

test('an address is too long if its escaped form is', () => {
  expect(reasonFor(`example.com/${'é'.repeat(400)}`)).toContain(
    'at most 2,000',
  );
});

test.each([
  ['https://example.com/', 'example.com'],
  ['http://example.com/a?b#c', 'http://example.com/a?b#c'],
  ['https://bank.example@example.com/@user', 'example.com/@user'],
])('%s shows as %s', (url, shown) => {
  expect(shortAddress(url)).toBe(shown);
});
