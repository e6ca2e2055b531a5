import { createSharedCache } from '../../../functions/src/market/sharedCache';

const keep = async key => ({ value: key, freshUntil: 1 });

test('past its size, the cache forgets what was used longest ago', async () => {
  const cache = createSharedCache({
    now: () => 0,
    megabytes: 1,
    bytesOf: () => 400_000,
  });
  for (const key of ['a', 'b', 'a', 'c']) {
    await cache.get(key, keep);
  }
  expect(['a', 'b', 'c'].map(cache.getIfFresh)).toEqual(['a', undefined, 'c']);
});

test('a bug in a load reaches its caller and is not remembered', async () => {
  const cache = createSharedCache({ now: () => 0, megabytes: 1 });
  const crash = () => Promise.reject(new TypeError('bug'));
  await expect(cache.get('a', crash)).rejects.toThrow('bug');
  expect(await cache.get('a', keep)).toBe('a');
});
