/**
 * A Billing in memory, for both the store and the server. Tests set its fields.
 * `verdicts` maps a token to a verdict or an Error; any other token is paid.
 */
export function createFakeBilling() {
  const listeners = new Set();
  const fake = {
    held: null,
    userId: null,
    verdicts: {},
    checks: [],
    nextPurchase: { store: 'apple', token: 'bought' },

    price: async () => '$14.99',
    async buy() {
      if (fake.nextPurchase instanceof Error) {
        throw fake.nextPurchase;
      }
      return fake.nextPurchase;
    },
    restore: async () => fake.held ?? 'not-found',
    owned: async () => fake.held,
    watch(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    deliver: receipt => listeners.forEach(listener => listener(receipt)),
    async status({ token }) {
      const { userId } = fake;
      fake.checks.push({ token, userId });
      const verdict = await (fake.verdicts[token] ?? 'paid');
      if (verdict instanceof Error) {
        throw verdict;
      }
      return { verdict, userId };
    },
  };
  return fake;
}
