import { randomUUID } from 'node:crypto';

export const newHandle = () => `sample_${randomUUID().slice(0, 8)}`;

export function standInControls(url) {
  return {
    /** Without a fault, ends the one set for `match`. */
    spoil: (match, fault?, afterActing = false) =>
      fetch(`${url}/stand-in/faults`, {
        method: 'PUT',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ match, fault, afterActing }),
      }),
    /** Says how many there were. */
    async revokeTokensOf(handle) {
      const response = await fetch(`${url}/stand-in/tokens/${handle}`, {
        method: 'DELETE',
      });
      return (await response.json()).revoked;
    },
  };
}
