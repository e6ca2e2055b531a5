import { redeemCodeEndpoint } from '../../../contracts/account';

const { email, code } = redeemCodeEndpoint.input.shape;

it.each([
  [' Trader@Example.COM\n', 'trader@example.com'],
  ['\u202Atrader@example.com\u202C\u00A0', 'trader@example.com'],
  ['ｔｒａｄｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'trader@example.com'],
  ["o'trader+fib@mail.example.co.uk", "o'trader+fib@mail.example.co.uk"],
])('reads the address %j', (typed, clean) => {
  expect(email.parse(typed)).toBe(clean);
});

it.each([
  '',
  'trader',
  'trader@example',
  'a trader@example.com',
  'a@example.com,b@example.com',
  'a@example.com\r\nBcc: b@example.com',
])('refuses the address %j', typed => {
  expect(email.safeParse(typed).error.issues[0].message).toMatch(/^Enter /);
});

it('refuses an address past 254 characters', () => {
  expect(email.safeParse(`${'a'.repeat(243)}@example.com`).success).toBe(false);
});

it.each(['012345', ' 012 345\n', '012-345', '０１２３４５', '012\u00A0345'])(
  'reads the code %j',
  typed => expect(code.parse(typed)).toBe('012345'),
);

it.each(['', '12345', '1234567', '12345a'])('refuses the code %j', typed => {
  expect(code.safeParse(typed).success).toBe(false);
});
