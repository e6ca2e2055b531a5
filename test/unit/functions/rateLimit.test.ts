import { createRateLimit } from '../../../functions/src/http/rateLimit';

jest.useFakeTimers();

test('an allowance is spent by cost, says how long to wait, and returns in a minute', async () => {
  const spend = createRateLimit(5);
  await spend('a', 4);
  await spend('a');
  jest.advanceTimersByTime(20_000);
  await expect(spend('a')).rejects.toMatchObject({
    code: 'rate-limited',
    retryAfterSeconds: 40,
  });
  await expect(spend('b')).resolves.toBeUndefined();
  jest.advanceTimersByTime(40_000);
  await expect(spend('a', 5)).resolves.toBeUndefined();
});
